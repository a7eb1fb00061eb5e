import { afterEach, expect, it } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { deleteDeviceFiles } from '../../services/phone/testing/device';
import { frameIndexCounts } from '../../services/phone/testing/standInGl';
import { createPavilionText } from '../../viewer/testing/pavilion';
import { pressControl, renderModelApp } from '../entities/testing/renderBuildingApp';

afterEach(deleteDeviceFiles);

it('draws a building with no DOM and no FinalizationRegistry, as on Hermes', async () => {
  Reflect.deleteProperty(globalThis, 'FinalizationRegistry');
  await renderModelApp(createPavilionText());
  await pressControl('3D', 'tab');
  await screen.findByRole('button', { name: 'Reset View' });
  await waitFor(() => expect(frameIndexCounts.at(-1)).toBeGreaterThan(0));
});
