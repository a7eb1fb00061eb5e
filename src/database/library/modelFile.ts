import type { StoredFile } from '../../engine/worker/jobContext';

export type ParseStatus = 'pending' | 'parsing' | 'ready' | 'failed';

export interface ModelFile {
  id: string;
  name: string;
  /** The app's copy, relative to the document directory. Null until the copy is complete. */
  localPath: string | null;
  sizeBytes: number;
  /** Null until the first successful parse. */
  schema: 'IFC2X3' | 'IFC4' | 'IFC4X3' | 'OTHER' | null;
  source: 'opened' | 'scanned';
  /** ISO 8601, in UTC. */
  openedAt: string;
  parseStatus: ParseStatus;
  parseError: string | null;
  /** The second line of `parseError`, which names the cause. */
  parseErrorDetail: string | null;
  entityCount: number;
}

/** The files that jobs read for a ready model. */
export interface ModelInputFiles {
  /** The app's copy, or the cached STEP conversion of an ifcXML copy. */
  stepFile: StoredFile;
  indexFile: StoredFile;
}
