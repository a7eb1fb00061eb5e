import { describe, expect, it } from 'vitest';
import { createModel, requireRecord } from '../../testing/stepFixtures';
import { createProject } from '../testing/recordLines';
import { readUnitFactors } from './projectUnits';
import { convertToSi, readUnit } from './readUnit';

function readFirstUnit(records: string[], schema?: string) {
  return readUnit(requireRecord(createModel(records, schema), 1));
}

function defineConversion(unitType: string, name: string, factor: string, siName: string) {
  return [
    `#1=IFCCONVERSIONBASEDUNIT($,.${unitType}.,'${name}',#2);`,
    `#2=IFCMEASUREWITHUNIT(${factor},#3);`,
    `#3=IFCSIUNIT(*,.${unitType}.,${siName});`,
  ];
}

describe('an SI unit', () => {
  it.each([
    ['.LENGTHUNIT.,.MILLI.,.METRE.', 'mm', 1e-3],
    ['.AREAUNIT.,.MILLI.,.SQUARE_METRE.', 'mm²', 1e-6],
    ['.VOLUMEUNIT.,.CENTI.,.CUBIC_METRE.', 'cm³', 1e-6],
    ['.MASSUNIT.,.KILO.,.GRAM.', 'kg', 1],
    ['.PRESSUREUNIT.,.MEGA.,.PASCAL.', 'MPa', 1e6],
  ])('written %s is %s', (attributes, label, factor) => {
    expect(readFirstUnit([`#1=IFCSIUNIT(*,${attributes});`])).toMatchObject({ label, factor });
  });

  it('converts degrees Celsius to kelvin', () => {
    const unit = readFirstUnit([
      '#1=IFCSIUNIT(*,.THERMODYNAMICTEMPERATUREUNIT.,$,.DEGREE_CELSIUS.);',
    ]);
    expect(convertToSi(20, unit)).toBeCloseTo(293.15);
  });
});

describe('a conversion-based unit', () => {
  it('takes its symbol from its factor, whatever its name', () => {
    const records = defineConversion(
      'AREAUNIT',
      'PIE CUADRADO',
      'IFCAREAMEASURE(0.0929)',
      '$,.SQUARE_METRE.',
    );
    expect(readFirstUnit(records)).toMatchObject({ label: 'ft²', factor: 0.0929, measure: 'area' });
  });

  it('keeps its name when its factor is unusual', () => {
    const records = defineConversion(
      'AREAUNIT',
      'Tsubo',
      'IFCAREAMEASURE(3.306)',
      '$,.SQUARE_METRE.',
    );
    expect(readFirstUnit(records)?.label).toBe('Tsubo');
  });

  it('counts the prefix of the unit that defines it', () => {
    const records = defineConversion('LENGTHUNIT', 'INCH', 'IFCREAL(25.4)', '.MILLI.,.METRE.');
    expect(readFirstUnit(records)).toMatchObject({ label: 'in', factor: 0.0254 });
  });

  it('counts a factor written as a bare number', () => {
    const records = defineConversion('LENGTHUNIT', 'FOOT', '0.3048', '$,.METRE.');
    expect(readFirstUnit(records)).toMatchObject({ label: 'ft', factor: 0.3048 });
  });

  it('converts degrees Fahrenheit to kelvin', () => {
    const records = defineConversion(
      'THERMODYNAMICTEMPERATUREUNIT',
      'F',
      '0.5555556',
      '$,.KELVIN.',
    );
    expect(convertToSi(32, readFirstUnit(records))).toBeCloseTo(273.15);
  });

  it('is not converted when it is defined by itself', () => {
    const unit = readFirstUnit([
      "#1=IFCCONVERSIONBASEDUNIT($,.LENGTHUNIT.,'Loop',#2);",
      '#2=IFCMEASUREWITHUNIT(IFCREAL(2.),#1);',
    ]);
    expect(unit).toMatchObject({ label: 'Loop', factor: 1, measure: null });
  });
});

describe('a derived unit', () => {
  const elements = [
    '#2=IFCDERIVEDUNITELEMENT(#12,1);',
    '#3=IFCDERIVEDUNITELEMENT(#13,-3);',
    '#4=IFCDERIVEDUNITELEMENT(#14,-3);',
    '#5=IFCDERIVEDUNITELEMENT(#15,-1);',
    '#12=IFCSIUNIT(*,.MASSUNIT.,.KILO.,.GRAM.);',
    '#13=IFCSIUNIT(*,.LENGTHUNIT.,.DECI.,.METRE.);',
    '#14=IFCSIUNIT(*,.TIMEUNIT.,$,.SECOND.);',
    '#15=IFCSIUNIT(*,.THERMODYNAMICTEMPERATUREUNIT.,$,.KELVIN.);',
  ];

  it('is the product of its elements', () => {
    const unit = readFirstUnit(['#1=IFCDERIVEDUNIT((#2,#3),.MASSDENSITYUNIT.,$);', ...elements]);
    expect(unit).toMatchObject({ label: 'kg/dm³', factor: expect.closeTo(1000) });
  });

  it('shows a U-value in its usual symbol, not in base units', () => {
    const unit = readFirstUnit([
      '#1=IFCDERIVEDUNIT((#2,#4,#5),.THERMALTRANSMITTANCEUNIT.,$);',
      ...elements,
    ]);
    expect(unit?.label).toBe('W/(m²·K)');
  });
});

it.each([
  ['IFC2X3', '.EUR.'],
  ['IFC4', "'EUR'"],
])('an %s currency is labelled by its code', (schema, currency) => {
  expect(readFirstUnit([`#1=IFCMONETARYUNIT(${currency});`], schema)?.label).toBe('EUR');
});

it('a project in millimetres that declares no angle unit is in radians', () => {
  expect(readUnitFactors(createModel(createProject()))).toEqual({
    lengthFactor: 0.001,
    angleFactor: 1,
  });
});
