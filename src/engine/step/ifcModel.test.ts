import { describe, expect, it } from 'vitest';
import { getSchema } from '../schema/getSchema';
import { createModel } from '../testing/stepFixtures';

describe('a model', () => {
  it('knows its authoring application and date', () => {
    expect(createModel('#1=IFCWALL();').header).toMatchObject({
      originatingSystem: 'Test CAD',
      timestamp: '2024-05-06T07:08:09',
    });
  });

  it('lists walls with their subtypes, in file order', () => {
    const model = createModel('#9=IFCWALL();#2=IFCDOOR();#5=IFCWALLSTANDARDCASE();#1=IfcWall();');
    expect(model.listIds('IfcWall')).toEqual([9, 5, 1]);
  });

  it('tells apart ids that differ only past 32 bits', () => {
    const model = createModel('#1=IFCWALL();#4294967297=IFCDOOR();');
    expect([1, 4294967297, 8589934593].map((id) => model.getClass(id)?.name)).toEqual([
      'IfcWall',
      'IfcDoor',
      undefined,
    ]);
  });

  it.each(['IFC2X3', 'IFC4', 'IFC4X3_RC1'])('tells apart every class of %s', (identifier) => {
    const names = getSchema(identifier)
      .listClasses()
      .map(({ name }) => name);
    const model = createModel(
      names.map((name, index) => `#${index}=${name.toUpperCase()}();`),
      identifier,
    );
    expect(names.map((_, index) => model.getClass(index)?.name)).toEqual(names);
  });

  it('reads a 2D point with z at 0', () => {
    const target = [9, 9, 9, 9];
    createModel('#1=IFCCARTESIANPOINT( ( 1.5 , -2. ) );').readCoordinates(1, target, 1);
    expect(target).toEqual([9, 1.5, -2, 0]);
  });

  it('has no coordinates for a missing or invalid point', () => {
    const model = createModel("#1=IFCCARTESIANPOINT((1.#QNAN,0.));#2=IFCMATERIAL('Brick');");
    expect([1, 2, 3].map((id) => model.readCoordinates(id, [], 0))).toEqual([false, false, false]);
  });

  it.each(['(#7,#8,#90)', '(#7, #8,\n#90)', ' ( #7 , /* #1 */ #8 , #90 )'])(
    'reads the points of a loop written %j',
    (list) => {
      expect(
        createModel(`#1=IFCPOLYLOOP(${list});`).getRecord(1)?.getReferenceIds('Polygon'),
      ).toEqual([7, 8, 90]);
    },
  );

  it('recognises a repeated property whatever follows its parameters', () => {
    const model = createModel("#1=IFCQUANTITYAREA('A',$,$,2.)#2=IFCQUANTITYAREA('A',$,$,2.) ;");
    expect([1, 2].map((id) => model.findIdenticalId(id))).toEqual([1, 1]);
  });

  it('recognises a property that repeats an earlier one', () => {
    const model = createModel([
      "#1=IFCQUANTITYAREA('A',$,$,2.);",
      "#2=IFCQUANTITYAREA('A',$,$,3.);",
      "#3=IFCQUANTITYVOLUME('A',$,$,2.);",
      "#4=IFCQUANTITYAREA('A',$,$,2.);",
    ]);
    expect([1, 2, 3, 4].map((id) => model.findIdenticalId(id))).toEqual([1, 2, 3, 1]);
  });
});
