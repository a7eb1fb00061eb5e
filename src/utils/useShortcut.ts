import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { registerShortcut, type Shortcut } from './shortcuts';

function useRegistration(
  shortcut: Shortcut,
  handler: () => void,
  { isEnabled, isFallback }: { isEnabled: boolean; isFallback: boolean },
): void {
  const isActive = useIsFocused() && isEnabled;
  const handleShortcut = useEffectEvent(handler);
  useEffect(() => {
    if (!isActive) return undefined;
    return registerShortcut({ shortcut, handler: () => handleShortcut(), isFallback });
  }, [shortcut, isActive, isFallback]);
}

/** Handles a keyboard shortcut while the enclosing screen is focused. */
export function useShortcut(shortcut: Shortcut, handler: () => void, isEnabled = true): void {
  useRegistration(shortcut, handler, { isEnabled, isFallback: false });
}

/** As `useShortcut`, for a container whose content may take the shortcut over. */
export function useFallbackShortcut(
  shortcut: Shortcut,
  handler: () => void,
  isEnabled = true,
): void {
  useRegistration(shortcut, handler, { isEnabled, isFallback: true });
}
