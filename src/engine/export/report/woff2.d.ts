/** esbuild's `dataurl` loader gives the file as a `data:` URL. */
declare module '*.woff2' {
  const dataUrl: string;
  export default dataUrl;
}
