import type { ManifoldToplevel } from 'manifold-3d';

/** Builders are synchronous. They throw this to have the job load the kernel and call them again. */
export class KernelNotLoadedError extends Error {
  override readonly name = 'KernelNotLoadedError';
}

let kernel: ManifoldToplevel | null = null;

export async function loadBooleanKernel(): Promise<void> {
  const { default: createModule } = await import('manifold-3d');
  const { default: wasmBinary } = await import('manifold-3d/manifold.wasm');
  // Without `locateFile`, Emscripten builds a URL from `import.meta.url`, which a blob worker lacks.
  const options = { wasmBinary, locateFile: () => 'manifold.wasm' };
  kernel = await createModule(options);
  kernel.setup();
}

/** Returns null where there is no WebAssembly, as in iOS Lockdown Mode. */
export function getBooleanKernel(): ManifoldToplevel | null {
  if (typeof WebAssembly === 'undefined') return null;
  if (!kernel) throw new KernelNotLoadedError('loadBooleanKernel has not been called');
  return kernel;
}
