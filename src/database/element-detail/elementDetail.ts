import type { SqlValue } from '../sqlDatabase';
import type { EntityRow } from '../entity-set/entitySetDao';

/** SQLite's form of a boolean. */
type Flag = 0 | 1;

export interface EntityAttributes {
  id: number;
  className: string;
  guid: string | null;
  name: string | null;
  longName: string | null;
  tag: string | null;
  description: string | null;
  predefinedType: string | null;
  typeId: number | null;
  typeName: string | null;
  elevation: number | null;
  parentId: number | null;
  storeyId: number | null;
  childCount: number;
  isElement: Flag;
  isSpatial: Flag;
  isUnassigned: Flag;
  hasDuplicateGuid: Flag;
}

export interface EntityProperty {
  setName: string;
  setKind: 'property' | 'quantity';
  name: string;
  value: SqlValue | boolean;
  siValue: SqlValue;
  unit: string | null;
  measure: 'length' | 'area' | 'volume' | null;
  isFromType: Flag;
}

export interface EntityMaterial {
  name: string;
  /** Of a layer, in the model's length unit. */
  thickness: number | null;
  isFromType: Flag;
}

export interface EntityClassification {
  system: string | null;
  code: string | null;
  name: string | null;
  isFromType: Flag;
}

export interface ElementDetail extends EntityAttributes {
  parent: EntityRow | null;
  storey: EntityRow | null;
  /** Property sets before quantity sets, each kind by set name. */
  properties: EntityProperty[];
  materials: EntityMaterial[];
  classifications: EntityClassification[];
}
