import type { IfcModel } from '../../step/ifcModel';
import { mapFirstTarget, RELATIONSHIPS } from '../relationships';
import { breakCycles } from './breakCycles';

/** Neither map has a cycle. */
export interface Structure {
  parentIds: Map<number, number>;
  /** The whole that aggregates or nests each part, even where its parent is a spatial container. */
  wholeIds: Map<number, number>;
  /** One member of each cycle that the file has. */
  cycleIds: number[];
}

export function readStructure(model: IfcModel): Structure {
  const { containment, aggregation, nesting, filling, voiding, adherence } = RELATIONSHIPS;
  const wholeIds = mapFirstTarget(model, aggregation, nesting);
  const assemblyCycleIds = breakCycles(wholeIds);
  const parentIds = mapFirstTarget(model, containment);
  for (const fallbackIds of [wholeIds, mapFirstTarget(model, filling, voiding, adherence)]) {
    fallbackIds.forEach((parentId, id) => {
      if (!parentIds.has(id)) parentIds.set(id, parentId);
    });
  }
  return { parentIds, wholeIds, cycleIds: [...assemblyCycleIds, ...breakCycles(parentIds)] };
}
