import { afterEach, expect, it, jest } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { createBuildingLines } from '../../database/entities/testing/testBuilding';
import { createStepText } from '../../engine/testing/stepFixtures';
import { JobCancelledError, type JobOptions } from '../../services/engine/engineHost';
import { addInboxFile, deleteDeviceFiles } from '../../services/phone/testing/device';
import { pressControl, renderBuildingApp } from '../entities/testing/renderBuildingApp';

afterEach(deleteDeviceFiles);

function runUntilCancelled(_name: string, _input: unknown, options?: JobOptions): Promise<never> {
  return new Promise((_resolve, reject) =>
    options?.signal?.addEventListener('abort', () => reject(new JobCancelledError())),
  );
}

it('shows the data results while shapes are built, and resumes those after Cancel', async () => {
  const { engine, filePicker } = await renderBuildingApp([{ name: 'Facade' }]);
  const revisionText = createStepText(createBuildingLines([{ name: 'North facade' }]));
  jest
    .spyOn(filePicker, 'pickFiles')
    .mockResolvedValue([
      { name: 'B.ifc', uri: addInboxFile('B.ifc', revisionText), sizeBytes: null },
    ]);
  await pressControl('More', 'tab');
  await pressControl(/^Compare/);
  await pressControl('Open File');
  await screen.findByRole('button', { name: 'Model B (revision): B.ifc' });
  const runJob = jest.spyOn(engine, 'runJob').mockImplementationOnce(runUntilCancelled);
  await pressControl('Compare');

  expect(await screen.findByText('Name: Facade → North facade')).toBeTruthy();
  await waitFor(() => expect(runJob).toHaveBeenCalled());
  await pressControl('Cancel');
  await pressControl('Compare Shapes');
  expect(await screen.findByRole('button', { name: '0 Moved or reshaped' })).toBeTruthy();
});
