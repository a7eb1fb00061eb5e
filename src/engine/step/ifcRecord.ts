// PLACEHOLDER: contract only. The reader replaces it with the implementation.
import type { IfcClass } from '../schema/ifcSchema';
import type { StepValue } from './stepValue';

/**
 * A short-lived view of one record. Typed getters unwrap `StepTypedValue`, and return null (or an
 * empty list) when the attribute is unset, has another type, or does not exist in this class.
 */
export interface IfcRecord {
  readonly id: number;
  readonly ifcClass: IfcClass;
  readonly className: string;
  isA(className: string): boolean;
  getValue(attributeName: string): StepValue;
  getString(attributeName: string): string | null;
  getNumber(attributeName: string): number | null;
  getBoolean(attributeName: string): boolean | null;
  getEnum(attributeName: string): string | null;
  getReferenceId(attributeName: string): number | null;
  /** Every reference in the attribute, nested lists flattened. */
  getReferenceIds(attributeName: string): number[];
  getRecord(attributeName: string): IfcRecord | null;
  /** Every referenced record that exists, nested lists flattened. */
  getRecords(attributeName: string): IfcRecord[];
  /** Every number in the attribute, nested lists flattened. */
  getNumbers(attributeName: string): number[];
}
