import { createColumnReader } from '../step/fields/columnReader';
import type { IfcModel } from '../step/ifcModel';
import { findCoveredWholes } from './auditFacts';
import { findDuplicateGuidIds } from './duplicateGuids';
import { createMaterialResolver, type MaterialAssignment } from './materials';
import { PropertySetResolver } from './properties/propertySetResolver';
import { mapFirstTarget, RELATIONSHIPS } from './relationships';
import { buildEntityTree, type EntityNode } from './structure/entityTree';
import { rankNaturally } from './structure/naturalOrder';
import { readStructure } from './structure/readStructure';

/** The facts that need the whole model, so they are known before the first row is written. */
export interface ResolvedModel {
  model: IfcModel;
  nodes: EntityNode[];
  /** In the order of `nodes`. */
  rows: Int32Array;
  /** In the order of `nodes`. */
  names: (string | null)[];
  /** In the order of `nodes`. */
  sortRanks: Int32Array;
  /** In the order of `nodes`. */
  materialAssignments: MaterialAssignment[];
  /** The wholes that have a material through their parts. */
  coveredWholes: Set<EntityNode>;
  typeIds: Map<number, number>;
  setResolver: PropertySetResolver;
  duplicateGuidIds: Set<number>;
  emptySetIds: Set<number>;
  cycleIds: number[];
}

export function resolveModel(model: IfcModel): ResolvedModel {
  // First, so that its large table is freed before the heap grows.
  const duplicateGuidIds = findDuplicateGuidIds(model);
  const structure = readStructure(model);
  const typeIds = mapFirstTarget(model, RELATIONSHIPS.type);
  const setResolver = new PropertySetResolver(model);
  const { emptySetIds } = setResolver;
  const nodes = buildEntityTree(model, structure, [...duplicateGuidIds, ...emptySetIds]);
  const rows = new Int32Array(nodes.map(({ row }) => row));
  const names = createColumnReader(model, 'IfcProduct', 'Name', 'text')(rows);
  const resolveMaterials = createMaterialResolver(model);
  const materialAssignments = nodes.map(({ id }) => resolveMaterials(id, typeIds.get(id) ?? null));
  return {
    model,
    nodes,
    rows,
    names,
    sortRanks: rankNaturally(names),
    materialAssignments,
    coveredWholes: findCoveredWholes(
      nodes,
      (index) => materialAssignments[index].materials.length > 0,
    ),
    typeIds,
    setResolver,
    duplicateGuidIds,
    emptySetIds,
    cycleIds: structure.cycleIds,
  };
}
