import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { CountTiles } from '../../components/common/CountTiles';
import { ROOM_TEXT } from '../../constants/text/roomText';
import { layoutStyles } from '../../theme/layoutStyles';
import { PlanView, type PlanLine } from './PlanView';
import { useRoomStyles } from './roomStyles';
import type { RoomScan } from './useRoomScan';

interface ScanViewProps {
  scan: RoomScan;
  isRoomClosed: boolean;
}

function ScanStatus({ scan, isRoomClosed }: ScanViewProps): ReactElement {
  if (scan.error) {
    const restartButton = <Button label={ROOM_TEXT.restartScan} onPress={scan.restartScan} />;
    return (
      <Banner
        tone="fail"
        title={ROOM_TEXT.scanFailed}
        message={scan.error.message}
        action={restartButton}
      />
    );
  }
  if (isRoomClosed) return <Banner tone="pass" message={ROOM_TEXT.scanClosedHint} />;
  const hasWalls = scan.detection.walls.length > 0;
  return <Banner message={hasWalls ? ROOM_TEXT.scanOpenHint : ROOM_TEXT.scanStartHint} />;
}

export function ScanView({ scan, isRoomClosed }: ScanViewProps): ReactElement {
  const styles = useRoomStyles();
  const { walls, openings } = scan.detection;
  const wallLines = walls.map((wall): PlanLine => ({ ...wall, kind: 'wall' }));
  const doorCount = openings.filter((opening) => opening.kind === 'door').length;
  const tiles = [
    { label: ROOM_TEXT.walls, count: walls.length },
    { label: ROOM_TEXT.doors, count: doorCount },
    { label: ROOM_TEXT.windows, count: openings.length - doorCount },
  ];
  return (
    <View style={layoutStyles.fill}>
      {scan.error === null && (
        <CameraView
          facing="back"
          style={StyleSheet.absoluteFill}
          onMountError={({ message }) => scan.reportError(new Error(message))}
        />
      )}
      <View style={[layoutStyles.content, styles.scanOverlay]}>
        <ScanStatus scan={scan} isRoomClosed={isRoomClosed} />
        <View style={styles.scanPlanCard}>
          <PlanView lines={[...wallLines, ...openings]} />
          <CountTiles tiles={tiles} />
        </View>
      </View>
    </View>
  );
}
