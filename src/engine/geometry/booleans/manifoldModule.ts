import createModule, { type ManifoldToplevel } from 'manifold-3d';
// For a dynamic import of the bytes, esbuild would define a property for each one, which takes a second.
import wasmBinary from 'manifold-3d/manifold.wasm';

export async function createManifoldModule(): Promise<ManifoldToplevel> {
  // Without `locateFile`, Emscripten builds a URL from `import.meta.url`, which a blob worker lacks.
  const options = { wasmBinary, locateFile: () => 'manifold.wasm' };
  const manifold = await createModule(options);
  manifold.setup();
  return manifold;
}
