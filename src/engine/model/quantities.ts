import { memoizeByKey } from '../memoize';
import type { Property } from './properties/property';

export type QuantityBasis = 'net' | 'gross';

type NameRanks = Record<QuantityBasis, number>;

interface Quantity {
  name: string;
  value: number;
  unit: string | null;
  /** Of two quantities, an element gives the one with the lower rank. */
  rank: number;
}

/** The quantity of one measure that is given on each basis. */
type QuantityChoice = Record<QuantityBasis, Quantity>;

export interface ElementQuantities {
  area: QuantityChoice | null;
  volume: QuantityChoice | null;
}

export const NO_QUANTITIES: ElementQuantities = { area: null, volume: null };

/** Lower-case names in order of preference. The gross basis puts the gross names first. */
function createNameOrders(names: string[]): Record<QuantityBasis, string[]> {
  const net = names.map((name) => name.toLowerCase());
  return { net, gross: [...new Set([...net.filter((name) => name.startsWith('gross')), ...net])] };
}

const AREA_NAMES = createNameOrders([
  'NetSideArea',
  'GrossSideArea',
  'NetFloorArea',
  'GrossFloorArea',
  'NetArea',
  'GrossArea',
  'Area',
  'NetSurfaceArea',
  'OuterSurfaceArea',
  'GrossSurfaceArea',
]);
const VOLUME_NAMES = createNameOrders(['NetVolume', 'GrossVolume', 'Volume']);
const SECTION_OR_FOOTPRINT = /cross.?section|foot.?print/i;

function rankName(name: string, nameOrders: Record<QuantityBasis, string[]>): NameRanks {
  const findRank = (names: string[]): number => {
    const index = names.indexOf(name.trim().toLowerCase());
    return index < 0 ? names.length : index;
  };
  return { net: findRank(nameOrders.net), gross: findRank(nameOrders.gross) };
}

function createChoice({ name, values }: Property, ranks: NameRanks | null): QuantityChoice | null {
  const value = values[0]?.value;
  if (!ranks || typeof value !== 'number') return null;
  const unit = values[0]?.unit?.label || null;
  return {
    net: { name, value, unit, rank: ranks.net },
    gross: { name, value, unit, rank: ranks.gross },
  };
}

/** Creates a function that chooses one area and one volume among the properties of a set. */
export function createQuantityReader(): (properties: Property[]) => ElementQuantities {
  const rankVolumeName = memoizeByKey((name: string) => rankName(name, VOLUME_NAMES));
  const rankAreaName = memoizeByKey((name: string) =>
    SECTION_OR_FOOTPRINT.test(name) ? null : rankName(name, AREA_NAMES),
  );
  return (properties) => {
    let area: QuantityChoice | null = null;
    let volume: QuantityChoice | null = null;
    for (let index = 0; index < properties.length; index++) {
      const property = properties[index];
      if (property.kind !== 'quantity') continue;
      const typeName = property.values[0]?.typeName;
      if (typeName === 'IFCAREAMEASURE') {
        area = choosePreferred(area, createChoice(property, rankAreaName(property.name)));
      } else if (typeName === 'IFCVOLUMEMEASURE') {
        volume = choosePreferred(volume, createChoice(property, rankVolumeName(property.name)));
      }
    }
    return area || volume ? { area, volume } : NO_QUANTITIES;
  };
}

function choosePreferred(
  earlier: QuantityChoice | null,
  later: QuantityChoice | null,
): QuantityChoice | null {
  if (!earlier || !later) return earlier ?? later;
  return {
    net: later.net.rank < earlier.net.rank ? later.net : earlier.net,
    gross: later.gross.rank < earlier.gross.rank ? later.gross : earlier.gross,
  };
}

/** Keeps one area and one volume on each basis: the preferred name, or else the earlier one. */
export function chooseQuantities(
  earlier: ElementQuantities,
  later: ElementQuantities,
): ElementQuantities {
  if (later === NO_QUANTITIES) return earlier;
  if (earlier === NO_QUANTITIES) return later;
  return {
    area: choosePreferred(earlier.area, later.area),
    volume: choosePreferred(earlier.volume, later.volume),
  };
}
