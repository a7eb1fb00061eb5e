declare module '*.ifc' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.ids' {
  const assetModule: number;
  export default assetModule;
}
