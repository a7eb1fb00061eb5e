import { NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, useState, type ReactElement } from 'react';
import { COMMON_TEXT } from '../constants/text/commonText';
import { SizeWarningDialog } from '../screens/library/SizeWarningDialog';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/useTheme';
import { IncomingFileReceiver } from './IncomingFileReceiver';
import { navigationRef } from './modelNavigation';
import { RootStack } from './RootStack';
import { useAndroidBackButton } from './useAndroidBackButton';

const DOCUMENT_TITLE = { formatter: (): string => COMMON_TEXT.appName };

export function AppNavigation(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [isReady, setIsReady] = useState(false);
  useAndroidBackButton();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => {
        hideSplashScreen();
        setIsReady(true);
      }}
    >
      <RootStack />
      {isReady && <IncomingFileReceiver />}
      <SizeWarningDialog />
    </NavigationContainer>
  );
}
