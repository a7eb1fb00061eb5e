import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { FONT_ASSETS } from './fontAssets';

/** Returns true once loading has ended. After a failure the app runs on the system's font. */
export function useAppFonts(): boolean {
  const [areLoaded, error] = useFonts(FONT_ASSETS);
  useEffect(() => {
    if (error) console.error('Failed to load the bundled fonts.', error);
  }, [error]);
  return areLoaded || error !== null;
}
