// PLACEHOLDER: contract only. The reader replaces it with the implementation.
import type { IfcClass, IfcSchema, SchemaName } from '../schema/ifcSchema';
import type { IfcRecord } from './ifcRecord';

/** An indexed STEP file whose records decode on demand. */
export interface IfcModel {
  readonly schemaName: SchemaName;
  readonly schema: IfcSchema;
  readonly recordCount: number;
  getRecord(id: number): IfcRecord | null;
  getClass(id: number): IfcClass | null;
  /** Records of `className` and its subtypes, in file order. */
  listRecords(className: string): IfcRecord[];
  /** Writes the x, y and z (0 when absent) of a point or direction record; false when missing. */
  readCoordinates(id: number, target: Float64Array | number[], targetOffset: number): boolean;
}
