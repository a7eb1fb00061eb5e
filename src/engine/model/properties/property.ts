import type { Unit } from '../units/readUnit';

export interface PropertyValue {
  /** An unknown logical is `UNKNOWN`. Numbers are in `unit`. */
  value: string | number | boolean;
  /** The defined type in upper case, such as `IFCLENGTHMEASURE`. */
  typeName: string;
  unit: Unit | null;
}

export type PropertyKind =
  'single' | 'quantity' | 'enumerated' | 'list' | 'bounded' | 'table' | 'reference';

export interface Property {
  /** `Outer.Inner` for a member of a complex property or quantity. */
  name: string;
  kind: PropertyKind;
  isComplexMember: boolean;
  /**
   * Null stands for an unset value. A bounded property has its lower bound, upper bound and set
   * point; a table has each defining value followed by its defined value.
   */
  values: (PropertyValue | null)[];
}

export interface PropertySet {
  name: string;
  kind: 'property' | 'quantity';
  /** No name occurs twice in `ownProperties` and `typeProperties` together. */
  ownProperties: Property[];
  typeProperties: Property[];
}
