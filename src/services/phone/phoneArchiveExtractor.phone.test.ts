import { expect, it, jest } from '@jest/globals';
import { phoneArchiveExtractor } from './phoneArchiveExtractor';
import { writeDeviceFile } from './testing/device';
import * as zipArchive from './testing/standInZipArchive';

const DAMAGED = { detail: 'The zip is damaged or cut short.' };

function extractEntry(name: string) {
  return phoneArchiveExtractor.extractEntry(
    { path: 'models/1/house.ifczip', sizeBytes: 100 },
    { name, sizeBytes: 10, isEncrypted: false },
    'cache/temporary/house',
    { signal: new AbortController().signal, onProgress: () => {} },
  );
}

it('stops unzipping an entry that grows past its declared size', async () => {
  jest.spyOn(zipArchive, 'unzip').mockImplementationOnce((_source, target, { signal }) => {
    writeDeviceFile(`${target}/house.ifc`, new Uint8Array(11));
    return new Promise((_resolve, reject) => signal?.addEventListener('abort', reject));
  });
  await expect(extractEntry('house.ifc')).rejects.toMatchObject(DAMAGED);
});

it('refuses an entry whose name leaves the directory, without unzipping it', async () => {
  const unzip = jest.spyOn(zipArchive, 'unzip').mockClear();
  await expect(extractEntry('../../../models/2/other.ifc')).rejects.toMatchObject(DAMAGED);
  expect(unzip).not.toHaveBeenCalled();
});
