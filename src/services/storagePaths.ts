/** The layout of the document directory. All paths are relative to it. */

export const MODELS_DIRECTORY = 'models';
export const SNAPSHOTS_DIRECTORY = 'snapshots';
const IDS_DIRECTORY = 'ids';
export const CACHE_DIRECTORY = 'cache';
export const MODEL_CACHES_DIRECTORY = `${CACHE_DIRECTORY}/models`;
export const EXPORTS_DIRECTORY = `${CACHE_DIRECTORY}/exports`;
export const TEMPORARY_DIRECTORY = `${CACHE_DIRECTORY}/temporary`;

// 60 code points are at most 240 UTF-8 bytes, within the 255 that file systems allow.
const MAX_STEM_LENGTH = 60;

/** Replaces the characters that a file system, or java.net.URI on Android, does not accept. */
function sanitizeFileName(name: string): string {
  // eslint-disable-next-line no-control-regex -- control characters are invalid in file names
  const safeName = name.replace(/[\u0000-\u001f\\/:*?"<>|#%[\]^]/g, '_').replace(/^[.\s]+/, '');
  const extension = /\.\w{1,10}$/.exec(safeName)?.[0] ?? '';
  const stem = Array.from(safeName.slice(0, safeName.length - extension.length));
  return (stem.slice(0, MAX_STEM_LENGTH).join('') || 'file') + extension;
}

export function getModelDirectory(modelId: string): string {
  return `${MODELS_DIRECTORY}/${modelId}`;
}

export function getModelCopyPath(modelId: string, fileName: string): string {
  return `${getModelDirectory(modelId)}/${sanitizeFileName(fileName)}`;
}

/** Removed when the model is parsed again or removed, and by Clear Cache. */
export function getModelCacheDirectory(modelId: string): string {
  return `${MODEL_CACHES_DIRECTORY}/${modelId}`;
}

export function getConvertedStepPath(modelId: string): string {
  return `${getModelCacheDirectory(modelId)}/converted.ifc`;
}

export function getRecordIndexPath(modelId: string): string {
  return `${getModelCacheDirectory(modelId)}/records.index`;
}

export function getMeshPath(modelId: string): string {
  return `${getModelCacheDirectory(modelId)}/shapes.mesh`;
}

/** Removed by Clear Cache. */
export function getExportPath(fileName: string): string {
  return `${EXPORTS_DIRECTORY}/${sanitizeFileName(fileName)}`;
}

/** Removed at the next launch. */
export function getTemporaryPath(fileName: string): string {
  return `${TEMPORARY_DIRECTORY}/${sanitizeFileName(fileName)}`;
}

/** Kept until the IDS feature removes it. */
export function getIdsFilePath(fileName: string): string {
  return `${IDS_DIRECTORY}/${sanitizeFileName(fileName)}`;
}

/** Kept until the model is removed. */
export function getSnapshotPath(modelId: string, fileName: string): string {
  return `${SNAPSHOTS_DIRECTORY}/${modelId}/${sanitizeFileName(fileName)}`;
}
