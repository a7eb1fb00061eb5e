import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';
import BlobUtil from 'react-native-blob-util';
import { createEngineHost } from '../../engine/createEngineHost';
import { JobCancelledError } from '../../engine/engineHost';
import { deleteDeviceFiles, DOCUMENT_DIRECTORY, writeDeviceFile } from '../testing/device';
import { EngineWebViews } from './EngineWebViews';
import { phoneEnginePlatform } from './phoneEnginePlatform';

const ZIP_BYTES = zipSync({ 'tower.ifc': strToU8('ISO-10303-21;') });
const ZIP_FILE = { path: 'tower.zip', sizeBytes: ZIP_BYTES.length };

beforeEach(() => writeDeviceFile(`${DOCUMENT_DIRECTORY}/${ZIP_FILE.path}`, ZIP_BYTES));
afterEach(deleteDeviceFiles);

it('cancels the running job when Android destroys the activity', async () => {
  const engine = createEngineHost(phoneEnginePlatform);
  const { unmount } = render(<EngineWebViews />);
  const job = engine.runJob('readZipDirectory', ZIP_FILE);
  unmount();
  await expect(job).rejects.toThrow(JobCancelledError);
});

it('runs the next job in the activity that Android creates afterwards', async () => {
  const engine = createEngineHost(phoneEnginePlatform);
  render(<EngineWebViews />).unmount();
  const job = engine.runJob('readZipDirectory', ZIP_FILE);
  render(<EngineWebViews />);
  expect(await job).toMatchObject([{ name: 'tower.ifc' }]);
});

it('reads a range that passes the end of the file up to that end', async () => {
  const base64 = await phoneEnginePlatform.readRange(ZIP_FILE.path, ZIP_FILE.sizeBytes - 3, 100);
  expect(atob(base64)).toHaveLength(3);
});

it('fails a read whose slice was cut short by a full disk', async () => {
  jest.spyOn(BlobUtil.fs, 'slice').mockImplementationOnce(async (_sourcePath, slicePath) => {
    writeDeviceFile(slicePath, 'PK');
    return slicePath;
  });
  await expect(phoneEnginePlatform.readRange(ZIP_FILE.path, 0, 10)).rejects.toThrow('2 of 10');
});
