import { WebGLRenderTarget, type Vector3 } from 'three';
import { unprojectPoint, type ScreenPoint } from '../camera/cameraState';
import { createRenderCamera } from '../camera/renderCamera';
import { StateFlag } from '../model/elementStates';
import { drawPickFrame } from './drawFrame';
import type { Frame } from './frame';
import type { PassRenderer } from './passRenderer';
import { Output } from './shapeShader';

export interface PickResult {
  modelId: string;
  entityId: number;
  /** The picked point of the element's surface, in world coordinates. */
  point: Vector3;
}

/** A touch that misses by up to this many pixels still picks, which a thin pipe needs. */
const PICK_RADIUS = 14;
const PICK_SIZE = PICK_RADIUS * 2 + 1;
const PIXEL_BYTES = 4;

/** The buffer's pixels, nearest to its centre first. GL's rows run upwards. */
const SEARCH_ORDER = Array.from({ length: PICK_SIZE * PICK_SIZE }, (_, index) => ({
  byteOffset: index * PIXEL_BYTES,
  x: (index % PICK_SIZE) - PICK_RADIUS,
  y: PICK_RADIUS - Math.floor(index / PICK_SIZE),
})).sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y));

/** Picks through a small id buffer around the pointer, so no triangle is tested on the CPU. */
export class Picker {
  private readonly target = new WebGLRenderTarget(PICK_SIZE, PICK_SIZE, { stencilBuffer: true });

  constructor(private readonly passes: PassRenderer) {}

  /** A solid element is picked through the ghosts in front of it. */
  pickElement(frame: Frame, pointer: ScreenPoint): PickResult | null {
    return (
      this.pickWithFlags(frame, pointer, StateFlag.solid) ??
      this.pickWithFlags(frame, pointer, StateFlag.ghost)
    );
  }

  dispose(): void {
    this.target.dispose();
  }

  private pickWithFlags(frame: Frame, pointer: ScreenPoint, stateFlags: number): PickResult | null {
    const ids = this.readBuffer(frame, pointer, Output.id, stateFlags);
    const pixel = SEARCH_ORDER.find(({ byteOffset }) => ids.getUint32(byteOffset, true) !== 0);
    if (!pixel) return null;

    const packedId = ids.getUint32(pixel.byteOffset, true);
    const model = frame.models[(packedId >>> 24) - 1];
    const depths = this.readBuffer(frame, pointer, Output.depth, stateFlags);
    const screenPoint = { x: pointer.x + pixel.x, y: pointer.y + pixel.y };
    return {
      modelId: model.modelId,
      entityId: model.getEntityId(packedId & 0xffffff),
      point: unprojectPoint(
        frame.camera,
        frame.size,
        screenPoint,
        depths.getFloat32(pixel.byteOffset, true),
      ),
    };
  }

  private readBuffer(
    frame: Frame,
    { x, y }: ScreenPoint,
    output: number,
    stateFlags: number,
  ): DataView {
    const { renderer } = this.passes;
    const { width, height } = frame.size;
    const camera = createRenderCamera(frame.camera, frame.size, frame.bounds);
    camera.setViewOffset(width, height, x - PICK_SIZE / 2, y - PICK_SIZE / 2, PICK_SIZE, PICK_SIZE);

    const pixels = new Uint8Array(PICK_SIZE * PICK_SIZE * PIXEL_BYTES);
    renderer.setRenderTarget(this.target);
    drawPickFrame(this.passes, frame, camera, output, stateFlags);
    renderer.readRenderTargetPixels(this.target, 0, 0, PICK_SIZE, PICK_SIZE, pixels);
    return new DataView(pixels.buffer);
  }
}
