import { Color, Matrix4, Vector3 } from 'three';
import type { RenderCamera } from '../camera/renderCamera';
import type { Layer } from '../model/chunkObjects';
import { StateFlag } from '../model/elementStates';
import { createKeptHalfSpace, getPlaneRectangle, isFacingCamera } from '../section/sectionPlanes';
import type { Frame } from './frame';
import type { PassRenderer } from './passRenderer';
import { Output } from './shapeShader';

const FACES: readonly Layer[] = ['opaque', 'transparent'];
const FADE_SHARE = 0.55;
const GUIDE_SCALE = new Vector3(1.06, 1.06, 1);

/** The shaders work on sRGB values, as the mesh file holds them. */
function parseSrgb(cssColor: string): Color {
  return new Color(cssColor).convertLinearToSRGB();
}

function getAllPlanesMask(frame: Frame): number {
  return (1 << frame.clippingPlanes.length) - 1;
}

function beginFrame(
  passes: PassRenderer,
  frame: Frame,
  camera: RenderCamera,
  output: number,
): void {
  const { uniforms, renderer } = passes;
  passes.camera = camera;
  passes.models = frame.models;
  uniforms.outputKind.value = output;
  uniforms.fade.value = frame.isFaded ? FADE_SHARE : 0;
  uniforms.viewUp.value.set(0, 0, 1).transformDirection(camera.matrixWorldInverse);
  uniforms.selectionColor.value.setFromColor(parseSrgb(frame.colors.selection));
  uniforms.capColor.value.setFromColor(parseSrgb(frame.colors.cap));
  uniforms.ghostColor.value.setFromColor(parseSrgb(frame.colors.ghost));
  uniforms.clippingMask.value = getAllPlanesMask(frame);
  frame.clippingPlanes.forEach((plane, index) => {
    const { normal, constant } = createKeptHalfSpace(plane).applyMatrix4(camera.matrixWorldInverse);
    uniforms.sectionPlanes.value[index].set(normal.x, normal.y, normal.z, constant);
  });

  const background = output === Output.color ? parseSrgb(frame.colors.background) : new Color(0);
  const alpha = output === Output.color ? 1 : 0;
  uniforms.background.value.set(background.r, background.g, background.b, alpha);
  renderer.setClearColor(background, alpha);
  renderer.clear();
}

/**
 * Fills cut faces. A ray that enters the kept space inside a closed solid meets one more back face
 * than front faces, which the stencil counts. The back faces give each cut its element's colour or
 * id, the plane gives its depth, and every other pixel is then cleared again.
 */
function drawCaps(passes: PassRenderer, frame: Frame, stateFlags: number): void {
  const { clippingMask, outputKind } = passes.uniforms;
  const facingPlanes = frame.clippingPlanes
    .map((plane, index) => ({ plane, mask: 1 << index }))
    .filter(({ plane }) => isFacingCamera(plane, frame.camera));
  if (facingPlanes.length === 0 || frame.bounds.isEmpty()) return;

  clippingMask.value = facingPlanes.reduce((union, { mask }) => union | mask, 0);
  passes.drawShapes('capBackFaces', ['opaque'], stateFlags);
  passes.drawShapes('capFrontFaces', ['opaque'], stateFlags);

  for (const { plane, mask } of facingPlanes) {
    clippingMask.value = getAllPlanesMask(frame) & ~mask;
    passes.getMaterial('capPlane').colorWrite = outputKind.value === Output.depth;
    passes.drawSquare('capPlane', getPlaneRectangle(plane, frame.bounds));
  }
  passes.drawSquare('outsideCaps', new Matrix4());
  clippingMask.value = getAllPlanesMask(frame);
}

function drawGuide(passes: PassRenderer, { guidePlane, focusBounds }: Frame): void {
  if (!guidePlane || focusBounds.isEmpty()) return;
  const rectangle = getPlaneRectangle(guidePlane, focusBounds).scale(GUIDE_SCALE);
  passes.uniforms.clippingMask.value = 0;
  passes.drawSquare('guideFill', rectangle);
  passes.drawSquare('guideBorder', rectangle, 'border');
}

export function drawColorFrame(passes: PassRenderer, frame: Frame, camera: RenderCamera): void {
  beginFrame(passes, frame, camera, Output.color);
  drawCaps(passes, frame, StateFlag.solid);
  // Ghosts come first, so that no number of them can veil a solid element.
  passes.drawShapes('ghost', FACES, StateFlag.ghost);
  passes.drawShapes('edge', ['edges'], StateFlag.ghost);
  passes.drawShapes('opaque', ['opaque'], StateFlag.solid);
  passes.drawShapes('edge', ['edges'], StateFlag.solid);
  passes.drawShapes('transparent', ['transparent'], StateFlag.solid);
  passes.drawShapes('coveredSelection', FACES, StateFlag.selected);
  drawGuide(passes, frame);
}

/** Draws the id or the depth of the nearest element that has any of `stateFlags`. */
export function drawPickFrame(
  passes: PassRenderer,
  frame: Frame,
  camera: RenderCamera,
  output: number,
  stateFlags: number,
): void {
  beginFrame(passes, frame, camera, output);
  drawCaps(passes, frame, stateFlags);
  passes.drawShapes('opaque', ['opaque'], stateFlags);
  passes.drawShapes('pickedTransparent', ['transparent'], stateFlags);
}
