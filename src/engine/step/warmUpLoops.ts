import { Char } from './characterCodes';
import { ClassNameTable } from './classNameTable';
import { getState, transcodeRecord } from './fields/jsonTransducer';
import { scanOrdinaryRecords } from './ordinaryRecords';
import { RecordBatch } from './recordBatch';

/** Runs every branch that an ordinary record can. */
const SAMPLE_RECORD = "#12= IFCWALL('2O2Fr$t4X7Zf8NOew3FLOH',#5,'Wall',(1.5,2.),$);\n";
/** V8 starts to optimise after about 150. */
const SAMPLE_RECORD_COUNT = 200;

/**
 * Runs the two longest-compiling loops just enough for the JIT compiler to take them up. It then
 * optimises them on another thread, while this one reads the file's header and the schema.
 */
export function warmUpLoops(): void {
  const bytes = new TextEncoder().encode(`${SAMPLE_RECORD.repeat(SAMPLE_RECORD_COUNT)}\0`);
  const batch = new RecordBatch();
  scanOrdinaryRecords(bytes, 0, 0, new ClassNameTable(), batch);
  const program = Uint16Array.of(Char.Space, ...['text', 'skip0', 'text'].map(getState));
  for (let row = 0; row < batch.recordCount; row++) {
    transcodeRecord(bytes, batch.parameterStarts[row] + 1, program, 0);
  }
}
