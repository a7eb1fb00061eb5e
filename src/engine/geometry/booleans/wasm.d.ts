/** esbuild's `binary` loader gives the file's bytes. */
declare module 'manifold-3d/manifold.wasm' {
  const bytes: Uint8Array;
  export default bytes;
}
