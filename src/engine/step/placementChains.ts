import { MAX_NESTING_DEPTH } from '../limits';
import { FieldReader } from './fields/fieldReader';
import { addFileProblem } from './fileProblems';
import type { IfcModel } from './ifcModel';
import { createUnreadableModelError, UNREADABLE_CAUSES } from './unreadableModel';

const IN_CURRENT_CHAIN = -1;
const PLACEMENT_FIELDS = { parentId: ['referenceId', 'PlacementRelTo'] } as const;

function collectParentIds(model: IfcModel): Set<number | null> {
  const parentIds = new Set<number | null>();
  new FieldReader(model, PLACEMENT_FIELDS).forEachRow(
    model.listRows('IfcObjectPlacement'),
    ({ parentId }) => parentIds.add(parentId),
  );
  return parentIds;
}

/** Reports each cycle of placements once, and refuses a chain deeper than `MAX_NESTING_DEPTH`. */
export function checkPlacementChains(model: IfcModel): void {
  const getParentId = (id: number): number | null =>
    model.getRecord(id)?.getReferenceId('PlacementRelTo') ?? null;
  const depthsById = new Map<number | null, number>([[null, 0]]);
  // Most placements are no parent of another, so they cannot be part of a cycle.
  for (const parentId of collectParentIds(model)) {
    const chainIds: number[] = [];
    let id = parentId;
    for (; id !== null && !depthsById.has(id); id = getParentId(id)) {
      depthsById.set(id, IN_CURRENT_CHAIN);
      chainIds.push(id);
    }
    let depth = depthsById.get(id) ?? 0;
    if (depth === IN_CURRENT_CHAIN) addFileProblem(model.problems, 'cycles', `#${id}`);
    for (const chainId of chainIds.reverse()) depthsById.set(chainId, ++depth);
    if (depth >= MAX_NESTING_DEPTH) {
      throw createUnreadableModelError(UNREADABLE_CAUSES.tooDeep('placements'));
    }
  }
}
