import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { runShortcut } from '../utils/shortcuts';

/**
 * Runs the `back` shortcut, which closes a selection or a tool before it leaves the screen. Call it
 * in the parent of NavigationContainer: that effect runs later, and the latest listener runs first.
 */
export function useAndroidBackButton(): void {
  useEffect(() => {
    // react-native-web logs an error for any listener. iOS has no such button, and ignores it.
    if (Platform.OS === 'web') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      runShortcut('back'),
    );
    return () => subscription.remove();
  }, []);
}
