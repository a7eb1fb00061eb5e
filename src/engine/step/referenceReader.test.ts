import { expect, it } from 'vitest';
import { createModel } from '../testing/stepFixtures';
import { ReferenceReader } from './referenceReader';

function readRecord(line: string, id = 1) {
  const reader = new ReferenceReader(createModel([line]));
  const className = reader.readRecord(id)?.name;
  return { className, ids: reader.ids.slice(0, reader.count), hasFalseFlag: reader.hasFalseFlag };
}

it("reads a loop's points past spaces and comments", () => {
  const { ids } = readRecord('#1=IFCPOLYLOOP( ( #2 , /* #9) */ #3,\n#5000000000 ) );');
  expect(ids).toEqual([2, 3, 5_000_000_000]);
});

it.each([
  ['.T.', false],
  ['.F.', true],
  ['.f.', true],
  ['$', false],
])("reads a bound's orientation %s", (flag, hasFalseFlag) => {
  expect(readRecord(`#1=IFCFACEBOUND(#2,${flag});`)).toEqual({
    className: 'IfcFaceBound',
    ids: [2],
    hasFalseFlag,
  });
});

it('gives no class for a missing record', () => {
  expect(readRecord('#1=IFCFACE((#2));', 2).className).toBeUndefined();
});
