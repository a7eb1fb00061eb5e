import { NO_QUANTITIES, type ElementQuantities, type QuantityBasis } from '../quantities';
import { findWholeOfSameClass, type EntityNode } from '../structure/entityTree';
import type { ModelRows } from './modelTables';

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

/** Writes an element's two rows of the `element_quantities` table. */
export function writeQuantityRows(
  node: EntityNode,
  quantitiesByNode: QuantitiesByNode,
  rows: ModelRows,
): void {
  const quantities = quantitiesByNode.get(node) ?? NO_QUANTITIES;
  const isAreaInWhole = quantities.area && isInWhole(node, 'area', quantitiesByNode);
  const isVolumeInWhole = quantities.volume && isInWhole(node, 'volume', quantitiesByNode);
  const writeRow = (basis: QuantityBasis): void => {
    const area = quantities.area?.[basis];
    const volume = quantities.volume?.[basis];
    rows.element_quantities.push([
      node.id,
      basis,
      area?.value ?? null,
      area?.unit ?? null,
      area?.name ?? null,
      isAreaInWhole ? 1 : 0,
      volume?.value ?? null,
      volume?.unit ?? null,
      volume?.name ?? null,
      isVolumeInWhole ? 1 : 0,
    ]);
  };
  writeRow('gross');
  writeRow('net');
}
