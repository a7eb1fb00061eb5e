import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { configure, render, screen } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';
import { readdirSync } from 'node:fs';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { EngineWebViews } from './src/services/phone/engine/EngineWebViews';
import { useWebViewWorkerStore } from './src/services/phone/engine/webViewWorkers';
import { phoneFileStorage } from './src/services/phone/phoneFileStorage';
import { openPhoneServices } from './src/services/phone/phoneServices';
import {
  addInboxFile,
  addProvidedFile,
  deleteDeviceFiles,
  DOCUMENT_DIRECTORY,
} from './src/services/phone/testing/device';
import { pathsExcludedFromBackup } from './src/services/phone/testing/standInBlobUtil';
import { openUrlInApp } from './src/services/phone/testing/standInLinking';
import { shareToApp } from './src/services/phone/testing/standInSharing';
import { startApp } from './src/startup/startApp';
import { createWallsText } from './src/engine/testing/wallsText';

configure({ asyncUtilTimeout: 30_000 });

const MODEL_TEXT = createWallsText(3);

function launchApp() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  startApp({
    App,
    openServices: openPhoneServices,
    ServiceViews: EngineWebViews,
    depthScanner: null,
  });
  const Root = registerComponent.mock.lastCall![1]();
  render(<Root />);
}

async function launchToEmptyLibrary() {
  launchApp();
  await screen.findByText('No models yet. Open an .ifc file or scan a room.');
}

async function expectOverview() {
  expect(await screen.findByRole('button', { name: '3 Walls' })).toBeTruthy();
  expect(screen.getAllByText('IFC4')).not.toHaveLength(0);
}

beforeEach(() => {
  // Updates come from real threads and timers, which `act` cannot enclose.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(() => {
  useWebViewWorkerStore.setState({ workers: [] });
  deleteDeviceFiles();
});

describe('the phone app', () => {
  it('shows progress and then the Overview for a model shared to it', async () => {
    await launchToEmptyLibrary();
    shareToApp(addProvidedFile('Tower.ifc', MODEL_TEXT));
    expect(await screen.findByRole('progressbar', {}, { interval: 1 })).toBeTruthy();
    await expectOverview();
  });

  it('opens the model whose share launched it', async () => {
    shareToApp(addProvidedFile('Tower.ifc', MODEL_TEXT));
    launchApp();
    await expectOverview();
  });

  it('opens a zip that launched it through "open in", and keeps one copy of the model', async () => {
    openUrlInApp(addInboxFile('Büro 2.ifczip', zipSync({ 'job/office.ifc': strToU8(MODEL_TEXT) })));
    launchApp();
    await expectOverview();
    const paths = readdirSync(`${DOCUMENT_DIRECTORY}/..`, { recursive: true, encoding: 'utf8' });
    expect(paths.filter((path) => path.includes('.ifc'))).toEqual([
      'Documents/models/1/office.ifc',
    ]);
  });

  it('names a model from a content URI by its display name', async () => {
    await launchToEmptyLibrary();
    openUrlInApp(addProvidedFile('Tower.ifc', MODEL_TEXT));
    await expectOverview();
    expect(screen.getAllByText('Tower.ifc')).not.toHaveLength(0);
  });

  it('refuses a corrupt zip with the standard message', async () => {
    await launchToEmptyLibrary();
    shareToApp(addProvidedFile('cut.ifczip', 'PK\x03\x04'));
    expect(await screen.findAllByText("This file isn't a readable IFC model.")).not.toHaveLength(0);
  });

  it('shows the Library when the recovery at launch fails', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest.spyOn(phoneFileStorage, 'removePath').mockRejectedValueOnce(new Error('ENOSPC'));
    await launchToEmptyLibrary();
    expect(logError).toHaveBeenCalledTimes(1);
  });

  it('keeps its files out of iCloud backups', async () => {
    await launchToEmptyLibrary();
    expect(pathsExcludedFromBackup).toContain(DOCUMENT_DIRECTORY);
  });
});
