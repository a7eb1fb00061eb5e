import { afterEach, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { pressControl, renderBuildingApp } from '../screens/entities/testing/renderBuildingApp';
import { deleteDeviceFiles } from '../services/phone/testing/device';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

/** As Android does: the latest listener runs first, and one that returns true stops the rest. */
function pressBackButton() {
  const listeners = addBackListener.mock.calls.map(([, listener]) => listener as () => boolean);
  act(() => void listeners.reverse().some((listener) => listener()));
}

afterEach(deleteDeviceFiles);

it("returns from a query's results to its editor, and not to the previous screen", async () => {
  await renderBuildingApp([{ name: 'Facade', properties: { IsExternal: 'IFCBOOLEAN(.T.)' } }]);
  await pressControl('Entities', 'tab');
  await pressControl('Query');
  fireEvent.changeText(await screen.findByLabelText('Property'), 'IsExternal');
  fireEvent.changeText(screen.getByLabelText('Value'), 'true');
  await pressControl('Run');
  await screen.findByRole('button', { name: 'Edit Query' });

  pressBackButton();

  expect(screen.getByLabelText('Property')).toHaveDisplayValue('IsExternal');
});
