import { describe, expect, it } from 'vitest';
import { openTestModel } from '../../database/testing/openTestModel';
import { createStepText } from '../testing/stepFixtures';
import { countRecords } from './modelSummary';
import { queryModel } from './testing/queryModel';
import {
  aggregateParts,
  assignMaterial,
  assignSet,
  createProject,
  createProperty,
  createPropertySet,
  createRoot,
} from './testing/recordLines';

const HOUSE = [
  ...createProject(),
  createRoot(10, 'IFCWALL', 'Wall 1'),
  createRoot(11, 'IFCWALLSTANDARDCASE', 'Wall 2'),
  createPropertySet(20, 'Common', 21, 22),
  createProperty(21, 'IsExternal', 'IFCBOOLEAN(.T.)'),
  createProperty(22, 'LoadBearing', 'IFCBOOLEAN(.T.)'),
  "#30=IFCMATERIAL('Brick',$,$);",
  "#31=IFCMATERIAL('Plaster',$,$);",
  '#32=IFCMATERIALLIST((#31,#30,#31));',
  assignMaterial(32, 10),
  assignMaterial(31, 11),
];

describe('the summary', () => {
  it('has the header, the project and the record counts', async () => {
    const { summary } = await openTestModel(HOUSE);
    expect(summary).toMatchObject({
      schema: 'IFC4',
      header: { application: 'Test CAD', createdAt: '2024-05-06T07:08:09' },
      project: { id: 1, name: 'House', longName: 'House on the hill', phase: 'Design' },
      lengthUnit: { label: 'mm', factor: 0.001 },
      entityCount: HOUSE.length,
      elementCount: 2,
      propertySetCount: 1,
      propertyCount: 2,
      problems: [],
    });
  });

  it('takes the name of the application from its record when the header has a build stamp', async () => {
    const text = createStepText("#1=IFCAPPLICATION($,'2011','Modeller 2011','M');");
    const { summary } = await openTestModel(text.replace('Test CAD', '20100326_1700'));
    expect(summary.header.application).toBe('Modeller 2011');
  });

  it('counts a standard case among the walls', async () => {
    const { summary } = await openTestModel(HOUSE);
    expect(countRecords(summary.classCounts, 'IfcWall')).toBe(2);
  });

  it('counts a material once for each element that has it', async () => {
    const { summary } = await openTestModel(HOUSE);
    expect(summary.materials).toEqual([
      { name: 'Plaster', usageCount: 2 },
      { name: 'Brick', usageCount: 1 },
    ]);
  });

  it('reports an assembly that contains itself', async () => {
    const { summary } = await openTestModel([...HOUSE, aggregateParts(10, 10)]);
    expect(summary.problems).toEqual([
      { kind: 'cycles', count: 1, message: expect.stringContaining('#10') },
    ]);
  });

  it('says when the file is cut short', async () => {
    const text = createStepText(HOUSE);
    const { summary } = await openTestModel(text.slice(0, text.indexOf('Wall 2')));
    expect(summary).toMatchObject({ isCutShort: true, elementCount: 1 });
  });
});

describe('a model whose rows fill several batches', () => {
  const wallCount = 8000;
  const records = Array.from({ length: wallCount }, (_, index) => {
    const id = 10 + index * 3;
    return [
      createRoot(id, 'IFCWALL', `Wall ${index}`),
      createPropertySet(id + 1, 'Identity', id + 2),
      createProperty(id + 2, 'Number', `IFCINTEGER(${id})`),
      assignSet(id + 1, id),
    ];
  }).flat();

  it('gives each element its own value', async () => {
    const rows = await queryModel(
      records,
      'SELECT count(*) FROM properties_of_entity WHERE value = entity_id',
    );
    expect(rows).toEqual([[wallCount]]);
  });

  it('reports progress that never falls and ends at 1', async () => {
    const { progressFractions } = (await openTestModel(records)).context;
    expect(progressFractions).toEqual([...progressFractions].sort((a, b) => a - b));
    expect(progressFractions.at(-1)).toBe(1);
  });
});
