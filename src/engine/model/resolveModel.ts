import type { IfcModel } from '../step/ifcModel';
import { findDuplicateGuidIds, findEmptySetIds, findMaterialCoverage } from './auditFacts';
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
  sortRanks: Int32Array;
  /** In the order of `nodes`. */
  materialAssignments: MaterialAssignment[];
  nodesWithMaterial: Set<EntityNode>;
  typeIds: Map<number, number>;
  setResolver: PropertySetResolver;
  duplicateGuidIds: Set<number>;
  emptySetIds: Set<number>;
  cycleIds: number[];
}

export function resolveModel(model: IfcModel): ResolvedModel {
  const structure = readStructure(model);
  const typeIds = mapFirstTarget(model, RELATIONSHIPS.type);
  const setResolver = new PropertySetResolver(model);
  const duplicateGuidIds = findDuplicateGuidIds(model);
  const emptySetIds = findEmptySetIds(model, setResolver);
  const nodes = buildEntityTree(model, structure, [...duplicateGuidIds, ...emptySetIds]);
  const resolveMaterials = createMaterialResolver(model);
  const materialAssignments = nodes.map(({ record }) =>
    resolveMaterials(record.id, typeIds.get(record.id) ?? null),
  );
  const assignedNodes = nodes.filter((_, index) => materialAssignments[index].materials.length > 0);
  return {
    model,
    nodes,
    sortRanks: rankNaturally(nodes.map(({ name }) => name)),
    materialAssignments,
    nodesWithMaterial: findMaterialCoverage(nodes, assignedNodes),
    typeIds,
    setResolver,
    duplicateGuidIds,
    emptySetIds,
    cycleIds: structure.cycleIds,
  };
}
