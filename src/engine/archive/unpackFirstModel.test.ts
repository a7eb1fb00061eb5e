import fc from 'fast-check';
import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { UNREADABLE_MODEL_MESSAGE } from '../step/unreadableModel';
import { MemoryJobContext } from '../testing/memoryJobContext';
import { UserFacingError } from '../userFacingError';
import { unpackFirstModel } from './unpackFirstModel';

const MODEL_TEXT = "#1=IFCWALL('0001',$,'Wall');\n".repeat(50);
const DAMAGED = { message: UNREADABLE_MODEL_MESSAGE, detail: 'The zip is damaged or cut short.' };
// `printf 'ISO-10303-21;' > a.ifc && zip -X -fz a.zip a.ifc`, where -fz forces Zip64.
const ZIP64_BASE64 =
  'UEsDBC0AAAAAAOxaKF4nZYxE//////////8FABQAYS5pZmMBABAADQAAAAAAAAANAAAAAAAAAElTTy0xMDMwMy0yMTtQSwECHgMtAAAAAADsWiheJ2WMRA0AAAD/////BQAMAAAAAAABAAAApIEAAAAAYS5pZmMBAAgADQAAAAAAAABQSwYGLAAAAAAAAAAeAy0AAAAAAAAAAAABAAAAAAAAAAEAAAAAAAAAPwAAAAAAAABEAAAAAAAAAFBLBgcAAAAAgwAAAAAAAAABAAAAUEsFBgAAAAABAAEAPwAAAP////8AAA==';

function createZip(level: 0 | 6 = 6) {
  return Buffer.from(zipSync({ 'model.ifc': strToU8(MODEL_TEXT) }, { level, mtime: '2024-01-01' }));
}

function findDirectoryHeader(zip: Buffer) {
  return zip.lastIndexOf('PK\x01\x02');
}

async function unpackText(bytes: Uint8Array, context = new MemoryJobContext()) {
  const file = await unpackFirstModel(context.addFile('in', bytes), 'out', context);
  return context.getFileText(file.path);
}

describe('unpacking a model', () => {
  it('leaves a file that is no zip as it is', async () => {
    expect(await unpackText(strToU8(MODEL_TEXT))).toBe(MODEL_TEXT);
  });

  it.each([0, 6] as const)('extracts an entry of compression level %i', async (level) => {
    expect(await unpackText(createZip(level))).toBe(MODEL_TEXT);
  });

  it('extracts from a streamed zip, whose sizes follow the data', async () => {
    const chunks: Uint8Array[] = [];
    const zip = new Zip((_error, chunk) => chunks.push(chunk));
    const entry = new ZipDeflate('model.ifc');
    zip.add(entry);
    entry.push(strToU8(MODEL_TEXT), true);
    zip.end();
    expect(await unpackText(Buffer.concat(chunks))).toBe(MODEL_TEXT);
  });

  it('extracts from a Zip64 archive', async () => {
    expect(await unpackText(Buffer.from(ZIP64_BASE64, 'base64'))).toBe('ISO-10303-21;');
  });

  it('refuses a zip that is cut short', async () => {
    await expect(unpackText(createZip().subarray(0, 60))).rejects.toMatchObject(DAMAGED);
  });

  it('refuses an entry in which one byte has changed', async () => {
    const zip = createZip(0);
    zip.write('B', zip.indexOf('Wall'));
    await expect(unpackText(zip)).rejects.toMatchObject(DAMAGED);
  });

  it('writes no more than an entry declares', async () => {
    const zip = createZip();
    zip.writeUInt32LE(10, findDirectoryHeader(zip) + 24);
    const context = new MemoryJobContext();
    await expect(unpackText(zip, context)).rejects.toMatchObject(DAMAGED);
    expect(context.getFileBytes('out').length).toBeLessThanOrEqual(10);
  });

  it('names a password as the cause', async () => {
    const zip = createZip();
    zip[findDirectoryHeader(zip) + 8] |= 1;
    await expect(unpackText(zip)).rejects.toHaveProperty(
      'detail',
      expect.stringMatching(/password/),
    );
  });

  it('gives the model or a clear error, whichever byte after the signature changes', async () => {
    const indices = fc.integer({ min: 4, max: createZip().length - 1 });
    const property = fc.asyncProperty(indices, fc.nat(255), async (index, byte) => {
      const zip = createZip();
      zip[index] = byte;
      const outcome = await unpackText(zip).catch((error: unknown) => error);
      if (outcome !== MODEL_TEXT) expect(outcome).toBeInstanceOf(UserFacingError);
    });
    await fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
