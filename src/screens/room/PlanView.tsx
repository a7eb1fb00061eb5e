import { useState, type ReactElement } from 'react';
import { View, type LayoutRectangle, type ViewStyle } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { ROOM_TEXT } from '../../constants/text/roomText';
import {
  getDirection,
  getLength,
  toPlanPoint,
  type PlanPoint,
  type PlanSegment,
} from '../../engine/writer/planGeometry';
import type { OpeningKind } from '../../engine/writer/wallLayout';
import { createThemedStyles } from '../../theme/createThemedStyles';

export interface PlanLine extends PlanSegment {
  kind: 'wall' | OpeningKind;
  /** Drawn on the left of the line, which is outside a clockwise room. */
  label?: string;
  /** Replaces `label` on a line that is too short for it. */
  shortLabel?: string;
}

const LINE_WIDTH = 8;
const MARGIN = 34;
const LABEL_DISTANCE = 17;
const LABEL_WIDTH = 220;
const LABEL_HEIGHT = 28;
const MIN_FULL_LABEL_LENGTH = 130;

/** Scales and centres `lines` in the view. The view's y axis points down, so left becomes right. */
function projectLines(lines: readonly PlanLine[], { width, height }: LayoutRectangle): PlanLine[] {
  const xs = lines.flatMap(({ start, end }) => [start[0], end[0]]);
  const ys = lines.flatMap(({ start, end }) => [start[1], end[1]]);
  const [minX, maxX] = [Math.min(...xs), Math.max(...xs)];
  const [minY, maxY] = [Math.min(...ys), Math.max(...ys)];
  const scale = Math.min(
    Math.max(1, width - 2 * MARGIN) / (maxX - minX),
    Math.max(1, height - 2 * MARGIN) / (maxY - minY),
  );
  const projectPoint = ([x, y]: PlanPoint): PlanPoint => [
    width / 2 + (x - (minX + maxX) / 2) * scale,
    height / 2 - (y - (minY + maxY) / 2) * scale,
  ];
  return lines.map((line) => ({
    ...line,
    start: projectPoint(line.start),
    end: projectPoint(line.end),
  }));
}

/** Positions a box parallel to `line`, with its centre `across` pixels from the line's midpoint. */
function getBoxStyle(line: PlanSegment, width: number, height: number, across: number): ViewStyle {
  const [x, y] = toPlanPoint(line, getLength(line) / 2, across);
  const [directionX, directionY] = getDirection(line);
  return {
    position: 'absolute',
    left: x - width / 2,
    top: y - height / 2,
    width,
    height,
    transform: [{ rotate: `${Math.atan2(directionY, directionX).toFixed(4)}rad` }],
  };
}

function PlanLabel({ line }: { line: PlanLine }): ReactElement {
  const styles = useStyles();
  const isShort = getLength(line) < MIN_FULL_LABEL_LENGTH;
  const isUpsideDown = !isShort && line.end[0] < line.start[0];
  // Outside the room, the labels of two short walls would collide in the notch of an L.
  const across = isShort ? LABEL_DISTANCE : -LABEL_DISTANCE;
  const boxStyle = getBoxStyle(line, LABEL_WIDTH, LABEL_HEIGHT, across);
  return (
    <View style={[styles.label, boxStyle, isShort && styles.unrotated]}>
      <AppText variant="captionLabel" color="primary" style={isUpsideDown && styles.upright}>
        {isShort ? line.shortLabel : line.label}
      </AppText>
    </View>
  );
}

function PlanLineView({ line }: { line: PlanLine }): ReactElement {
  const styles = useStyles();
  const length = getLength(line);
  const cornerOverlap = line.kind === 'wall' ? LINE_WIDTH : 0;
  return (
    <>
      {line.kind === 'door' && (
        <View
          style={[
            styles.doorSwing,
            getBoxStyle(line, length, length, length / 2),
            { borderBottomRightRadius: length },
          ]}
        />
      )}
      <View style={[styles[line.kind], getBoxStyle(line, length + cornerOverlap, LINE_WIDTH, 0)]} />
      {line.label !== undefined && <PlanLabel line={line} />}
    </>
  );
}

/** Fills its parent. Later lines are drawn over earlier ones, so openings come after walls. */
export function PlanView({ lines }: { lines: readonly PlanLine[] }): ReactElement {
  const styles = useStyles();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const labels = lines.flatMap((line) => line.label ?? []);
  return (
    <View
      accessible
      role="img"
      aria-label={[ROOM_TEXT.plan, ...labels].join(', ')}
      style={styles.plan}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      {layout &&
        projectLines(lines, layout).map((line, index) => <PlanLineView key={index} line={line} />)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  wall: { backgroundColor: colors.primary },
  door: { backgroundColor: colors.quiet },
  window: { backgroundColor: colors.background, borderWidth: 2, borderColor: colors.primary },
  doorSwing: { borderWidth: 1, borderLeftWidth: 2, borderColor: colors.textSecondary },
  label: { alignItems: 'center', justifyContent: 'center' },
  unrotated: { transform: [{ rotate: '0deg' }] },
  upright: { transform: [{ rotate: '180deg' }] },
  plan: { flex: 1, overflow: 'hidden' },
}));
