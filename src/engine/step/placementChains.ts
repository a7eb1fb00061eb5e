import { MAX_NESTING_DEPTH } from '../limits';
import { AttributeReferences } from './attributeReferences';
import { addFileProblem } from './fileProblems';
import type { IfcModel } from './ifcModel';
import { createUnreadableModelError, UNREADABLE_CAUSES } from './unreadableModel';

const IN_CURRENT_CHAIN = -1;

function checkDepth(depth: number): void {
  if (depth >= MAX_NESTING_DEPTH) {
    throw createUnreadableModelError(UNREADABLE_CAUSES.tooDeep('placements'));
  }
}

/** Reports each cycle of placements once, and refuses a chain deeper than `MAX_NESTING_DEPTH`. */
export function checkPlacementChains(model: IfcModel): void {
  const parents = new AttributeReferences(model, 'PlacementRelTo');
  const getParentId = (id: number): number | null => {
    const row = model.findRowInMemory(id);
    return row >= 0 && parents.readRow(row) > 0 ? parents.ids[0] : null;
  };
  const depthsById = new Map<number, number>();

  function getDepth(id: number | null, descendantCount: number): number {
    if (id === null) return 0;
    const knownDepth = depthsById.get(id);
    if (knownDepth === IN_CURRENT_CHAIN) addFileProblem(model.problems, 'cycles', `#${id}`);
    if (knownDepth !== undefined) return knownDepth;
    checkDepth(descendantCount);
    depthsById.set(id, IN_CURRENT_CHAIN);
    const depth = getDepth(getParentId(id), descendantCount + 1) + 1;
    checkDepth(depth);
    depthsById.set(id, depth);
    return depth;
  }

  // Most placements are no parent of another, so they cannot be part of a cycle.
  model.listRows('IfcObjectPlacement').forEach((row) => {
    if (parents.readRow(row) > 0) getDepth(parents.ids[0], 0);
  });
}
