import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { ROOM_TEXT } from '../../constants/text/roomText';
import { showErrorNotice, showNotice } from '../../utils/showNotice';

function openSystemSettings(): void {
  // A page cannot open its browser's settings.
  if (Platform.OS === 'web') showNotice('info', ROOM_TEXT.browserSettingsHint);
  else Linking.openSettings().catch(showErrorNotice);
}

export function CameraRefusal({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <EmptyState
      icon="camera-off-outline"
      message={ROOM_TEXT.cameraRefused}
      detail={ROOM_TEXT.cameraRefusedDetail}
      action={
        <>
          <Button label={ROOM_TEXT.openSettings} icon="open-in-new" onPress={openSystemSettings} />
          <Button label={COMMON_TEXT.retry} variant="quiet" onPress={onRetry} />
        </>
      }
    />
  );
}
