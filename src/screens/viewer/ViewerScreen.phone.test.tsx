import { afterEach, expect, it } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { deleteDeviceFiles } from '../../services/phone/testing/device';
import {
  createSurface,
  destroySurface,
  frameIndexCounts,
} from '../../services/phone/testing/standInGl';
import { createPavilionText } from '../../viewer/testing/pavilion';
import { pressControl, renderModelApp } from '../entities/testing/renderBuildingApp';

afterEach(deleteDeviceFiles);

async function openPavilionIn3d() {
  await renderModelApp(createPavilionText());
  await pressControl('3D', 'tab');
  await screen.findByRole('button', { name: 'Reset View' });
}

it('draws a building with no DOM and no FinalizationRegistry, as on Hermes', async () => {
  Reflect.deleteProperty(globalThis, 'FinalizationRegistry');
  await openPavilionIn3d();
  await waitFor(() => expect(frameIndexCounts.at(-1)).toBeGreaterThan(0));
});

it('selects a wall through Show in 3D while Android replaces the GL context', async () => {
  await openPavilionIn3d();
  await pressControl('Overview', 'tab');
  destroySurface();
  await pressControl(/^\d+ Walls$/);
  await pressControl(/Front wall/);
  await screen.findByText('GUID');

  fireEvent.press(screen.getByRole('button', { name: 'Show in 3D' }));
  act(createSurface);

  expect(await screen.findByRole('button', { name: 'Isolate' })).toBeTruthy();
});
