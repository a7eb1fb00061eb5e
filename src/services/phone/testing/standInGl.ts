import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { useEffect } from 'react';
import { CACHES_DIRECTORY, writeDeviceFile } from './device';

interface GLViewProps {
  onContextCreate(gl: object): void;
  onLayout(event: { nativeEvent: { layout: { width: number; height: number } } }): void;
}

/** The indices drawn, with one entry for each frame that `endFrameEXP` has shown. */
export const frameIndexCounts: number[] = [];

/** As expo-gl's context, it has no canvas. Each constant is its own name, and it draws nothing. */
function createContext(surface: { isDestroyed: boolean }) {
  const parameters: Record<string, unknown> = {
    VERSION: 'OpenGL ES 3.0',
    UNPACK_FLIP_Y_WEBGL: false,
    SCISSOR_BOX: [0, 0, 1, 1],
    VIEWPORT: [0, 0, 1, 1],
  };
  let indexCount = 0;
  const members: Record<string, unknown> = {
    canvas: undefined,
    // Otherwise `await` would take the proxy for a promise.
    then: undefined,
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
      if (typeof name === 'symbol') return undefined;
      if (/^[A-Z]/.test(name)) return name;
      if (surface.isDestroyed) return () => undefined;
      return name in members ? members[name] : () => ({});
    },
  });
}

let surface = { isDestroyed: false };
let viewProps: GLViewProps;

/** As Android does when the view leaves the screen. It tells the app nothing. */
export function destroySurface() {
  surface.isDestroyed = true;
}

export function createSurface() {
  surface = { isDestroyed: false };
  viewProps.onLayout({ nativeEvent: { layout: { width: 390, height: 600 } } });
  viewProps.onContextCreate(createContext(surface));
}

export function GLView(props: GLViewProps) {
  useEffect(() => {
    viewProps = props;
  });
  useEffect(() => createSurface(), []);
  return null;
}

export const SNAPSHOT_CONTENT = 'snapshot bytes';

GLView.createContextAsync = async () => createContext({ isDestroyed: false });
GLView.destroyContextAsync = async () => true;
GLView.takeSnapshotAsync = async () => {
  const filePath = path.join(CACHES_DIRECTORY, 'GLView', 'snapshot.png');
  writeDeviceFile(filePath, SNAPSHOT_CONTENT);
  return { localUri: pathToFileURL(filePath).href };
};
