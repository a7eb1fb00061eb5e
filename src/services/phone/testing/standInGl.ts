import { useEffect, useEffectEvent } from 'react';

interface GLViewProps {
  onContextCreate(gl: object): void;
  onLayout(event: { nativeEvent: { layout: { width: number; height: number } } }): void;
}

/** The indices drawn, with one entry for each frame that `endFrameEXP` has shown. */
export const frameIndexCounts: number[] = [];

/** As expo-gl's context, it has no canvas. Each constant is its own name, and it draws nothing. */
function createContext() {
  const parameters: Record<string, unknown> = {
    VERSION: 'OpenGL ES 3.0',
    UNPACK_FLIP_Y_WEBGL: false,
    SCISSOR_BOX: [0, 0, 1, 1],
    VIEWPORT: [0, 0, 1, 1],
  };
  let indexCount = 0;
  const members: Record<string, unknown> = {
    canvas: undefined,
    drawingBufferWidth: 1,
    drawingBufferHeight: 1,
    getContextAttributes: () => ({ alpha: true }),
    getExtension: () => null,
    getParameter: (name: string) => parameters[name] ?? 4096,
    getProgramParameter: (_program: object, name: string) => (name === 'LINK_STATUS' ? true : 0),
    getProgramInfoLog: () => '',
    getShaderInfoLog: () => '',
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    drawElementsInstanced: (_mode: string, count: number) => (indexCount += count),
    endFrameEXP() {
      frameIndexCounts.push(indexCount);
      indexCount = 0;
    },
  };
  return new Proxy(members, {
    get(_members, name) {
      if (typeof name === 'symbol' || name in members) return Reflect.get(members, name);
      return /^[A-Z]/.test(name) ? name : () => ({});
    },
  });
}

export function GLView({ onContextCreate, onLayout }: GLViewProps) {
  const createSurface = useEffectEvent(() => {
    onLayout({ nativeEvent: { layout: { width: 390, height: 600 } } });
    onContextCreate(createContext());
  });
  useEffect(() => createSurface(), []);
  return null;
}
