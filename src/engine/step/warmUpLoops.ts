import { ClassNameTable } from './classNameTable';
import { ColumnPlan, getState, transcodeRows } from './fields/jsonTransducer';
import { scanOrdinaryRecords } from './ordinaryRecords';
import { RecordBatch } from './recordBatch';

/** Runs every branch that an ordinary record can. */
const SAMPLE_RECORD =
  "#12= IFCWALL('2O2Fr$t4X7Zf8NOew3FLOH',#5,'Exterior wall, brick',(1.5,2.),$);\n";
const NAME_ATTRIBUTE_INDEX = 2;
/** V8 starts to optimise after about 150. */
const SAMPLE_RECORD_COUNT = 200;
const ROWS_PER_CALL = 20;

/**
 * Runs the two longest-compiling loops just enough for the JIT compiler to take them up. It then
 * optimises them on another thread, while this one reads the file's header and the schema.
 */
export function warmUpLoops(): void {
  const bytes = new TextEncoder().encode(`${SAMPLE_RECORD.repeat(SAMPLE_RECORD_COUNT)}\0`);
  scanOrdinaryRecords(bytes, 0, 0, new ClassNameTable(), new RecordBatch());
  const namePlan = new ColumnPlan(
    [bytes],
    Uint32Array.of(SAMPLE_RECORD.indexOf('(')),
    Uint16Array.of(0),
    Uint16Array.of(SAMPLE_RECORD.length),
    Uint16Array.of(getState('text')),
    Uint8Array.of(NAME_ATTRIBUTE_INDEX),
  );
  const rows = new Int32Array(ROWS_PER_CALL);
  for (let count = 0; count < SAMPLE_RECORD_COUNT; count += rows.length)
    transcodeRows(namePlan, rows);
}
