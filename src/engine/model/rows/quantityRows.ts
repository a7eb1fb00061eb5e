import { QUANTITY_BASES, type ElementQuantities, type QuantityBasis } from '../quantities';
import { findWholeOfSameClass, type EntityNode } from '../structure/entityTree';
import type { Row } from './rowBuffer';

type Measure = keyof ElementQuantities;

/** The `element_quantities` rows of one element. */
export function createQuantityRows(
  node: EntityNode,
  quantitiesByNode: Map<EntityNode, ElementQuantities>,
): Row[] {
  function isInWhole(measure: Measure): boolean {
    let whole = findWholeOfSameClass(node);
    while (whole && !quantitiesByNode.get(whole)?.[measure]) whole = findWholeOfSameClass(whole);
    return whole !== null;
  }

  function createCells(measure: Measure, basis: QuantityBasis): Row {
    const quantity = quantitiesByNode.get(node)?.[measure]?.[basis];
    if (!quantity) return [null, null, null, 0];
    return [quantity.value, quantity.unit, quantity.name, Number(isInWhole(measure))];
  }

  return QUANTITY_BASES.map((basis) => [
    node.record.id,
    basis,
    ...createCells('area', basis),
    ...createCells('volume', basis),
  ]);
}
