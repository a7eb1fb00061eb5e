import { afterEach, expect, it, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import {
  createBcf21Files,
  TOPIC_GUID,
  unzipFiles,
  zipFiles,
} from '../../engine/bcf/testing/bcfFixtures';
import { addProvidedFile, deleteDeviceFiles } from '../../services/phone/testing/device';
import { shareToApp } from '../../services/phone/testing/standInSharing';
import { getExportPath } from '../../services/storagePaths';
import { pressControl, renderBuildingApp } from '../entities/testing/renderBuildingApp';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

afterEach(deleteDeviceFiles);

it('exports a note that another app sent, with its snapshot', async () => {
  const { files, sharing } = await renderBuildingApp([{ name: 'Facade' }]);
  jest.spyOn(sharing, 'shareFile').mockResolvedValue('shared');

  await pressControl('More', 'tab');
  shareToApp(addProvidedFile('office.bcf', zipFiles(createBcf21Files())));
  await pressControl('Export 1 note as BCF');
  await screen.findByText('Depot - Notes.bcf');

  const base64 = await act(() => files.readBase64(getExportPath('Depot - Notes.bcf')));
  expect(unzipFiles(Buffer.from(base64, 'base64'))[`${TOPIC_GUID}/snapshot.png`]).toBe(
    'snapshot bytes',
  );
});
