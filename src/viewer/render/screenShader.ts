/** Stretches the unit square over the viewport, at the far plane. */
export const SCREEN_VERTEX_SHADER = /* glsl */ `
precision highp float;
in vec3 position;
out vec2 screenUv;

void main() {
  screenUv = position.xy + 0.5;
  gl_Position = vec4(position.xy * 2.0, 1.0, 1.0);
}`;

export const BACKGROUND_FRAGMENT_SHADER = /* glsl */ `
precision highp float;
uniform vec4 background;
out vec4 fragment;

void main() {
  fragment = background;
}`;

/** Copies the scene to the screen, and adds silhouettes and the magnifier. */
export const PRESENT_FRAGMENT_SHADER = /* glsl */ `
precision highp float;
uniform sampler2D colorTexture;
uniform highp sampler2D depthTexture;
uniform vec2 viewSize;
uniform vec2 depthScale;
uniform vec2 magnifierSource;
uniform vec2 magnifierCenter;
uniform float magnifierRadius;
uniform float magnifierZoom;
in vec2 screenUv;
out vec4 fragment;

float readDepth(ivec2 texel) {
  return texelFetch(depthTexture, clamp(texel, ivec2(0), textureSize(depthTexture, 0) - 1), 0).r;
}

// Stored depth is linear across a plane, so its second difference is large only at a silhouette.
float measureSilhouette(ivec2 texel) {
  float depth = readDepth(texel);
  float acrossX = readDepth(texel + ivec2(1, 0)) + readDepth(texel - ivec2(1, 0));
  float acrossY = readDepth(texel + ivec2(0, 1)) + readDepth(texel - ivec2(0, 1));
  float relativeStep = (max(acrossX, acrossY) - 2.0 * depth) / (depthScale.x - depthScale.y * depth);
  return smoothstep(0.003, 0.012, relativeStep);
}

void main() {
  vec2 uv = screenUv;
  vec2 fromCenter = uv * viewSize - magnifierCenter;
  if (length(fromCenter) < magnifierRadius) {
    uv = (magnifierSource + fromCenter / magnifierZoom) / viewSize;
  }
  ivec2 texel = ivec2(uv * vec2(textureSize(depthTexture, 0)) - 0.25);
  float silhouette = (measureSilhouette(texel) + measureSilhouette(texel + 1)) / 2.0;
  fragment = vec4(textureLod(colorTexture, uv, 0.0).rgb * (1.0 - 0.6 * silhouette), 1.0);
}`;
