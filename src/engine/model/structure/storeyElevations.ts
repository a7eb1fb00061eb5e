import type { IfcModel } from '../../step/ifcModel';
import type { IfcRecord } from '../../step/ifcRecord';

/** Reads a record that may have been left out of memory. */
type FetchRecord = (id: number) => Promise<IfcRecord | null>;

/** Sums the heights along a chain of local placements, which for a storey are all upright. */
async function readPlacementHeight(storey: IfcRecord, fetchRecord: FetchRecord): Promise<number> {
  async function fetchAttribute(owner: IfcRecord | null, name: string): Promise<IfcRecord | null> {
    const id = owner?.getReferenceId(name) ?? null;
    return id === null ? null : fetchRecord(id);
  }

  const visitedIds = new Set<number>();
  let height = 0;
  let placement = storey.getRecord('ObjectPlacement');
  while (placement && !visitedIds.has(placement.id)) {
    visitedIds.add(placement.id);
    const axes = await fetchAttribute(placement, 'RelativePlacement');
    const location = await fetchAttribute(axes, 'Location');
    height += location?.getNumbers('Coordinates')[2] || 0;
    placement = placement.getRecord('PlacementRelTo');
  }
  return height;
}

/** Elevation is optional, and deprecated in IFC4X3, so the height of the placement stands in. */
export async function readStoreyElevations(
  model: IfcModel,
  fetchRecord: FetchRecord,
): Promise<Map<number, number>> {
  const elevationsByStorey = new Map<number, number>();
  for (const storey of model.listRecords('IfcBuildingStorey')) {
    const elevation = storey.getNumber('Elevation');
    if (elevation === null && !storey.getRecord('ObjectPlacement')) continue;
    elevationsByStorey.set(
      storey.id,
      elevation ?? (await readPlacementHeight(storey, fetchRecord)),
    );
  }
  return elevationsByStorey;
}
