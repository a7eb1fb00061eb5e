import {
  AlwaysDepth,
  BackSide,
  DecrementWrapStencilOp,
  DoubleSide,
  FrontSide,
  GLSL3,
  GreaterDepth,
  IncrementWrapStencilOp,
  NotEqualStencilFunc,
  RawShaderMaterial,
  ReplaceStencilOp,
  Uniform,
  Vector3,
  Vector4,
  type ShaderMaterialParameters,
  type Texture,
} from 'three';
import { MAX_CLIPPING_PLANES } from '../section/sectionPlanes';
import { BACKGROUND_FRAGMENT_SHADER, SCREEN_VERTEX_SHADER } from './screenShader';
import {
  PLANE_FRAGMENT_SHADER,
  PLANE_VERTEX_SHADER,
  Shading,
  SHAPE_FRAGMENT_SHADER,
  SHAPE_VERTEX_SHADER,
} from './shapeShader';

/** Shared by all materials. three uploads the current values on each `render` call. */
export class SceneUniforms {
  readonly states = new Uniform<Texture | null>(null);
  readonly passFlags = new Uniform(0);
  readonly outputKind = new Uniform(0);
  readonly modelNumber = new Uniform(0);
  readonly clippingMask = new Uniform(0);
  readonly sectionPlanes = new Uniform(
    Array.from({ length: MAX_CLIPPING_PLANES }, () => new Vector4()),
  );
  readonly fade = new Uniform(0);
  readonly viewUp = new Uniform(new Vector3());
  readonly selectionColor = new Uniform(new Vector3());
  readonly capColor = new Uniform(new Vector3());
  readonly ghostColor = new Uniform(new Vector3());
  readonly background = new Uniform(new Vector4());
}

/** The stencil's low bits count the solids that a ray starts in. The high bit marks a cut face. */
const CAP_MARK = 0x80;
const SOLID_COUNT_MASK = 0x7f;

const BLENDED = { transparent: true, depthWrite: false };

/** Faces are pushed back by `depthOffset`, so that their own edges are drawn over them. */
function defineShape(shading: number, depthOffset: number = 1): ShaderMaterialParameters {
  return {
    vertexShader: SHAPE_VERTEX_SHADER,
    fragmentShader: SHAPE_FRAGMENT_SHADER,
    uniforms: { shading: new Uniform(shading) },
    polygonOffset: true,
    polygonOffsetFactor: depthOffset,
    polygonOffsetUnits: depthOffset * 16,
  };
}

function definePlane(opacity: number): ShaderMaterialParameters {
  return {
    vertexShader: PLANE_VERTEX_SHADER,
    fragmentShader: PLANE_FRAGMENT_SHADER,
    uniforms: { opacity: new Uniform(opacity) },
  };
}

/** A space shares its faces with walls and floors, and a smaller offset lets it win every pixel. */
const TRANSPARENT_DEPTH_OFFSET = 0.5;

const MATERIAL_PARAMETERS = {
  opaque: defineShape(Shading.surface),
  transparent: { ...defineShape(Shading.surface, TRANSPARENT_DEPTH_OFFSET), ...BLENDED },
  pickedTransparent: defineShape(Shading.surface, TRANSPARENT_DEPTH_OFFSET),
  edge: { ...defineShape(Shading.edge), ...BLENDED, polygonOffset: false },
  ghost: { ...defineShape(Shading.ghost), ...BLENDED },
  coveredSelection: {
    ...defineShape(Shading.coveredSelection, 0),
    ...BLENDED,
    depthFunc: GreaterDepth,
  },
  capBackFaces: {
    ...defineShape(Shading.cap, 1.5),
    side: BackSide,
    stencilWrite: true,
    stencilZFail: IncrementWrapStencilOp,
    stencilZPass: IncrementWrapStencilOp,
  },
  capFrontFaces: {
    ...defineShape(Shading.cap),
    side: FrontSide,
    colorWrite: false,
    depthTest: false,
    stencilWrite: true,
    stencilZPass: DecrementWrapStencilOp,
  },
  capPlane: {
    ...definePlane(1),
    depthFunc: AlwaysDepth,
    stencilWrite: true,
    stencilFunc: NotEqualStencilFunc,
    stencilRef: CAP_MARK,
    stencilFuncMask: SOLID_COUNT_MASK,
    stencilZPass: ReplaceStencilOp,
  },
  outsideCaps: {
    vertexShader: SCREEN_VERTEX_SHADER,
    fragmentShader: BACKGROUND_FRAGMENT_SHADER,
    depthFunc: AlwaysDepth,
    stencilWrite: true,
    stencilFunc: NotEqualStencilFunc,
    stencilRef: CAP_MARK,
  },
  guideFill: {
    ...definePlane(0.07),
    ...BLENDED,
    polygonOffset: true,
    polygonOffsetFactor: 1,
    polygonOffsetUnits: 16,
  },
  guideBorder: { ...definePlane(1), ...BLENDED },
} satisfies Record<string, ShaderMaterialParameters>;

export type MaterialName = keyof typeof MATERIAL_PARAMETERS;

export function createMaterial(
  name: MaterialName,
  uniforms: SceneUniforms,
  hasClipping: boolean,
): RawShaderMaterial {
  const parameters: ShaderMaterialParameters = MATERIAL_PARAMETERS[name];
  return new RawShaderMaterial({
    glslVersion: GLSL3,
    side: DoubleSide,
    defines: { HAS_CLIPPING: hasClipping },
    ...parameters,
    uniforms: { ...uniforms, ...parameters.uniforms },
  });
}
