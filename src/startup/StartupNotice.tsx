import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../components/common/EmptyState';
import { createThemedStyles } from '../theme/createThemedStyles';
import { ThemeProvider } from '../theme/ThemeProvider';
import { useAppFonts } from '../theme/useAppFonts';

type StartupNoticeProps = ComponentProps<typeof EmptyState>;

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));

function NoticeScreen(props: StartupNoticeProps): ReactElement {
  const styles = useStyles();
  const areFontsLoaded = useAppFonts();
  return (
    <View role="main" style={styles.screen}>
      {areFontsLoaded && <EmptyState {...props} />}
    </View>
  );
}

/** Fills the window while the app cannot mount. */
export function StartupNotice(props: StartupNoticeProps): ReactElement {
  useEffect(() => hideSplashScreen(), []);
  return (
    <ThemeProvider>
      <NoticeScreen {...props} />
    </ThemeProvider>
  );
}
