import { afterEach, expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { getExportPath } from '../../services/storagePaths';
import { deleteDeviceFiles } from '../../services/phone/testing/device';
import { pressControl, renderBuildingApp } from '../entities/testing/renderBuildingApp';

afterEach(deleteDeviceFiles);

it('keeps the file in the cache, and says so, when sharing is unavailable', async () => {
  const { files, sharing } = await renderBuildingApp([{ name: 'Facade' }]);
  jest.spyOn(sharing, 'shareFile').mockResolvedValue('unavailable');

  await pressControl('More', 'tab');
  await pressControl(/^Export/);
  await pressControl('Export CSV');

  expect(await screen.findByText("The file stays in the app's cache.")).toBeTruthy();
  const content = Buffer.from(await files.readBase64(getExportPath('Depot.csv')), 'base64');
  expect(content.toString()).toContain('IfcWall,Facade,Level 1');
});
