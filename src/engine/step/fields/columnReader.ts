import type { IfcModel } from '../ifcModel';
import { FIELD_GETTERS, type FieldKind, type FieldValue } from './fields';
import { ColumnPlan, getState, transcodeRows } from './jsonTransducer';

/** Returns one value for each of `rows`, which are in memory. */
export type ColumnReader<Kind extends FieldKind> = (rows: Int32Array) => FieldValue<Kind>[];

/**
 * Creates a function that reads one attribute of many records. For those of `className` it is several
 * times faster than `IfcRecord`.
 */
export function createColumnReader<Kind extends FieldKind>(
  model: IfcModel,
  className: string,
  attributeName: string,
  kind: Kind,
): ColumnReader<Kind> {
  const plan = createPlan(model, className, attributeName, kind);
  return (rows) => {
    const batches: unknown[][] = [];
    for (let start = 0; start < rows.length;) {
      const { json, rejectedIndexes } = transcodeRows(plan, rows.subarray(start));
      const values: unknown[] = JSON.parse(json);
      for (const index of rejectedIndexes) {
        values[index] = FIELD_GETTERS[kind](model.getRecordAt(rows[start + index]), attributeName);
      }
      batches.push(values);
      start += values.length;
    }
    return Array.prototype.concat(...batches);
  };
}

function createPlan(
  model: IfcModel,
  className: string,
  attributeName: string,
  kind: FieldKind,
): ColumnPlan {
  const { classes, index, store } = model;
  const valueStates = new Uint16Array(classes.length).fill(getState('rejectAny'));
  const skipCounts = new Uint8Array(classes.length);
  classes.forEach(({ ifcClass }, classIndex) => {
    if (!ifcClass.isA(className)) return;
    const attributeIndex = ifcClass.getAttributeIndex(attributeName);
    valueStates[classIndex] = getState(attributeIndex < 0 ? 'absent' : kind);
    skipCounts[classIndex] = Math.max(attributeIndex, 0);
  });
  const { addresses, classIndexes, ordinaryLengths } = index;
  return new ColumnPlan(
    store.pages,
    addresses,
    classIndexes,
    ordinaryLengths,
    valueStates,
    skipCounts,
  );
}
