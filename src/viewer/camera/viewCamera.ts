import { MathUtils } from 'three';
import { interpolateCamera } from './cameraMoves';
import { INITIAL_CAMERA, type CameraState } from './cameraState';

/** The current camera. It outlives a GL context, and scenes that share one move together. */
export class ViewCamera {
  private state = INITIAL_CAMERA;
  /** Where the latest move ends. Null before the first. */
  private destination: CameraState | null = null;
  private animationFrame: number | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly transitionMs: number) {}

  readonly getState = (): CameraState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getDestination(): CameraState {
    return this.destination ?? this.state;
  }

  /** Follows the starting view while shapes stream in. It has no effect after the first move. */
  setStartingState(state: CameraState): void {
    if (!this.destination) this.publishState(state);
  }

  moveTo(state: CameraState): void {
    this.startMove(state);
    this.publishState(state);
  }

  animateTo(state: CameraState): void {
    this.startMove(state);
    const from = this.state;
    const startTime = Date.now();
    const advanceFrame = (): void => {
      const elapsedMs = Date.now() - startTime;
      if (elapsedMs >= this.transitionMs) return this.publishState(state);
      this.animationFrame = requestAnimationFrame(advanceFrame);
      const share = MathUtils.smoothstep(elapsedMs, 0, this.transitionMs);
      this.publishState(interpolateCamera(from, state, share));
    };
    advanceFrame();
  }

  private startMove(destination: CameraState): void {
    this.destination = destination;
    if (this.animationFrame !== null) cancelAnimationFrame(this.animationFrame);
    this.animationFrame = null;
  }

  private publishState(state: CameraState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
