import type { RowSource } from '../../database/export/rowSource';
import type { ModelFile } from '../../database/library/modelFile';
import type { ModelSummary } from '../../engine/model/modelSummary';
import type { AppServices } from '../../services/appServices';
import type { JobOptions } from '../../services/engine/engineHost';
import type { Settings } from '../../store/settingsStore';

export type ExportFormat = Settings['defaultExportFormat'];

export interface ExportedModel {
  services: AppServices;
  modelFile: ModelFile;
  summary: ModelSummary;
}

/** A file that a job writes, and that then goes to the share sheet. */
export interface FileExport {
  fileName: string;
  mimeType: string;
  /** `options` holds the signal and the progress callback, to be passed on to the job. */
  writeFile(outputPath: string, options: JobOptions): Promise<unknown>;
}

type FileFormat = ExportFormat | 'bcf';

const FILE_TYPES: Record<FileFormat, { extension: string; mimeType: string }> = {
  csv: { extension: 'csv', mimeType: 'text/csv' },
  xlsx: {
    extension: 'xlsx',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  json: { extension: 'json', mimeType: 'application/json' },
  report: { extension: 'html', mimeType: 'text/html' },
  bcf: { extension: 'bcf', mimeType: 'application/octet-stream' },
};

/** Names the file after its model and its content: "House - Walls.csv". */
export function describeExportFile(
  format: FileFormat,
  modelName: string,
  title?: string,
): Pick<FileExport, 'fileName' | 'mimeType'> {
  const { extension, mimeType } = FILE_TYPES[format];
  const stem = modelName.replace(/\.(ifc\w*|zip|xml)$/i, '');
  return { fileName: `${title ? `${stem} - ${title}` : stem}.${extension}`, mimeType };
}

/** Answers a job's requests for rows from `rowSources`, which are keyed by source name. */
export function createRowProvider(
  rowSources: Record<string, RowSource>,
): JobOptions['provideRows'] {
  return (sourceName) => rowSources[sourceName].readNextPage();
}
