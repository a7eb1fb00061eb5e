import BlobUtil from 'react-native-blob-util';
import type { EnginePlatform } from '../../engine/enginePlatform';
import { getTemporaryPath } from '../../storagePaths';
import { phoneFileStorage } from '../phoneFileStorage';
import { createParentDirectory, toAbsolutePath } from '../phonePaths';
import { startWebViewWorker } from './webViewWorkers';

const { fs } = BlobUtil;

let nextSliceNumber = 0;

/** On iOS, `slice` ignores a failed write, so a full disk would drop bytes from the model. */
async function writeSlice(
  path: string,
  slicePath: string,
  offset: number,
  length: number,
): Promise<void> {
  const source = await fs.stat(toAbsolutePath(path));
  const expectedLength = Math.max(0, Math.min(length, source.size - offset));
  createParentDirectory(slicePath);
  await fs.slice(toAbsolutePath(path), toAbsolutePath(slicePath), offset, offset + expectedLength);
  const slice = await fs.stat(toAbsolutePath(slicePath));
  if (slice.size !== expectedLength) {
    throw new Error(
      `The slice of ${path} at offset ${offset} has ${slice.size} of ${expectedLength} bytes.`,
    );
  }
}

/** File data stays base64 on the React Native thread: native code encodes and decodes it. */
export const phoneEnginePlatform: EnginePlatform<string> = {
  startWorker: startWebViewWorker,
  hasFreeSpace: phoneFileStorage.hasFreeSpace,

  // blob-util's `readStream` has no back-pressure or cancel, and `slice` can only write to a file.
  async readRange(path, offset, length) {
    const slicePath = getTemporaryPath(`slice-${nextSliceNumber++}`);
    try {
      await writeSlice(path, slicePath, offset, length);
      return await phoneFileStorage.readBase64(slicePath);
    } finally {
      await phoneFileStorage.removePath(slicePath);
    }
  },

  async writeRange(path, offset, base64) {
    if (offset === 0) await phoneFileStorage.writeBase64(path, base64);
    else await fs.appendFile(toAbsolutePath(path), base64, 'base64');
  },
};
