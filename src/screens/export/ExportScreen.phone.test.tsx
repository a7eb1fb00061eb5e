import { afterEach, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getExportPath } from '../../services/storagePaths';
import { deleteDeviceFiles } from '../../services/phone/testing/device';
import { SNAPSHOT_CONTENT } from '../../services/phone/testing/standInGl';
import { createPavilionText } from '../../viewer/testing/pavilion';
import {
  pressControl,
  renderBuildingApp,
  renderModelApp,
} from '../entities/testing/renderBuildingApp';

afterEach(deleteDeviceFiles);

it('keeps the file in the cache, and says so, when sharing is unavailable', async () => {
  const { files, sharing } = await renderBuildingApp([{ name: 'Facade' }]);
  jest.spyOn(sharing, 'shareFile').mockResolvedValue('unavailable');

  await pressControl('More', 'tab');
  await pressControl(/^Export/);
  await pressControl('Export CSV');

  expect(await screen.findByText("The file stays in the app's cache.")).toBeTruthy();
  const content = Buffer.from(
    await act(() => files.readBase64(getExportPath('Depot.csv'))),
    'base64',
  );
  expect(content.toString()).toContain('IfcWall,Facade,Level 1');
});

it('puts a snapshot from a headless GL context into the report', async () => {
  const { files, sharing } = await renderModelApp(createPavilionText());
  const shareFile = jest.spyOn(sharing, 'shareFile').mockResolvedValue('shared');

  await pressControl('More', 'tab');
  await pressControl(/^Export/);
  fireEvent.press(await screen.findByRole('radio', { name: /^Report/ }));
  await pressControl('Export Report');
  await screen.findByText(/\.html$/);

  const [reportPath = ''] = shareFile.mock.lastCall ?? [];
  expect(atob(await act(() => files.readBase64(reportPath)))).toContain(btoa(SNAPSHOT_CONTENT));
});
