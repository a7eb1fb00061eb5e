import { afterEach, expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { deleteDeviceFiles } from '../../services/phone/testing/device';
import { pressControl, renderBuildingApp } from '../entities/testing/renderBuildingApp';

afterEach(deleteDeviceFiles);

async function runQuery(propertyName: string, value: string) {
  fireEvent.changeText(await screen.findByLabelText('Property'), propertyName);
  fireEvent.changeText(screen.getByLabelText('Value'), value);
  await pressControl('Run');
}

it('keeps the last results under an inline error when a query fails', async () => {
  const { databases } = await renderBuildingApp([
    { name: 'Facade', properties: { IsExternal: 'IFCBOOLEAN(.T.)' } },
  ]);
  await pressControl('Entities', 'tab');
  await pressControl('Query');
  await runQuery('IsExternal', 'true');
  await pressControl('Edit Query');

  jest.spyOn(databases.cache, 'getAllAsync').mockRejectedValue(new Error('disk I/O error'));
  await runQuery('IsExternal', 'false');

  expect(await screen.findByText('disk I/O error')).toBeTruthy();
  expect(screen.getByText('Elements where IsExternal equals true')).toBeTruthy();
  expect(screen.getByText('1 element')).toBeTruthy();
});
