import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import engineBundle from '../../../generated/engine.json';
import type { PlatformServices } from '../appServices';
import { pickDocuments } from '../documentPicker';
import { createEngineHost } from '../engine/createEngineHost';
import type { FileSharing } from '../fileExchange';
import { openSqliteDatabases } from '../sqliteDatabases';
import { phoneEnginePlatform } from './engine/phoneEnginePlatform';
import { installHermesPolyfills } from './hermesPolyfills';
import { phoneArchiveExtractor } from './phoneArchiveExtractor';
import { phoneFileStorage } from './phoneFileStorage';
import { phoneIncomingFiles } from './phoneIncomingFiles';
import { getDocumentFile, STAGING_DIRECTORIES } from './phonePaths';
import { phonePictureWriter } from './phonePictureWriter';

const phoneSharing: FileSharing = {
  async shareFile(path, mimeType) {
    if (!(await isAvailableAsync())) return 'unavailable';
    await shareAsync(getDocumentFile(path).uri, { mimeType });
    return 'shared';
  },
};

export async function openPhoneServices(): Promise<PlatformServices> {
  installHermesPolyfills();
  // On Android, `allowBackup` in the app's configuration does the same.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(BlobUtil.fs.dirs.DocumentDir);
  for (const directory of STAGING_DIRECTORIES) {
    if (directory.exists) directory.delete();
  }
  return {
    files: phoneFileStorage,
    archives: phoneArchiveExtractor,
    engine: createEngineHost(phoneEnginePlatform),
    pictures: phonePictureWriter,
    databases: await openSqliteDatabases('WAL', engineBundle.cacheVersion),
    // Providers report no consistent MIME type for these files, so a filter would disable them.
    filePicker: { pickFiles: (kind) => pickDocuments(kind, ['*/*']) },
    incomingFiles: phoneIncomingFiles,
    sharing: phoneSharing,
  };
}
