// PLACEHOLDER
import type { JobContext, StoredFile } from '../worker/jobContext';
import type { ModelSummary } from './modelSummary';

export interface OpenModelInput {
  /** STEP or ifcXML, already unpacked. */
  file: StoredFile;
  /** Where the STEP conversion of an ifcXML file is written. */
  convertedPath: string;
  /** Where the record index is written. */
  indexPath: string;
}

export interface OpenModelResult {
  summary: ModelSummary;
  /** What later jobs load: the input file, or its conversion. */
  stepFile: StoredFile;
}

export function openModel(_input: OpenModelInput, _context: JobContext): Promise<OpenModelResult> {
  return Promise.reject(new Error('Not implemented'));
}
