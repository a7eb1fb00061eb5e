import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createMutationArbitrary, PROPERTY_TEST_OPTIONS } from '../../testing/byteArbitraries';
import { createModel } from '../../testing/stepFixtures';
import type { IfcModel } from '../ifcModel';
import { createColumnReader } from './columnReader';
import { FIELD_GETTERS } from './fields';

// prettier-ignore
const VALUES = [
  '$', '*', '', "''", "'Tür 壁'", `'12" door, (8'')'`, String.raw`'\X2\00E9\X0\ C:\\ \S\d'`,
  String.raw`'\X2\D83CDFE0ff21\X0\ \X\E4 \S\"\S\\'`, String.raw`'\X2\FEFF0041\X0\'`, String.raw`'\X2\00E\X0\'`,
  String.raw`'\PE\\S\d'`, String.raw`'\X4\0001F3E0\X0\'`, String.raw`'C:\Users\Xu\'`,
  '0', '-0.', '007', '+1.5', '1.E-05', '-2.50e+3', '.T.', '.U.', '.SHEAR.', '"0FF"',
  '#1', '#01', '()', '(#1, #20)', '(#1,$)', '((#1),(#2))', "IFCLABEL('a''b')", 'IFCREAL(3.)',
  'IFCBOOLEAN(.T.)', 'IFCBOOLEAN(.F.)', 'IFCLOGICAL(.U.)', 'IFCCOMPLEXNUMBER((1.,2.))', ' IFCINTEGER ( 4 ) ',
];
const KINDS = Object.keys(FIELD_GETTERS) as (keyof typeof FIELD_GETTERS)[];

function expectSameAsGetters(model: IfcModel, kind: (typeof KINDS)[number]): void {
  for (const attributeName of ['Name', 'ObjectType', 'Radius']) {
    const readColumn = createColumnReader(model, 'IfcWall', attributeName, kind);
    expect(readColumn(model.listRows('IfcElement'))).toEqual(
      model.listRecords('IfcElement').map((element) => FIELD_GETTERS[kind](element, attributeName)),
    );
  }
}

describe.each(KINDS)('a field of kind %s reads as its getter does', (kind) => {
  it('for every form of value, wherever it stands', () => {
    const lines = VALUES.map(
      (value, index) => `#${index + 1}=IFCWALL(${Array(5).fill(value).join()});`,
    );
    expectSameAsGetters(createModel(lines), kind);
  });

  it('in a record that ends early', () => {
    expectSameAsGetters(
      createModel(['#1=IFCWALL();', "#2=IFCWALL($,$,'a');", '#3=IFCWALL($,$,1);']),
      kind,
    );
  });

  it('in thousands of records, some of another class', () => {
    const lines = Array.from(
      { length: 2500 },
      (_, index) =>
        `#${index + 1}=${index % 7 ? 'IFCWALL' : 'IFCDOOR'}($,$,${VALUES[index % VALUES.length]},$,$);`,
    );
    expectSameAsGetters(createModel(lines), kind);
  });

  it('in very long records', () => {
    const lines = [30_000, 65_000, 70_000].map(
      (length) => `#${length}=IFCWALL($,$,'${'"'.repeat(length)}',$,$);`,
    );
    expectSameAsGetters(createModel(lines), kind);
  });

  it('after any mutation of a value', () => {
    const tokens = [...'\'"#(),.\\$ -E09', '/**/'];
    const valueArbitrary = fc.oneof(
      ...VALUES.map((value) => createMutationArbitrary(`${value},`, tokens)),
    );
    fc.assert(
      fc.property(valueArbitrary, (bytes) => {
        const value = new TextDecoder().decode(bytes);
        expectSameAsGetters(
          createModel(['#1=IFCWALL();', `#2=IFCWALL($,${value}${value}$,$);`]),
          kind,
        );
      }),
      PROPERTY_TEST_OPTIONS,
    );
  });
});
