import type { ElementQuantities, QuantityBasis } from '../quantities';
import { findWholeOfSameClass, type EntityNode } from '../structure/entityTree';
import type { Row } from './rowBuffer';

type QuantitiesByNode = Map<EntityNode, ElementQuantities>;

function isInWhole(
  node: EntityNode,
  measure: keyof ElementQuantities,
  quantitiesByNode: QuantitiesByNode,
): boolean {
  let whole = findWholeOfSameClass(node);
  while (whole && !quantitiesByNode.get(whole)?.[measure]) whole = findWholeOfSameClass(whole);
  return whole !== null;
}

/** Creates a row of the `element_quantities` table. */
export function createQuantityRow(
  node: EntityNode,
  basis: QuantityBasis,
  quantitiesByNode: QuantitiesByNode,
): Row {
  const quantities = quantitiesByNode.get(node);
  const area = quantities?.area?.[basis];
  const volume = quantities?.volume?.[basis];
  return [
    node.id,
    basis,
    area?.value ?? null,
    area?.unit ?? null,
    area?.name ?? null,
    area && isInWhole(node, 'area', quantitiesByNode) ? 1 : 0,
    volume?.value ?? null,
    volume?.unit ?? null,
    volume?.name ?? null,
    volume && isInWhole(node, 'volume', quantitiesByNode) ? 1 : 0,
  ];
}
