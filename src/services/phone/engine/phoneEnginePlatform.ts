import BlobUtil from 'react-native-blob-util';
import type { EnginePlatform } from '../../engine/enginePlatform';
import { getTemporaryPath } from '../../storagePaths';
import { phoneFileStorage } from '../phoneFileStorage';
import { createParentDirectory, toAbsolutePath } from '../phonePaths';
import { startWebViewWorker } from './webViewWorkers';

const { fs } = BlobUtil;

let nextSliceNumber = 0;

/** File data stays base64 on the React Native thread: native code encodes and decodes it. */
export const phoneEnginePlatform: EnginePlatform<string> = {
  startWorker: startWebViewWorker,
  hasFreeSpace: phoneFileStorage.hasFreeSpace,

  // blob-util's `readStream` has no back-pressure or cancel, and `slice` can only write to a file.
  async readRange(path, offset, length) {
    const slicePath = getTemporaryPath(`slice-${nextSliceNumber++}`);
    createParentDirectory(slicePath);
    try {
      await fs.slice(toAbsolutePath(path), toAbsolutePath(slicePath), offset, offset + length);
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
