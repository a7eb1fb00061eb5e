import { afterEach, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { CLIENT_IDS_TEXT } from '../../engine/ids/testing/clientHouse';
import { addProvidedFile, deleteDeviceFiles } from '../../services/phone/testing/device';
import { openUrlInApp } from '../../services/phone/testing/standInLinking';
import { pressControl, renderBuildingApp } from '../entities/testing/renderBuildingApp';

afterEach(deleteDeviceFiles);

it('keeps an IDS file from another app, and lists the wall that fails it', async () => {
  await renderBuildingApp([{ name: 'Facade' }]);
  await pressControl('Tree', 'tab');

  openUrlInApp(addProvidedFile('client.ids', CLIENT_IDS_TEXT));
  expect(await screen.findByText('client.ids is in your IDS files.')).toBeTruthy();
  await pressControl('Run');
  await pressControl(/^Walls are specified/);

  expect(await screen.findByRole('button', { name: 'Show Facade in 3D' })).toBeTruthy();
  expect(screen.getByText('No classification')).toBeTruthy();
});
