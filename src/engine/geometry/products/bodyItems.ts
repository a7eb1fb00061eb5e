import type { IfcRecord } from '../../step/ifcRecord';

const NOT_DRAWN = Infinity;

/** The ids of the items to draw for `product`, each once: those of its best-ranked representations. */
export function listBodyItemIds(product: IfcRecord): number[] {
  let bestRank = NOT_DRAWN;
  let itemIds: number[] = [];
  const representations = product.getRecord('Representation')?.getRecords('Representations') ?? [];
  for (let index = 0; index < representations.length; index++) {
    const representation = representations[index];
    const rank = rankRepresentation(representation);
    if (rank === NOT_DRAWN || rank > bestRank) continue;
    const ids = representation.getReferenceIds('Items');
    itemIds = rank < bestRank ? ids : itemIds.concat(ids);
    bestRank = rank;
  }
  return itemIds.length > 1 ? [...new Set(itemIds)] : itemIds;
}

/** Lower is better. */
function rankRepresentation(representation: IfcRecord): number {
  switch (representation.getString('RepresentationIdentifier')?.toLowerCase() ?? '') {
    case 'body':
      return 0;
    case 'body-fallback':
      return 1;
    case 'facetation':
      return 2;
    case '':
      return representation.getString('RepresentationType') === 'BoundingBox' ? 4 : 3;
    default:
      return NOT_DRAWN;
  }
}
