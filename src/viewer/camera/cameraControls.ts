import { Vector3 } from 'three';
import type { ModelScene } from '../modelScene';
import { focusCamera, orbitCamera, panCamera, zoomCamera } from './cameraMoves';
import type { CameraState, ScreenPoint, ViewSize } from './cameraState';

const RADIANS_PER_PIXEL = 0.007;

/** Turns pointer movements into camera moves that hold on to the surface under the pointer. */
export class CameraControls {
  private pivot = new Vector3();

  constructor(private readonly scene: ModelScene) {}

  /** Starts a gesture: the next orbits turn about this point, and pans and zooms follow it. */
  anchorAt(pointer: ScreenPoint): void {
    const pick = this.scene.pickElement(pointer);
    if (pick) this.moveCamera((camera) => focusCamera(camera, pick.point));
    this.pivot = pick?.point ?? this.scene.camera.getState().target;
  }

  orbitBy(offset: ScreenPoint, pivot: Vector3 = this.pivot): void {
    this.moveCamera((camera) =>
      orbitCamera(camera, pivot, -offset.x * RADIANS_PER_PIXEL, -offset.y * RADIANS_PER_PIXEL),
    );
  }

  panBy(offset: ScreenPoint): void {
    this.moveCamera((camera, size) => panCamera(camera, size, offset));
  }

  /** An animated pan, which adds to any animation that is running. */
  slideBy(offset: ScreenPoint): void {
    const { camera, renderer } = this.scene;
    camera.animateTo(panCamera(camera.getDestination(), renderer.size, offset));
  }

  zoomAt(pointer: ScreenPoint, factor: number): void {
    if (!Number.isFinite(factor) || factor <= 0) return;
    this.moveCamera((camera, size) => zoomCamera(camera, size, pointer, factor));
  }

  /** Frames the element under the pointer, or everything when there is none. */
  frameAt(pointer: ScreenPoint): void {
    const pick = this.scene.pickElement(pointer);
    if (pick) this.scene.frameElements([{ modelId: pick.modelId, ids: [pick.entityId] }]);
    else this.scene.frameBoxes(this.scene.getOutline());
  }

  private moveCamera(getNextState: (camera: CameraState, size: ViewSize) => CameraState): void {
    const { camera, renderer } = this.scene;
    camera.moveTo(getNextState(camera.getState(), renderer.size));
  }
}
