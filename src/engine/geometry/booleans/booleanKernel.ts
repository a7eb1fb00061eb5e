import type { ManifoldToplevel } from 'manifold-3d';

/** Builders are synchronous. They throw this to have the job load the kernel and call them again. */
export class KernelNotLoadedError extends Error {
  override readonly name = 'KernelNotLoadedError';
}

let kernel: ManifoldToplevel | null = null;

export async function loadBooleanKernel(): Promise<void> {
  const { createManifoldModule } = await import('./manifoldModule');
  kernel = await createManifoldModule();
}

/** Returns null where there is no WebAssembly, as in iOS Lockdown Mode. */
export function getBooleanKernel(): ManifoldToplevel | null {
  if (typeof WebAssembly === 'undefined') return null;
  if (!kernel) throw new KernelNotLoadedError('loadBooleanKernel has not been called');
  return kernel;
}
