import { PREVIEW_TEXT } from '../constants/text/previewText';
import { unpackFirstModel } from '../engine/archive/unpackFirstModel';
import { exportReport } from '../engine/export/report/exportReport';
import type { ReportSection } from '../engine/export/report/report';
import { readChunks } from '../engine/step/readChunks';
import type { JobContext, StoredFile } from '../engine/worker/jobContext';
import { ModelCounter } from '../engine/xml/modelCounter';
import { formatFileSize } from '../utils/formatNumber';
import { createErrorSection, createModelSections } from './previewSections';

/** Fills all of `target` with the previewed file's bytes from `offset`. */
type FillBuffer = (offset: number, target: Uint8Array) => void;

/** Reads from the previewed file, and passes all output to `consumeOutput` in place of a file. */
function createContext(
  file: StoredFile,
  fillBuffer: FillBuffer,
  consumeOutput: (bytes: Uint8Array) => void,
): JobContext {
  return {
    readRange: async (_path, offset, length) => {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, file.sizeBytes - offset)));
      if (bytes.length > 0) fillBuffer(offset, bytes);
      return bytes;
    },
    appendToFile: async (_path, bytes) => consumeOutput(bytes),
    sendRows: () => Promise.reject(new Error('sendRows: the preview has no database')),
    requestRows: () => Promise.reject(new Error('requestRows: the preview has no database')),
    reportProgress: () => undefined,
  };
}

async function describeModel(file: StoredFile, fillBuffer: FillBuffer): Promise<ReportSection[]> {
  const counter = new ModelCounter();
  const countChunk = (chunk: Uint8Array): void => counter.write(chunk);
  const context = createContext(file, fillBuffer, countChunk);
  // Unpacking a zip sends its model through the counter. Any other file is returned unread.
  const modelFile = await unpackFirstModel(file, 'unpacked', context);
  if (modelFile === file) await readChunks(file, context, countChunk);
  const { header, recordCount } = counter.finish();
  return createModelSections(header, recordCount);
}

/** Returns the HTML page that the system's file browser shows for a model. */
export async function renderPreview(
  fileName: string,
  sizeBytes: number,
  fillBuffer: FillBuffer,
): Promise<string> {
  const file = { path: fileName, sizeBytes };
  const report = {
    documentType: PREVIEW_TEXT.documentType,
    title: fileName,
    subtitle: formatFileSize(sizeBytes),
    footer: PREVIEW_TEXT.footer,
    sections: await describeModel(file, fillBuffer).catch((error: unknown) => [
      createErrorSection(error),
    ]),
  };
  const decoder = new TextDecoder();
  let html = '';
  const context = createContext(file, fillBuffer, (bytes) => {
    html += decoder.decode(bytes, { stream: true });
  });
  await exportReport({ outputPath: 'preview', report }, context);
  return html;
}
