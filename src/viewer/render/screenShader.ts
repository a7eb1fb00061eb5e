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

float readDepth(vec2 uv, int x, int y) {
  vec2 offset = (vec2(x, y) - 0.25) / vec2(textureSize(depthTexture, 0));
  return textureLod(depthTexture, uv + offset, 0.0).r;
}

// Stored depth is linear across a plane, so its second difference is large only at a silhouette.
// Each vector holds a block of 2 by 2 texels, whose mean gives a smooth line.
float measureSilhouette(vec2 uv) {
  vec4 depth =
    vec4(readDepth(uv, 0, 0), readDepth(uv, 1, 0), readDepth(uv, 0, 1), readDepth(uv, 1, 1));
  vec4 acrossX = depth.yxwz +
    vec4(readDepth(uv, -1, 0), readDepth(uv, 2, 0), readDepth(uv, -1, 1), readDepth(uv, 2, 1));
  vec4 acrossY = depth.zwxy +
    vec4(readDepth(uv, 0, -1), readDepth(uv, 1, -1), readDepth(uv, 0, 2), readDepth(uv, 1, 2));
  vec4 steps = (max(acrossX, acrossY) - 2.0 * depth) / (depthScale.x - depthScale.y * depth);
  return dot(smoothstep(0.003, 0.012, steps), vec4(0.25));
}

void main() {
  vec2 uv = screenUv;
  vec2 fromCenter = uv * viewSize - magnifierCenter;
  if (length(fromCenter) < magnifierRadius) {
    uv = (magnifierSource + fromCenter / magnifierZoom) / viewSize;
  }
  fragment = vec4(textureLod(colorTexture, uv, 0.0).rgb * (1.0 - 0.6 * measureSilhouette(uv)), 1.0);
}`;
