/**
 * Replaces the native modules with stand-ins that follow each library's source. The file libraries
 * share a temporary directory, SQLite is sql.js, and the web view runs the real bundles.
 */
import { afterAll, afterEach, jest } from '@jest/globals';
import { timeoutManager } from '@tanstack/react-query';
import { cleanupAsync } from '@testing-library/react-native/pure';
import timers from 'node:timers';
import { deleteDeviceFiles } from './device';

jest.mock('expo-file-system', () => jest.requireActual('./standInFileSystem'));
jest.mock('expo-gl', () => jest.requireActual('./standInGl'));
jest.mock('expo-linking', () => jest.requireActual('./standInLinking'));
jest.mock('expo-sharing', () => jest.requireActual('./standInSharing'));
jest.mock('expo-sqlite', () => jest.requireActual('./standInSqlite'));
jest.mock('react-native-blob-util', () => jest.requireActual('./standInBlobUtil'));
jest.mock('react-native-mmkv', () =>
  jest.requireActual('../../../store/library/testing/standInMmkv'),
);
jest.mock('react-native-webview', () => jest.requireActual('./standInWebView'));
jest.mock('react-native-zip-archive', () => jest.requireActual('./standInZipArchive'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// Queries set garbage collection timers of minutes, which must not keep Jest from exiting.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => timers.setTimeout(callback, delay).unref(),
  clearTimeout: timers.clearTimeout,
  setInterval: timers.setInterval,
  clearInterval: timers.clearInterval,
});

// The library's own cleanup first yields to timers, whose state updates would be outside `act`.
afterEach(cleanupAsync);
afterAll(deleteDeviceFiles);
