import { STATE_TEXTURE_WIDTH, StateFlag } from '../model/elementStates';
import { MAX_CLIPPING_PLANES } from '../section/sectionPlanes';

/** What a fragment holds: its colour, its shape and model, or its depth as the bytes of a float. */
export const Output = { color: 0, id: 1, depth: 2 } as const;

export const Shading = { surface: 0, cap: 1, edge: 2, ghost: 3, coveredSelection: 4 } as const;

/**
 * Planes are in view space, where coordinates are small on any site. A shader that can discard
 * loses a mobile GPU's hidden surface removal, so an uncut view uses a variant that cannot.
 */
const CLIPPING = /* glsl */ `
uniform vec4 sectionPlanes[${MAX_CLIPPING_PLANES}];
uniform int clippingMask;

void discardIfClipped(vec3 viewPosition) {
  #ifdef HAS_CLIPPING
  for (int index = 0; index < ${MAX_CLIPPING_PLANES}; index++) {
    bool isActive = (clippingMask & (1 << index)) != 0;
    if (isActive && dot(sectionPlanes[index], vec4(viewPosition, 1.0)) < 0.0) discard;
  }
  #endif
}`;

const PACKING = /* glsl */ `
vec4 packBytes(uint value) {
  return vec4((uvec4(value) >> uvec4(0, 8, 16, 24)) & 255u) / 255.0;
}`;

export const SHAPE_VERTEX_SHADER = /* glsl */ `
precision highp float;
precision highp int;
uniform mat4 modelViewMatrix;
uniform mat4 projectionMatrix;
uniform highp sampler2D states;
uniform int passFlags;
uniform int shading;
uniform vec3 selectionColor;
uniform vec3 capColor;
uniform vec3 ghostColor;
uniform float fade;
in vec3 position;
in vec4 normal;
in vec4 color;
in float shapeIndex;
in mat4 placement;
out vec3 viewPosition;
out vec3 viewNormal;
out vec4 surfaceColor;
out vec3 cutColor;
// Not a flat integer, which Metal and Direct3D emulate at a high cost.
out float pickedShape;

void main() {
  pickedShape = shapeIndex + 0.5;
  int index = int(shapeIndex);
  ivec2 texel = ivec2(index % ${STATE_TEXTURE_WIDTH}, index / ${STATE_TEXTURE_WIDTH});
  vec4 state = texelFetch(states, texel, 0);
  int flags = int(state.a * 255.0 + 0.5);
  bool isSelected = (flags & ${StateFlag.selected}) != 0;
  bool isRecolored = isSelected || (flags & ${StateFlag.colored}) != 0;
  bool isGhost = (flags & ${StateFlag.ghost}) != 0;

  // The power lifts dark colours, which are unreadable in sunlight once they are shaded.
  vec3 ownColor = mix(pow(color.rgb, vec3(0.72)), vec3(1.0), fade);
  surfaceColor = isGhost ? vec4(ghostColor, 1.0) : vec4(ownColor, color.a);
  if (isRecolored) surfaceColor = vec4(isSelected ? selectionColor : state.rgb, max(color.a, 0.55));
  cutColor = isRecolored ? surfaceColor.rgb * 0.72 : capColor;
  if (shading == ${Shading.ghost}) surfaceColor.a = isRecolored ? 0.06 : 0.025;
  if (shading == ${Shading.coveredSelection}) surfaceColor.a = 0.18;
  if (shading == ${Shading.edge}) {
    surfaceColor = isGhost
      ? vec4(surfaceColor.rgb, isRecolored ? 0.7 : 0.26)
      : vec4(surfaceColor.rgb * 0.25, 0.7);
  }

  mat4 toView = modelViewMatrix * placement;
  viewPosition = (toView * vec4(position, 1.0)).xyz;
  viewNormal = mat3(toView) * normal.xyz;
  gl_Position = projectionMatrix * vec4(viewPosition, 1.0);

  // A primitive outside the clip volume is dropped before rasterization.
  bool isOpenCap = shading == ${Shading.cap} && normal.w < 0.5;
  if ((flags & passFlags) == 0 || isOpenCap) gl_Position = vec4(2.0, 2.0, 2.0, 1.0);
}`;

export const SHAPE_FRAGMENT_SHADER = /* glsl */ `
precision highp float;
precision highp int;
uniform int shading;
uniform int outputKind;
uniform int modelNumber;
uniform vec3 viewUp;
in vec3 viewPosition;
in vec3 viewNormal;
in vec4 surfaceColor;
in vec3 cutColor;
in float pickedShape;
out vec4 fragment;
${CLIPPING}
${PACKING}

const vec3 KEY_LIGHT = vec3(-0.48, 0.4, 0.78);

float computeLight(vec3 flatNormal) {
  bool isCurved = dot(viewNormal, viewNormal) > 0.0;
  vec3 normal = normalize(isCurved ? viewNormal : flatNormal);
  if (dot(normal, flatNormal) < 0.0) normal = -normal;
  return 0.67 + 0.13 * dot(normal, viewUp) + 0.27 * max(dot(normal, KEY_LIGHT), 0.0);
}

void main() {
  // Derivatives are undefined after a discard.
  vec3 flatNormal = cross(normalize(dFdx(viewPosition)), normalize(dFdy(viewPosition)));
  discardIfClipped(viewPosition);

  if (outputKind == ${Output.id}) {
    fragment = packBytes(uint(pickedShape) | (uint(modelNumber) << 24));
  } else if (outputKind == ${Output.depth}) {
    fragment = packBytes(floatBitsToUint(-viewPosition.z));
  } else if (shading == ${Shading.cap}) {
    fragment = vec4(cutColor, 1.0);
  } else if (shading == ${Shading.surface}) {
    fragment = vec4(surfaceColor.rgb * computeLight(flatNormal), surfaceColor.a);
  } else {
    fragment = surfaceColor;
  }
}`;

export const PLANE_VERTEX_SHADER = /* glsl */ `
precision highp float;
uniform mat4 modelViewMatrix;
uniform mat4 projectionMatrix;
in vec3 position;
out vec3 viewPosition;

void main() {
  viewPosition = (modelViewMatrix * vec4(position, 1.0)).xyz;
  gl_Position = projectionMatrix * vec4(viewPosition, 1.0);
}`;

export const PLANE_FRAGMENT_SHADER = /* glsl */ `
precision highp float;
precision highp int;
uniform int outputKind;
uniform vec3 selectionColor;
uniform float opacity;
in vec3 viewPosition;
out vec4 fragment;
${CLIPPING}
${PACKING}

void main() {
  discardIfClipped(viewPosition);
  fragment = outputKind == ${Output.depth}
    ? packBytes(floatBitsToUint(-viewPosition.z))
    : vec4(selectionColor, opacity);
}`;
