/** IfcSIPrefix: the symbol and the power of ten. */
export const SI_PREFIXES: Record<string, [symbol: string, exponent: number] | undefined> = {
  EXA: ['E', 18],
  PETA: ['P', 15],
  TERA: ['T', 12],
  GIGA: ['G', 9],
  MEGA: ['M', 6],
  KILO: ['k', 3],
  HECTO: ['h', 2],
  DECA: ['da', 1],
  DECI: ['d', -1],
  CENTI: ['c', -2],
  MILLI: ['m', -3],
  MICRO: ['µ', -6],
  NANO: ['n', -9],
  PICO: ['p', -12],
  FEMTO: ['f', -15],
  ATTO: ['a', -18],
};

/** IfcSIUnitName. */
export const SI_SYMBOLS: Record<string, string | undefined> = {
  AMPERE: 'A',
  BECQUEREL: 'Bq',
  CANDELA: 'cd',
  COULOMB: 'C',
  CUBIC_METRE: 'm³',
  DEGREE_CELSIUS: '°C',
  FARAD: 'F',
  GRAM: 'g',
  GRAY: 'Gy',
  HENRY: 'H',
  HERTZ: 'Hz',
  JOULE: 'J',
  KELVIN: 'K',
  LUMEN: 'lm',
  LUX: 'lx',
  METRE: 'm',
  MOLE: 'mol',
  NEWTON: 'N',
  OHM: 'Ω',
  PASCAL: 'Pa',
  RADIAN: 'rad',
  SECOND: 's',
  SIEMENS: 'S',
  SIEVERT: 'Sv',
  SQUARE_METRE: 'm²',
  STERADIAN: 'sr',
  TESLA: 'T',
  VOLT: 'V',
  WATT: 'W',
  WEBER: 'Wb',
};

type SymbolFactors = Record<string, number>;

const LENGTH_FACTORS: SymbolFactors = {
  mm: 0.001,
  cm: 0.01,
  dm: 0.1,
  m: 1,
  km: 1000,
  in: 0.0254,
  ft: 0.3048,
  yd: 0.9144,
  mi: 1609.344,
};

function raiseLengthFactors(exponent: number, superscript: string): SymbolFactors {
  return Object.fromEntries(
    Object.entries(LENGTH_FACTORS).map(([symbol, factor]) => [
      symbol + superscript,
      factor ** exponent,
    ]),
  );
}

/** The usual symbols of each unit type, with their size in SI units. */
const FACTORS_BY_UNIT_TYPE: Record<string, SymbolFactors | undefined> = {
  LENGTHUNIT: LENGTH_FACTORS,
  AREAUNIT: { ...raiseLengthFactors(2, '²'), ha: 10_000, ac: 4046.8564224 },
  VOLUMEUNIT: { L: 0.001, ...raiseLengthFactors(3, '³') },
  PLANEANGLEUNIT: { rad: 1, '°': Math.PI / 180, gon: Math.PI / 200 },
  MASSUNIT: { g: 0.001, kg: 1, t: 1000, lb: 0.45359237, oz: 0.028349523125 },
  TIMEUNIT: { s: 1, min: 60, h: 3600, d: 86_400 },
  FORCEUNIT: { N: 1, kN: 1000, lbf: 4.4482216153, kip: 4448.2216153 },
  PRESSUREUNIT: { Pa: 1, bar: 100_000, psi: 6894.7572932, ksi: 6_894_757.2932 },
  THERMODYNAMICTEMPERATUREUNIT: { '°F': 5 / 9 },
  THERMALTRANSMITTANCEUNIT: { 'W/(m²·K)': 1 },
  THERMALRESISTANCEUNIT: { 'm²·K/W': 1 },
  THERMALCONDUCTANCEUNIT: { 'W/(m·K)': 1 },
  SPECIFICHEATCAPACITYUNIT: { 'J/(kg·K)': 1 },
  HEATFLUXDENSITYUNIT: { 'W/m²': 1 },
  VOLUMETRICFLOWRATEUNIT: { 'm³/s': 1, 'L/s': 0.001, 'm³/h': 1 / 3600 },
  LINEARFORCEUNIT: { 'N/m': 1, 'kN/m': 1000 },
  PLANARFORCEUNIT: { 'N/m²': 1, 'kN/m²': 1000 },
};

/** Exporters round conversion factors to as few as three digits: 0.0283 for a cubic foot. */
const FACTOR_TOLERANCE = 1e-3;

export function findSymbolByFactor(unitType: string, factor: number): string | null {
  const match = Object.entries(FACTORS_BY_UNIT_TYPE[unitType] ?? {}).find(
    ([, symbolFactor]) => Math.abs(factor / symbolFactor - 1) < FACTOR_TOLERANCE,
  );
  return match?.[0] ?? null;
}
