import { WebGLRenderer } from 'three';

/** A WebGL 2 context from expo-gl, which shows a frame only after `endFrameEXP`. */
export type SceneContext = WebGL2RenderingContext & { endFrameEXP(): void };

/**
 * The scene has its own target, so a canvas needs no depth buffer and no multisampling, which
 * would make creating and resizing it several times slower.
 */
export const CANVAS_CONTEXT_ATTRIBUTES: WebGLContextAttributes = { antialias: false, depth: false };

/**
 * Android destroys the context of a view that leaves the screen. expo-gl's `isContextLost` stays
 * false, but every other call returns undefined. This parameter is read without blocking.
 */
export function isContextAlive(gl: SceneContext): boolean {
  return typeof gl.getParameter(gl.UNPACK_FLIP_Y_WEBGL) === 'boolean';
}

/** A phone's context has no canvas. This is the part of one that three uses. */
function createCanvasStub(gl: SceneContext): HTMLCanvasElement {
  const stub: Partial<HTMLCanvasElement> = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    addEventListener: () => undefined,
    removeEventListener: () => undefined,
  };
  return stub as HTMLCanvasElement;
}

export function createRenderer(gl: SceneContext): WebGLRenderer {
  const renderer = new WebGLRenderer({ context: gl, canvas: gl.canvas ?? createCanvasStub(gl) });
  renderer.autoClear = false;
  renderer.sortObjects = false;
  // Each check of a shader blocks the thread until the GPU has answered.
  renderer.debug.checkShaderErrors = process.env.NODE_ENV !== 'production';
  return renderer;
}
