import {
  Camera,
  DepthStencilFormat,
  DepthTexture,
  GLSL3,
  Mesh,
  PlaneGeometry,
  RawShaderMaterial,
  Uniform,
  UnsignedInt248Type,
  Vector2,
  WebGLRenderTarget,
} from 'three';
import type { ScreenPoint, ViewSize } from '../camera/cameraState';
import { createRenderCamera } from '../camera/renderCamera';
import { drawColorFrame } from './drawFrame';
import type { Frame } from './frame';
import type { PassRenderer } from './passRenderer';
import { PRESENT_FRAGMENT_SHADER, SCREEN_VERTEX_SHADER } from './screenShader';

/** Shows the picture around `source`, enlarged by `zoom`, in a circle about `center`. */
export interface Magnifier {
  source: ScreenPoint;
  center: ScreenPoint;
  radius: number;
  zoom: number;
}

/** expo-gl has no multisampled targets, so a low-density screen is supersampled instead. */
const MIN_RENDER_SCALE = 2;
const MAX_TARGET_PIXELS = 6_000_000;

function createSceneTarget(): WebGLRenderTarget {
  const depthTexture = new DepthTexture(1, 1, UnsignedInt248Type);
  depthTexture.format = DepthStencilFormat;
  return new WebGLRenderTarget(1, 1, { depthTexture, stencilBuffer: true });
}

/** Draws to a target with 24 bits of depth, since Android's screen has 16, and then copies it. */
export class Presenter {
  private readonly target = createSceneTarget();
  private readonly uniforms = {
    colorTexture: new Uniform(this.target.texture),
    depthTexture: new Uniform(this.target.depthTexture),
    viewSize: new Uniform(new Vector2()),
    depthScale: new Uniform(new Vector2()),
    magnifierSource: new Uniform(new Vector2()),
    magnifierCenter: new Uniform(new Vector2()),
    magnifierRadius: new Uniform(0),
    magnifierZoom: new Uniform(1),
  };
  private readonly screen = new Mesh(
    new PlaneGeometry(1, 1),
    new RawShaderMaterial({
      glslVersion: GLSL3,
      vertexShader: SCREEN_VERTEX_SHADER,
      fragmentShader: PRESENT_FRAGMENT_SHADER,
      uniforms: this.uniforms,
      depthTest: false,
    }),
  );

  constructor(private readonly passes: PassRenderer) {
    this.screen.frustumCulled = false;
  }

  setSize({ width, height }: ViewSize, pixelRatio: number): void {
    const maxScale = Math.sqrt(MAX_TARGET_PIXELS / (width * height));
    const scale = Math.min(Math.max(pixelRatio, MIN_RENDER_SCALE), maxScale);
    this.target.setSize(Math.round(width * scale), Math.round(height * scale));
    this.uniforms.viewSize.value.set(width, height);
    this.passes.renderer.setSize(
      Math.round(width * pixelRatio),
      Math.round(height * pixelRatio),
      false,
    );
  }

  drawScene(frame: Frame): void {
    const camera = createRenderCamera(frame.camera, frame.size, frame.bounds);
    // A step in stored depth, divided by x - y * depth, is that step as a share of its distance.
    const depthRange = camera.far - camera.near;
    const { value: depthScale } = this.uniforms.depthScale;
    if (frame.camera.isOrthogonal) depthScale.set(frame.camera.distance / depthRange, 0);
    else depthScale.set(camera.far / depthRange, 1);

    this.passes.renderer.setRenderTarget(this.target);
    drawColorFrame(this.passes, frame, camera);
  }

  /** Copies the last drawn scene, so a moving magnifier draws no shapes. */
  copyToScreen(magnifier: Magnifier | null): void {
    const { uniforms } = this;
    uniforms.magnifierRadius.value = magnifier?.radius ?? 0;
    if (magnifier) {
      const height = uniforms.viewSize.value.y;
      uniforms.magnifierSource.value.set(magnifier.source.x, height - magnifier.source.y);
      uniforms.magnifierCenter.value.set(magnifier.center.x, height - magnifier.center.y);
      uniforms.magnifierZoom.value = magnifier.zoom;
    }
    this.passes.renderer.setRenderTarget(null);
    this.passes.renderer.render(this.screen, new Camera());
  }

  /** expo-gl takes a snapshot from a framebuffer, and three does not expose those of its targets. */
  copyToFramebuffer(framebuffer: WebGLFramebuffer): void {
    const { renderer } = this.passes;
    const gl = renderer.getContext();
    renderer.setRenderTarget(null);
    gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
    renderer.render(this.screen, new Camera());
    gl.bindFramebuffer(gl.FRAMEBUFFER, null);
  }

  dispose(): void {
    this.target.dispose();
    this.screen.geometry.dispose();
    this.screen.material.dispose();
  }
}
