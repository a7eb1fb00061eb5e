import { describe, expect, it } from 'vitest';
import { MemoryJobContext } from '../../testing/memoryJobContext';
import { createStepText } from '../../testing/stepFixtures';
import { loadModel } from '../loadModel';
import { listClassRecords, readRawRecord } from './recordJobs';
import { writeRecordIndex } from './writeRecordIndex';

/** Odd ids are materials and even ids are points, across three blocks of the index. */
const MANY_RECORDS = Array.from({ length: 70_000 }, (_, id) =>
  id % 2 ? `#${id}=IFCMATERIAL('Material ${id}',$,$);` : `#${id}=IFCCARTESIANPOINT((0.,0.,0.));`,
);

async function indexRecords(records: string[]) {
  const context = new MemoryJobContext();
  const stepFile = context.addFile('model.ifc', createStepText(records));
  await writeRecordIndex(
    await loadModel(stepFile, context, { skipGeometry: true }),
    'index',
    context,
  );
  context.readByteCount = 0;
  const indexFile = { path: 'index', sizeBytes: context.getFileBytes('index').length };
  return { context, files: { stepFile, indexFile } };
}

describe('a raw record', () => {
  it('has its attributes by name, with the class of each reference', async () => {
    const { context, files } = await indexRecords([
      "#1=IFCPROPERTYSINGLEVALUE('Width',$,IFCLENGTHMEASURE(0.24),#7000000000);",
      '#7000000000=IFCSIUNIT(*,.LENGTHUNIT.,$,.METRE.);',
    ]);
    expect((await readRawRecord({ ...files, id: 1 }, context))?.attributes).toEqual([
      { name: 'Name', value: 'Width' },
      { name: 'Description', value: null },
      { name: 'NominalValue', value: { kind: 'typed', typeName: 'IfcLengthMeasure', value: 0.24 } },
      { name: 'Unit', value: { kind: 'reference', id: 7000000000, className: 'IfcSIUnit' } },
    ]);
  });

  it('has numbered attributes when its class is unknown', async () => {
    const { context, files } = await indexRecords(['#1=IFCVENDORNOTE(.DRAFT.,#2);']);
    expect((await readRawRecord({ ...files, id: 1 }, context))?.attributes).toEqual([
      { name: '1', value: { kind: 'enum', name: 'DRAFT' } },
      { name: '2', value: { kind: 'reference', id: 2, className: null } },
    ]);
  });

  it('counts the points of a long list instead of sending them', async () => {
    const points = Array(1000).fill('(0.,0.)').join(',');
    const { context, files } = await indexRecords([`#1=IFCCARTESIANPOINTLIST2D((${points}));`]);
    const record = await readRawRecord({ ...files, id: 1 }, context);
    expect(record?.attributes[0].value).toEqual([
      ...Array(50).fill([0, 0]),
      { kind: 'omitted', count: 950 },
    ]);
  });

  it('is null when the file lacks it', async () => {
    const { context, files } = await indexRecords(['#1=IFCWALL();', '#3=IFCWALL();']);
    expect(await readRawRecord({ ...files, id: 2 }, context)).toBeNull();
  });

  it('is read without loading the model', async () => {
    const { context, files } = await indexRecords(MANY_RECORDS);
    const record = await readRawRecord({ ...files, id: 32_767 }, context);
    expect(record?.attributes[0].value).toBe('Material 32767');
    expect(context.readByteCount).toBeLessThan(files.stepFile.sizeBytes / 5);
  });
});

describe("a page of a class's records", () => {
  it('continues across blocks of the index', async () => {
    const { context, files } = await indexRecords(MANY_RECORDS);
    expect(
      await listClassRecords(
        { ...files, className: 'IfcMaterial', offset: 32_767, limit: 2 },
        context,
      ),
    ).toMatchObject([
      { id: 65_535, name: 'Material 65535' },
      { id: 65_537, name: 'Material 65537' },
    ]);
  });

  it('previews points by their coordinates', async () => {
    const { context, files } = await indexRecords(['#1=IFCCARTESIANPOINT((0.,0.,3.)); /* top */']);
    const input = { ...files, className: 'IfcCartesianPoint', offset: 0, limit: 50 };
    expect((await listClassRecords(input, context))[0].preview).toBe('(0.,0.,3.)');
  });

  it('holds no subtypes', async () => {
    const { context, files } = await indexRecords(['#1=IFCWALLSTANDARDCASE();', '#2=IFCWALL();']);
    expect(
      await listClassRecords({ ...files, className: 'IfcWall', offset: 0, limit: 50 }, context),
    ).toEqual([{ id: 2, name: null, preview: '' }]);
  });
});
