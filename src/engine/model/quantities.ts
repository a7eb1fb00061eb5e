import type { Property } from './properties/property';

export const QUANTITY_BASES = ['net', 'gross'] as const;

export type QuantityBasis = (typeof QUANTITY_BASES)[number];

export interface Quantity {
  name: string;
  value: number;
  unit: string | null;
  /** Of two quantities, an element gives the one with the lower rank. */
  rank: number;
}

/** The quantity of one measure that is given on each basis. */
export type QuantityChoice = Record<QuantityBasis, Quantity>;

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

function rankQuantity(
  { name, values }: Property,
  nameOrders: Record<QuantityBasis, string[]>,
): QuantityChoice | null {
  const value = values[0]?.value;
  if (typeof value !== 'number') return null;
  const createQuantity = (names: string[]): Quantity => {
    const index = names.indexOf(name.trim().toLowerCase());
    const unit = values[0]?.unit?.label ?? null;
    return { name, value, unit, rank: index < 0 ? names.length : index };
  };
  return { net: createQuantity(nameOrders.net), gross: createQuantity(nameOrders.gross) };
}

/** What one property offers as an element's area or volume. */
export function readQuantities(property: Property): ElementQuantities {
  if (property.kind !== 'quantity') return NO_QUANTITIES;
  const typeName = property.values[0]?.typeName;
  if (typeName === 'IFCVOLUMEMEASURE') {
    return { area: null, volume: rankQuantity(property, VOLUME_NAMES) };
  }
  if (typeName === 'IFCAREAMEASURE' && !SECTION_OR_FOOTPRINT.test(property.name)) {
    return { area: rankQuantity(property, AREA_NAMES), volume: null };
  }
  return NO_QUANTITIES;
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
  return {
    area: choosePreferred(earlier.area, later.area),
    volume: choosePreferred(earlier.volume, later.volume),
  };
}
