import type { ScreenPoint } from '../../viewer/camera/cameraState';

export type DragPhase = 'move' | 'end' | 'cancel';

/** What a screen does with the input that does not move the camera. */
export interface ViewportInput {
  /** A tap, a click, or Enter for the centre of the view. */
  onTap?(pointer: ScreenPoint): void;
  /** A press that is held and then dragged. While it is set, such a drag moves no camera. */
  onHold?(pointer: ScreenPoint, phase: DragPhase): void;
  /** A mouse that moves with no button down. Null when it leaves. */
  onHover?(pointer: ScreenPoint | null): void;
  /** Returns whether the key was handled. */
  onKey?(key: string): boolean;
  /** Makes a one-finger drag pan. */
  isOrbitLocked?: boolean;
}
