/** SQLite's WebAssembly module for the desktop, and the bundled samples. */
exports.ASSET_EXTENSIONS = ['wasm', 'ifc', 'ids'];
