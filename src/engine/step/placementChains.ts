import { MAX_NESTING_DEPTH } from '../limits';
import { addFileProblem } from './fileProblems';
import type { IfcModel } from './ifcModel';
import type { IfcRecord } from './ifcRecord';
import { createUnreadableModelError, UNREADABLE_CAUSES } from './unreadableModel';

const IN_CURRENT_CHAIN = -1;

/** Reports each cycle of placements once, and refuses a chain deeper than `MAX_NESTING_DEPTH`. */
export function checkPlacementChains(model: IfcModel): void {
  const depthsById = new Map<number, number>();
  const chainIds: number[] = [];
  for (const firstPlacement of model.listRecords('IfcObjectPlacement')) {
    let placement: IfcRecord | null = firstPlacement;
    while (placement && !depthsById.has(placement.id)) {
      depthsById.set(placement.id, IN_CURRENT_CHAIN);
      chainIds.push(placement.id);
      placement = placement.getRecord('PlacementRelTo');
    }
    let depth = (placement && depthsById.get(placement.id)) ?? 0;
    if (placement && depth === IN_CURRENT_CHAIN) {
      addFileProblem(model.problems, 'cycles', `#${placement.id}`);
      depth = 0;
    }
    for (let id = chainIds.pop(); id !== undefined; id = chainIds.pop())
      depthsById.set(id, ++depth);
    if (depth > MAX_NESTING_DEPTH) {
      throw createUnreadableModelError(UNREADABLE_CAUSES.tooDeep('placements'));
    }
  }
}
