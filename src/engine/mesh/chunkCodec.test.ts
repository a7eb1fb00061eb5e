import { expect, it } from 'vitest';
import { CHUNK_PREFIX_BYTES, decodeChunk, encodeChunk, readChunkByteLength } from './chunkCodec';
import type { MeshChunk } from './meshChunk';

const TRIANGLE: MeshChunk = {
  origin: [2683001.125, 1247003.375, 400],
  elements: new Float64Array([7000000040, 0, 0, 0, 0, 0, 1, 1, 0, 0, 3, 0, 0, 0, 2]),
  positions: new Float32Array([0, 0, 0, 1, 0, 0, 0, 1, 0]),
  normals: new Int8Array(12).fill(-127),
  colors: new Uint8Array(12).fill(200),
  shapeIndices: new Float32Array(3),
  opaqueIndices: new Uint32Array([0, 1, 2]),
  transparentIndices: new Uint32Array(0),
  edgeIndices: new Uint32Array([0, 1]),
  instanceMatrices: new Float32Array(0),
};

it('decodes what it encodes', () => {
  expect(decodeChunk(encodeChunk(TRIANGLE))).toEqual(TRIANGLE);
});

it('decodes without copying', () => {
  const bytes = encodeChunk(TRIANGLE);
  expect(decodeChunk(bytes).positions.buffer).toBe(bytes.buffer);
});

it('decodes bytes at any alignment', () => {
  expect(decodeChunk(new Uint8Array([0, ...encodeChunk(TRIANGLE)]).subarray(1))).toEqual(TRIANGLE);
});

it("reads a chunk's length from its prefix alone", () => {
  const bytes = encodeChunk(TRIANGLE);
  expect(readChunkByteLength(bytes.slice(0, CHUNK_PREFIX_BYTES))).toBe(bytes.length);
});

it('refuses a truncated chunk', () => {
  expect(() => decodeChunk(encodeChunk(TRIANGLE).subarray(0, 100))).toThrow('Truncated');
});

it('refuses bytes that are no chunk', () => {
  expect(() => decodeChunk(new Uint8Array(100))).toThrow('Invalid');
});
