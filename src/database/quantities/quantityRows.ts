export type QuantityBasis = 'net' | 'gross';

export interface UnitPair {
  areaUnit: string | null;
  volumeUnit: string | null;
}

/** The elements of one class that have the same quantity names and units. */
export interface QuantityGroup extends UnitPair {
  type: string;
  count: number;
  /** Null when no element of the group adds to the total. */
  area: number | null;
  areaName: string | null;
  volume: number | null;
  volumeName: string | null;
  /** In m³, from closed shapes. */
  measuredVolume: number | null;
  measuredCount: number;
}

export interface QuantityRow extends Omit<QuantityGroup, 'areaName' | 'volumeName'> {
  /** The number of elements with neither an area nor a volume. */
  noData: number;
  areaNames: string[];
  volumeNames: string[];
  /** The units of the row's groups, by which its elements are found again. */
  unitPairs: UnitPair[];
}

function countUnits({ areaUnit, volumeUnit }: UnitPair): number {
  return Number(areaUnit !== null) + Number(volumeUnit !== null);
}

function areUnitsCompatible(first: string | null, second: string | null): boolean {
  return first === null || second === null || first === second;
}

function canJoinRow(row: QuantityRow, group: QuantityGroup): boolean {
  return (
    row.type === group.type &&
    areUnitsCompatible(row.areaUnit, group.areaUnit) &&
    areUnitsCompatible(row.volumeUnit, group.volumeUnit)
  );
}

function sumValues(values: (number | null)[]): number | null {
  const numbers = values.filter((value) => value !== null);
  return numbers.length > 0 ? numbers.reduce((total, value) => total + value) : null;
}

function listDistinct(texts: (string | null)[]): string[] {
  return [...new Set(texts.filter((text) => text !== null))];
}

function createRow(groups: QuantityGroup[]): QuantityRow {
  const sumCounts = (getCount: (group: QuantityGroup) => number): number =>
    groups.reduce((total, group) => total + getCount(group), 0);
  return {
    type: groups[0].type,
    count: sumCounts((group) => group.count),
    noData: sumCounts((group) => (countUnits(group) === 0 ? group.count : 0)),
    area: sumValues(groups.map((group) => group.area)),
    areaUnit: listDistinct(groups.map((group) => group.areaUnit))[0] ?? null,
    areaNames: listDistinct(groups.map((group) => (group.area === null ? null : group.areaName))),
    volume: sumValues(groups.map((group) => group.volume)),
    volumeUnit: listDistinct(groups.map((group) => group.volumeUnit))[0] ?? null,
    volumeNames: listDistinct(
      groups.map((group) => (group.volume === null ? null : group.volumeName)),
    ),
    measuredVolume: sumValues(groups.map((group) => group.measuredVolume)),
    measuredCount: sumCounts((group) => group.measuredCount),
    unitPairs: groups.map(({ areaUnit, volumeUnit }) => ({ areaUnit, volumeUnit })),
  };
}

/**
 * Gives one row for each class, and a further row wherever units would mix. Elements that lack a
 * value join the largest row of their class that their other unit fits.
 */
export function mergeQuantityGroups(groups: QuantityGroup[]): QuantityRow[] {
  const orderedGroups = [...groups].sort(
    (first, second) => countUnits(second) - countUnits(first) || second.count - first.count,
  );
  const groupsByRow: QuantityGroup[][] = [];
  for (const group of orderedGroups) {
    const rowGroups = groupsByRow.find((members) => canJoinRow(createRow(members), group));
    if (rowGroups) rowGroups.push(group);
    else groupsByRow.push([group]);
  }
  return groupsByRow.map(createRow).sort((first, second) => first.type.localeCompare(second.type));
}
