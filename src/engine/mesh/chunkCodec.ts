import type { MeshChunk } from './meshChunk';

// A mesh file is a sequence of chunks. Each is a little-endian header and then its arrays:
//   uint32 signature, uint32 chunk length, 3 float64 origin, one uint32 length for each array.

/** "LMC1" */
const SIGNATURE = 0x31434d4c;
const ORIGIN_OFFSET = 8;
const ARRAY_LENGTHS_OFFSET = 32;
const HEADER_BYTES = 72;
const ALIGNMENT = Float64Array.BYTES_PER_ELEMENT;

/** Doubles come first, and every other array is a multiple of 4 bytes, so all stay aligned. */
const ARRAY_NAMES = [
  'elements',
  'positions',
  'normals',
  'colors',
  'shapeIndices',
  'opaqueIndices',
  'transparentIndices',
  'edgeIndices',
  'instanceMatrices',
] as const;

/** How many bytes of a chunk `readChunkByteLength` needs. */
export const CHUNK_PREFIX_BYTES = 8;

export function encodeChunk(chunk: MeshChunk): Uint8Array {
  const arrays = ARRAY_NAMES.map((name) => chunk[name]);
  const contentBytes = arrays.reduce((sum, array) => sum + array.byteLength, HEADER_BYTES);
  const bytes = new Uint8Array(Math.ceil(contentBytes / ALIGNMENT) * ALIGNMENT);
  new Uint32Array(bytes.buffer).set([SIGNATURE, bytes.length]);
  new Float64Array(bytes.buffer, ORIGIN_OFFSET).set(chunk.origin);
  new Uint32Array(bytes.buffer, ARRAY_LENGTHS_OFFSET).set(arrays.map((array) => array.length));
  let offset = HEADER_BYTES;
  for (const array of arrays) {
    bytes.set(new Uint8Array(array.buffer, array.byteOffset, array.byteLength), offset);
    offset += array.byteLength;
  }
  return bytes;
}

/** The length, prefix included, of the chunk that starts at `prefix[0]`. */
export function readChunkByteLength(prefix: Uint8Array): number {
  const view = new DataView(prefix.buffer, prefix.byteOffset, prefix.byteLength);
  const hasSignature = prefix.length >= CHUNK_PREFIX_BYTES && view.getUint32(0, true) === SIGNATURE;
  const byteLength = hasSignature ? view.getUint32(4, true) : 0;
  if (byteLength < HEADER_BYTES) throw new Error('Invalid mesh chunk header');
  return byteLength;
}

/** The arrays are views of `bytes`, which is copied only if it is not aligned to 8 bytes. */
export function decodeChunk(bytes: Uint8Array): MeshChunk {
  const byteLength = readChunkByteLength(bytes);
  if (bytes.length < byteLength) {
    throw new Error(`Truncated mesh chunk: expected ${byteLength} bytes, got ${bytes.length}`);
  }
  const { buffer, byteOffset } =
    bytes.byteOffset % ALIGNMENT === 0 ? bytes : new Uint8Array(bytes.subarray(0, byteLength));
  const origin = new Float64Array(buffer, byteOffset + ORIGIN_OFFSET, 3);
  const lengths = new Uint32Array(buffer, byteOffset + ARRAY_LENGTHS_OFFSET, ARRAY_NAMES.length);

  let arrayIndex = 0;
  let offset = byteOffset + HEADER_BYTES;
  function readNextArray<View extends ArrayBufferView>(
    ViewType: new (buffer: ArrayBuffer, byteOffset: number, length: number) => View,
  ): View {
    const view = new ViewType(buffer as ArrayBuffer, offset, lengths[arrayIndex++]);
    offset += view.byteLength;
    return view;
  }

  return {
    origin: [origin[0], origin[1], origin[2]],
    elements: readNextArray(Float64Array),
    positions: readNextArray(Float32Array),
    normals: readNextArray(Int8Array),
    colors: readNextArray(Uint8Array),
    shapeIndices: readNextArray(Float32Array),
    opaqueIndices: readNextArray(Uint32Array),
    transparentIndices: readNextArray(Uint32Array),
    edgeIndices: readNextArray(Uint32Array),
    instanceMatrices: readNextArray(Float32Array),
  };
}
