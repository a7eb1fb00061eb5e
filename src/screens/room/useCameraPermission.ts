import { useCameraPermissions, type PermissionResponse } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { showErrorNotice } from '../../utils/showNotice';

/** Requests the permission on mount, and reads it again when the user returns from Settings. */
export function useCameraPermission(): [PermissionResponse | null, () => void] {
  const [permission, requestPermission, getPermission] = useCameraPermissions({ request: true });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') getPermission().catch(showErrorNotice);
    });
    return () => subscription.remove();
  }, [getPermission]);

  return [permission, () => void requestPermission().catch(showErrorNotice)];
}
