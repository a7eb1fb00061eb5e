import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { FooterButton } from '../../components/common/FooterButton';
import { LoadingState } from '../../components/common/LoadingState';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { DiscardGuard } from '../../components/dialogs/DiscardGuard';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { ROOM_TEXT } from '../../constants/text/roomText';
import { buildPlanFromScan } from '../../engine/room/scanPlan';
import type { RootScreenProps } from '../../navigation/routes';
import { CameraRefusal } from './CameraRefusal';
import { ScanView } from './ScanView';
import { useCameraPermission } from './useCameraPermission';
import { useRoomScan } from './useRoomScan';
import { useSaveRoom } from './useSaveRoom';

export function ScanRoomScreen({ navigation }: RootScreenProps<'ScanRoom'>): ReactElement {
  const [permission, requestPermission] = useCameraPermission();
  const saveRoom = useSaveRoom();
  const scan = useRoomScan(permission?.granted === true && saveRoom.isIdle);
  const plan = buildPlanFromScan(scan.detection);

  const finishScan = (): void => {
    const roomName = ROOM_TEXT.scannedRoomName(format(new Date(), 'yyyy-MM-dd HH.mm'));
    if (plan) saveRoom.mutate({ roomName, plan });
  };

  if (!permission?.granted) {
    return (
      <ScreenFrame title={ROOM_TEXT.scanTitle}>
        {permission ? <CameraRefusal onRetry={requestPermission} /> : <LoadingState />}
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      title={ROOM_TEXT.scanTitle}
      footer={
        <>
          <FooterButton
            label={COMMON_TEXT.cancel}
            variant="quiet"
            onPress={() => navigation.goBack()}
          />
          <FooterButton
            label={ROOM_TEXT.finish}
            icon="check"
            isDisabled={!plan}
            isBusy={saveRoom.isPending}
            onPress={finishScan}
          />
        </>
      }
    >
      <ScanView scan={scan} />
      <DiscardGuard
        title={ROOM_TEXT.discardScan}
        hasUnsavedChanges={scan.detection.walls.length > 0 && !saveRoom.isSuccess}
      />
    </ScreenFrame>
  );
}
