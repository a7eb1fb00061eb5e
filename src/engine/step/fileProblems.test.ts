import { describe, expect, it } from 'vitest';
import { createModel, createStepText, requireRecord } from '../testing/stepFixtures';
import { describeFileProblem } from './fileProblems';
import { parseModel } from './loadModel';

const FIRST_WALL = "#1=IFCWALL('a',$,'First');";
const LAST_WALL = "#3=IFCWALL('c',$,'Last');";

describe('a file with flaws', () => {
  it('keeps the walls before the point where a download stopped', () => {
    const text = createStepText([FIRST_WALL, LAST_WALL]);
    const model = parseModel(new TextEncoder().encode(text.slice(0, text.indexOf('Last'))));
    expect(model.listIds('IfcWall')).toEqual([1]);
    expect(model.problems).toEqual([{ kind: 'cutShort', count: 1, examples: [] }]);
  });

  it.each([
    ['has no closing parenthesis', "#2=IFCWALL('b',$;"],
    ['has no closing apostrophe', "#2=IFCWALL('b',$,'Open);"],
    ['breaks off', "#2=IFCWALL('b',$,"],
    ['has no parameters', '#2=IFCWALL;'],
  ])('loses only the wall that %s', (_, damagedWall) => {
    const model = createModel([FIRST_WALL, damagedWall, LAST_WALL]);
    expect(model.listIds('IfcWall')).toEqual([1, 3]);
    expect(model.problems).toEqual([{ kind: 'unreadableRecords', count: 1, examples: ['#2'] }]);
  });

  it('reports a record that lost its id once', () => {
    const model = createModel([FIRST_WALL, "WALL('b',#1,'Lost');", LAST_WALL]);
    expect(model.problems).toEqual([{ kind: 'unreadableRecords', count: 1, examples: [] }]);
  });

  it('keeps and reports a name whose apostrophe is not doubled', () => {
    const model = createModel("#1=IFCWALL('a',$,'8' wall','Brick');");
    expect(requireRecord(model, 1).getValues()).toEqual(['a', null, "8' wall", 'Brick']);
    expect(model.problems).toEqual([{ kind: 'invalidText', count: 1, examples: ['#1'] }]);
  });

  it('reports a name that is not UTF-8', () => {
    const bytes = new Uint8Array(Buffer.from(createStepText("#1=IFCDOOR('a',$,'Tür');"), 'latin1'));
    expect(parseModel(bytes).problems).toEqual([
      { kind: 'invalidText', count: 1, examples: ['#1'] },
    ]);
  });

  it.each(['1.#INF', '-nan(ind)', '1.2.3', '1.E999', '#1\n2'])(
    'reports %j as not a number',
    (value) => {
      const model = createModel(`#1=IFCVECTOR($,${value});`);
      expect(model.problems).toEqual([{ kind: 'invalidNumbers', count: 1, examples: ['#1'] }]);
    },
  );

  it('counts each missing record once', () => {
    const model = createModel('#1=IFCPOLYLINE((#8,#8,#9000000000,#9000000000,#1));');
    expect(model.problems).toEqual([
      { kind: 'missingRecords', count: 2, examples: ['#8', '#9000000000'] },
    ]);
  });

  it('keeps the last of two records with one id', () => {
    const model = createModel([FIRST_WALL, LAST_WALL, "#1=IFCWALL('a',$,'Again');"]);
    expect(model.listRecords('IfcWall').map((wall) => wall.getString('Name'))).toEqual([
      'Last',
      'Again',
    ]);
    expect(model.problems).toEqual([{ kind: 'duplicateIds', count: 1, examples: ['#1'] }]);
  });

  it('reports a cycle of placements once', () => {
    const model = createModel(
      '#1=IFCLOCALPLACEMENT(#2,$);#2=IFCLOCALPLACEMENT(#1,$);#3=IFCLOCALPLACEMENT(#2,$);',
    );
    expect(model.problems).toEqual([{ kind: 'cycles', count: 1, examples: ['#2'] }]);
  });

  it('treats an unknown class as an element only when it has a placement and a shape', () => {
    const model = createModel([
      '#1=IFCLOCALPLACEMENT($,$);',
      '#2=IFCPRODUCTDEFINITIONSHAPE($,$,());',
      "#3=IFCSOLIDSTRATUM('a',$,'Clay',$,$,#1,#2,$);",
      "#4=IFCVENDORNOTE('b',$,'Note');",
    ]);
    expect(
      model
        .listRecords('IfcElement')
        .map((element) => [element.className, element.getString('Name')]),
    ).toEqual([['IFCSOLIDSTRATUM', 'Clay']]);
    expect(model.problems).toEqual([
      { kind: 'unknownClasses', count: 2, examples: ['IFCSOLIDSTRATUM', 'IFCVENDORNOTE'] },
    ]);
  });

  it('has its problems described with counts and examples', () => {
    expect(
      describeFileProblem({ kind: 'missingRecords', count: 1200, examples: ['#8', '#9'] }),
    ).toBe('1,200 records are referred to but missing (such as #8, #9).');
  });
});
