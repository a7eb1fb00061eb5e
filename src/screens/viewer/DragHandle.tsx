import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import type { DragPhase } from '../../components/viewport/viewportInput';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import type { ScreenPoint } from '../../viewer/camera/cameraState';

interface HandleDrag {
  /** Where the handle's centre would be if it had followed the pointer. */
  position: ScreenPoint;
  /** The pointer's movement since the last call. */
  change: ScreenPoint;
  phase: DragPhase;
}

interface DragHandleProps {
  label: string;
  position: ScreenPoint;
  onGrab?: () => void;
  onDrag: (drag: HandleDrag) => void;
  children?: ReactNode;
}

/** A thumb-sized target on a point of the model. It moves, so it reads window coordinates. */
export function DragHandle({
  label,
  position,
  onGrab,
  onDrag,
  children,
}: DragHandleProps): ReactElement {
  const last = useRef({ position, absoluteX: 0, absoluteY: 0 });

  const reportDrag = (
    { absoluteX, absoluteY }: PanGestureHandlerEventPayload,
    phase: DragPhase,
  ): void => {
    const previous = last.current;
    const change = { x: absoluteX - previous.absoluteX, y: absoluteY - previous.absoluteY };
    const moved = { x: previous.position.x + change.x, y: previous.position.y + change.y };
    last.current = { position: moved, absoluteX, absoluteY };
    onDrag({ position: moved, change, phase });
  };
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      last.current = { position, absoluteX, absoluteY };
      onGrab?.();
    })
    .onUpdate((event) => reportDrag(event, 'move'))
    .onEnd((event, isComplete) => reportDrag(event, isComplete ? 'end' : 'cancel'));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={[styles.handle, { left: position.x, top: position.y }]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    margin: -MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
});
