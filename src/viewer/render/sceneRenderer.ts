import { Vector2 } from 'three';
import type { ViewSize } from '../camera/cameraState';
import type { ChunkObject } from '../model/chunkObjects';
import { createRenderer, isContextAlive, type SceneContext } from './createRenderer';
import type { Frame } from './frame';
import { PassRenderer } from './passRenderer';
import { Picker } from './picker';
import { Presenter, type Magnifier } from './presenter';

/** A drawn picture, with its size in device pixels. */
interface CapturedFrame extends ViewSize {
  gl: SceneContext;
  framebuffer: WebGLFramebuffer;
}

const INITIAL_SIZE: ViewSize = { width: 1, height: 1 };
/** A phone resizes its surface some time after the layout event, and does not report it. */
const RESIZE_DELAY_MS = 150;

/** Owns the GL context, and draws at most one frame for any number of changes, and none otherwise. */
export class SceneRenderer {
  readonly picker: Picker;
  size = INITIAL_SIZE;

  private readonly passes: PassRenderer;
  private readonly presenter: Presenter;
  private magnifier: Magnifier | null = null;
  private isSceneStale = true;
  private pendingFrame: number | null = null;
  private isDisposed = false;

  constructor(
    private readonly gl: SceneContext,
    private readonly getFrame: () => Frame,
  ) {
    this.passes = new PassRenderer(createRenderer(gl));
    this.presenter = new Presenter(this.passes);
    this.picker = new Picker(this.passes);
  }

  get hasContext(): boolean {
    return !this.isDisposed && isContextAlive(this.gl);
  }

  setSize(size: ViewSize, pixelRatio: number): void {
    if (this.size !== INITIAL_SIZE) setTimeout(() => this.scheduleFrame(), RESIZE_DELAY_MS);
    this.size = size;
    this.presenter.setSize(size, pixelRatio);
    this.requestDraw();
  }

  setMagnifier(magnifier: Magnifier | null): void {
    if (magnifier === this.magnifier) return;
    this.magnifier = magnifier;
    this.scheduleFrame();
  }

  uploadChunk(objects: readonly ChunkObject[]): void {
    if (this.hasContext) this.passes.uploadChunk(objects);
    this.requestDraw();
  }

  requestDraw(): void {
    this.isSceneStale = true;
    this.scheduleFrame();
  }

  /** Draws the scene, and calls `readFrame` while it is both on screen and in a framebuffer. */
  async captureFrame<Result>(
    readFrame: (frame: CapturedFrame) => Promise<Result>,
  ): Promise<Result> {
    const { gl } = this;
    const { width, height } = this.passes.renderer.getDrawingBufferSize(new Vector2());
    const framebuffer = gl.createFramebuffer();
    const colorBuffer = gl.createRenderbuffer();
    this.passes.renderer.setRenderTarget(null);
    gl.bindRenderbuffer(gl.RENDERBUFFER, colorBuffer);
    gl.renderbufferStorage(gl.RENDERBUFFER, gl.RGBA8, width, height);
    gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
    gl.framebufferRenderbuffer(gl.FRAMEBUFFER, gl.COLOR_ATTACHMENT0, gl.RENDERBUFFER, colorBuffer);
    gl.bindFramebuffer(gl.FRAMEBUFFER, null);
    try {
      this.drawFrame(framebuffer);
      return await readFrame({ gl, framebuffer, width, height });
    } finally {
      gl.deleteFramebuffer(framebuffer);
      gl.deleteRenderbuffer(colorBuffer);
    }
  }

  dispose(): void {
    this.isDisposed = true;
    this.picker.dispose();
    this.presenter.dispose();
    this.passes.dispose();
    this.passes.renderer.dispose();
  }

  private scheduleFrame(): void {
    if (this.size === INITIAL_SIZE) return;
    this.pendingFrame ??= requestAnimationFrame(() => {
      this.pendingFrame = null;
      if (this.hasContext) this.drawFrame();
    });
  }

  private drawFrame(copyFramebuffer?: WebGLFramebuffer): void {
    if (this.pendingFrame !== null) cancelAnimationFrame(this.pendingFrame);
    this.pendingFrame = null;
    if (this.isSceneStale) this.presenter.drawScene(this.getFrame());
    this.isSceneStale = false;
    this.presenter.copyToScreen(this.magnifier);
    if (copyFramebuffer) this.presenter.copyToFramebuffer(copyFramebuffer);
    this.gl.endFrameEXP();
  }
}
