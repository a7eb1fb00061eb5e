import engineBundle from '../../../generated/engine.json';
import type { PlatformServices } from '../appServices';
import { pickDocuments } from '../documentPicker';
import { createScriptUrl, startBrowserWorker } from '../engine/browserWorker';
import { createEngineHost } from '../engine/createEngineHost';
import { createEngineArchiveExtractor } from '../engine/engineArchiveExtractor';
import { FILE_EXTENSIONS } from '../fileExchange';
import { openSqliteDatabases } from '../sqliteDatabases';
import { desktopIncomingFiles, desktopSharing } from './desktopFileExchange';
import { desktopFileStorage } from './desktopFileStorage';
import { desktopPictureWriter } from './desktopPictureWriter';
import { fileWorker } from './fileWorker';
import { listenForShortcuts } from './keyboardShortcuts';
import { acquireWindowLock, reloadIfFilesLocked } from './windowLock';

/** `onBlocked` is called when another window holds the storage, which this one then waits for. */
export async function openDesktopServices(onBlocked: () => void): Promise<PlatformServices> {
  await acquireWindowLock(onBlocked);
  // Not awaited: Firefox asks the user first, and a refusal only allows eviction.
  navigator.storage.persist().catch(console.error);
  listenForShortcuts();

  const scriptUrl = createScriptUrl(engineBundle.script);
  const engine = createEngineHost<Uint8Array>({
    startWorker: (listener) => startBrowserWorker(scriptUrl, listener),
    readRange: fileWorker.readRange,
    writeRange: fileWorker.writeRange,
    hasFreeSpace: fileWorker.hasFreeSpace,
  });
  return {
    files: desktopFileStorage,
    archives: createEngineArchiveExtractor(engine),
    engine,
    pictures: desktopPictureWriter,
    databases: await openSqliteDatabases('TRUNCATE', engineBundle.cacheVersion).catch(
      reloadIfFilesLocked,
    ),
    filePicker: { pickFiles: (kind) => pickDocuments(kind, FILE_EXTENSIONS[kind]) },
    incomingFiles: desktopIncomingFiles,
    sharing: desktopSharing,
  };
}
