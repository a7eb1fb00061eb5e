import type { Databases } from '../database/sqlDatabase';
import type { DepthScanner } from './depthScanner';
import type { EngineHost } from './engine/engineHost';
import type { FilePicker, FileSharing, IncomingFiles } from './fileExchange';
import type { ArchiveExtractor, FileStorage } from './fileStorage';
import type { PictureWriter } from './pictureWriter';

/** Everything that differs by platform. Each entry point passes its own set to `App`. */
export interface AppServices {
  files: FileStorage;
  archives: ArchiveExtractor;
  engine: EngineHost;
  pictures: PictureWriter;
  databases: Databases;
  filePicker: FilePicker;
  incomingFiles: IncomingFiles;
  sharing: FileSharing;
  depthScanner: DepthScanner | null;
}

/** The services that release builds and development builds share. */
export type PlatformServices = Omit<AppServices, 'depthScanner'>;
