import type { IfcClass } from '../../schema/ifcClass';
import { Char } from '../characterCodes';
import type { IfcModel } from '../ifcModel';
import type { IfcRecord } from '../ifcRecord';
import { Page } from '../recordStore';
import { decodeUtf8 } from '../stepString';
import {
  FIELD_GETTERS,
  listClassFields,
  type ClassField,
  type Fields,
  type FieldValues,
} from './fields';
import { getState, jsonBytes, REJECTING_PROGRAM, transcodeRecord } from './jsonTransducer';

/** Small enough that the values of a batch die young. */
const BATCH_JSON_LENGTH = 32 * 1024;

interface ClassPlan {
  classFields: ClassField[];
  /** For `transcodeRecord`. Writes an object. */
  program: Uint16Array;
}

function encodeProgram(steps: string): Uint16Array {
  const program = new Uint16Array(steps.length);
  for (let index = 0; index < steps.length; index++) program[index] = steps.charCodeAt(index);
  return program;
}

function createPlan({ attributeNames }: IfcClass, fields: Fields): ClassPlan {
  const classFields = listClassFields(fields, attributeNames);
  const skipStep = String.fromCharCode(getState('skip0'));
  let nextIndex = 0;
  const members = classFields.map(({ key, kind, attributeIndex }) => {
    if (attributeIndex < 0) return `"${key}":null`;
    const skipSteps = skipStep.repeat(attributeIndex - nextIndex);
    nextIndex = attributeIndex + 1;
    return `${skipSteps}"${key}":${String.fromCharCode(getState(kind))}`;
  });
  return { classFields, program: encodeProgram(`{${members.join()}}`) };
}

function parseBatch<Values>(jsonLength: number): (Values | 0)[] {
  // The bracket replaces the comma before the first record.
  jsonBytes[0] = Char.OpenBracket;
  jsonBytes[jsonLength] = Char.CloseBracket;
  return JSON.parse(decodeUtf8(jsonBytes, 0, jsonLength + 1));
}

function callGetters<Values>(record: IfcRecord, classFields: ClassField[]): Values {
  const values: Record<string, unknown> = {};
  for (const { key, kind, attributeName } of classFields) {
    values[key] = FIELD_GETTERS[kind](record, attributeName);
  }
  return values as Values;
}

/** Reads the same few attributes of many records, several times faster than `IfcRecord` does. */
export class FieldReader<SomeFields extends Fields> {
  /** By class index. */
  private readonly plans: (ClassPlan | null)[];

  constructor(
    private readonly model: IfcModel,
    private readonly fields: SomeFields,
  ) {
    this.plans = new Array<ClassPlan | null>(model.classes.length).fill(null);
  }

  /** `rows` are in memory. */
  forEachRow(
    rows: Int32Array,
    visitValues: (values: FieldValues<SomeFields>, row: number) => void,
  ): void {
    for (let index = 0; index < rows.length;) {
      parseBatch<FieldValues<SomeFields>>(this.transcodeBatch(rows, index)).forEach((values) => {
        const row = rows[index++];
        visitValues(
          values || callGetters(this.model.getRecordAt(row), this.getPlan(row).classFields),
          row,
        );
      });
    }
  }

  /** Writes 0 for each record that needs the getters. Returns the length of the JSON. */
  private transcodeBatch(rows: Int32Array, start: number): number {
    const { plans } = this;
    const { addresses, classIndexes, ordinaryLengths } = this.model.index;
    const { pages } = this.model.store;
    const rowCount = rows.length;
    let length = 0;
    for (let index = start; index < rowCount && length < BATCH_JSON_LENGTH; index++) {
      const row = rows[index];
      const address = addresses[row];
      const bytes = pages[address >>> Page.Bits];
      const position = (address & Page.PositionMask) + 1;
      const { program } = plans[classIndexes[row]] ?? this.getPlan(row);
      length = transcodeRecord(
        bytes,
        position,
        ordinaryLengths[row] > 0 ? program : REJECTING_PROGRAM,
        length,
      );
    }
    return length;
  }

  private getPlan(row: number): ClassPlan {
    const classIndex = this.model.index.classIndexes[row];
    return (this.plans[classIndex] ??= createPlan(this.model.getClassAt(row), this.fields));
  }
}
