import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { CountTiles } from '../../components/common/CountTiles';
import { ROOM_TEXT } from '../../constants/text/roomText';
import { buildScanOutline } from '../../engine/room/scanOutline';
import { layoutStyles } from '../../theme/layoutStyles';
import { useLayout } from '../../theme/useLayout';
import { getCountedClassLabel } from '../../utils/classLabels';
import { PlanView, type PlanLine } from './PlanView';
import { useRoomStyles } from './roomStyles';
import type { RoomScan } from './useRoomScan';

function ScanStatus({ scan }: { scan: RoomScan }): ReactElement {
  const restartButton = <Button label={ROOM_TEXT.restartScan} onPress={scan.restartScan} />;
  if (scan.error) {
    return (
      <Banner
        tone="fail"
        title={ROOM_TEXT.scanFailed}
        message={scan.error.message}
        action={restartButton}
      />
    );
  }
  const { walls } = scan.detection;
  switch (buildScanOutline(walls).state) {
    case 'closed':
      return <Banner tone="pass" message={ROOM_TEXT.scanClosedHint} />;
    case 'selfIntersecting':
      return <Banner tone="warn" message={ROOM_TEXT.scanCrossedHint} action={restartButton} />;
    case 'open':
      return (
        <Banner message={walls.length > 0 ? ROOM_TEXT.scanOpenHint : ROOM_TEXT.scanStartHint} />
      );
  }
}

export function ScanView({ scan }: { scan: RoomScan }): ReactElement {
  const styles = useRoomStyles();
  const { isShort } = useLayout();
  const { walls, openings } = scan.detection;
  const wallLines = walls.map((wall): PlanLine => ({ ...wall, kind: 'wall' }));
  const doorCount = openings.filter((opening) => opening.kind === 'door').length;
  const tiles = [
    { className: 'IfcWall', count: walls.length },
    { className: 'IfcDoor', count: doorCount },
    { className: 'IfcWindow', count: openings.length - doorCount },
  ].map(({ className, count }) => ({ label: getCountedClassLabel(className, count), count }));
  return (
    <View style={layoutStyles.fill}>
      {scan.error === null && (
        <CameraView
          facing="back"
          style={StyleSheet.absoluteFill}
          onMountError={({ message }) => scan.reportError(new Error(message))}
        />
      )}
      <View style={[layoutStyles.content, isShort ? styles.shortScanOverlay : styles.scanOverlay]}>
        <View style={isShort && styles.shortScanStatus}>
          <ScanStatus scan={scan} />
          {isShort && <CountTiles tiles={tiles} />}
        </View>
        <View style={[styles.scanPlanCard, isShort && styles.shortScanPlanCard]}>
          <PlanView lines={[...wallLines, ...openings]} />
          {!isShort && <CountTiles tiles={tiles} />}
        </View>
      </View>
    </View>
  );
}
