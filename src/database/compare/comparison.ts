import type { EntityProperty } from '../element-detail/elementDetail';

export const CHANGE_KINDS = ['added', 'removed', 'modified', 'reshaped', 'notComparable'] as const;

export type ChangeKind = (typeof CHANGE_KINDS)[number];

/** A is the base, and B the revision. */
export const SIDES = ['A', 'B'] as const;

export type Side = (typeof SIDES)[number];

export type ModelPair = Record<Side, string>;

/** An entity of one of the two models. */
export interface SideEntity {
  side: Side;
  id: number;
}

export interface Comparison {
  id: string;
  modelIds: ModelPair;
  modelNames: Record<Side, string>;
  isCutShort: Record<Side, boolean>;
  /** ISO 8601, in UTC. */
  createdAt: string;
  counts: Record<ChangeKind, number>;
  sharedGuidCount: number;
  /** False until the shapes have been compared. */
  hasShapes: boolean;
  /** Elements of both models whose shape could not be built in at least one. */
  unbuiltShapeCount: number;
}

export type FieldValue = Pick<EntityProperty, 'value' | 'siValue' | 'unit' | 'measure'>;

export type BuiltInField =
  'name' | 'type' | 'storey' | `${'center' | 'size'}${'X' | 'Y' | 'Z'}` | 'volume' | 'area';

export interface FieldChange {
  /** Null when `name` is a `BuiltInField` and not a property. */
  setName: string | null;
  name: string;
  oldValue: FieldValue;
  newValue: FieldValue;
}

export interface ElementChange {
  kind: ChangeKind;
  entityIds: Record<Side, number | null>;
  /** The model that `id` and the attributes below come from: B, unless only A has the element. */
  side: Side;
  id: number;
  guid: string | null;
  className: string;
  name: string | null;
  longName: string | null;
  storeyName: string | null;
  /** Empty unless the element is modified or reshaped. */
  fields: FieldChange[];
}

const MIN_SHARED_GUID_FRACTION = 1 / 5;

/** The distinct comparable GUIDs of both models together. */
export function countGuids({ sharedGuidCount, counts }: Comparison): number {
  return sharedGuidCount + counts.added + counts.removed;
}

export function mayHaveRenewedGuids(comparison: Comparison): boolean {
  const guidCount = countGuids(comparison);
  return guidCount > 0 && comparison.sharedGuidCount / guidCount < MIN_SHARED_GUID_FRACTION;
}

export function getOtherSide(side: Side): Side {
  return side === 'A' ? 'B' : 'A';
}

export function listKindsWithChanges({ counts }: Comparison): ChangeKind[] {
  return CHANGE_KINDS.filter((kind) => counts[kind] > 0);
}

/** Null for moved or reshaped elements, until the shapes have been compared. */
export function getChangeCount({ counts, hasShapes }: Comparison, kind: ChangeKind): number | null {
  return kind === 'reshaped' && !hasShapes ? null : counts[kind];
}
