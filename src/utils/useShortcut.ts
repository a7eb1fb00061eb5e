import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { registerShortcut, type Shortcut } from './shortcuts';

interface RegistrationOptions {
  isActive: boolean;
  isFallback: boolean;
}

function useRegistration(
  shortcut: Shortcut,
  handler: () => void,
  { isActive, isFallback }: RegistrationOptions,
): void {
  const handleShortcut = useEffectEvent(handler);
  useEffect(() => {
    if (!isActive) return undefined;
    return registerShortcut({ shortcut, handler: () => handleShortcut(), isFallback });
  }, [shortcut, isActive, isFallback]);
}

/** Handles a keyboard shortcut while the enclosing screen is focused. */
export function useShortcut(shortcut: Shortcut, handler: () => void, isEnabled = true): void {
  useRegistration(shortcut, handler, { isActive: useIsFocused() && isEnabled, isFallback: false });
}

/** As `useShortcut`, for a container whose content may take the shortcut over. */
export function useFallbackShortcut(
  shortcut: Shortcut,
  handler: () => void,
  isEnabled = true,
): void {
  useRegistration(shortcut, handler, { isActive: useIsFocused() && isEnabled, isFallback: true });
}

/** Handles a keyboard shortcut on every screen, for as long as the caller is mounted. */
export function useGlobalShortcut(shortcut: Shortcut, handler: () => void): void {
  useRegistration(shortcut, handler, { isActive: true, isFallback: true });
}
