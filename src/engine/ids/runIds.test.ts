import { expect, it } from 'vitest';
import { MAX_IDS_BYTES } from '../limits';
import { createRoot } from '../model/testing/recordLines';
import { MemoryJobContext } from '../testing/memoryJobContext';
import { createStepText } from '../testing/stepFixtures';
import { readIdsSummary } from './readIds';
import { runIds } from './runIds';
import {
  createEntityFacet,
  createFacet,
  createIdsText,
  type SpecificationParts,
} from './testing/idsText';

async function runSpecification(records: string[], parts: SpecificationParts) {
  const context = new MemoryJobContext();
  const idsFile = context.addFile('client.ids', createIdsText([parts]));
  const stepFile = context.addFile('house.ifc', createStepText(records));
  return (await runIds({ idsFile, stepFile }, context))[0];
}

it('loads the geometry records that an IDS is about', async () => {
  const result = await runSpecification(["#1=IFCCIRCLEPROFILEDEF(.AREA.,'CHS 114',$,57.);"], {
    applicability: createEntityFacet('IFCCIRCLEPROFILEDEF'),
    requirements: createFacet('attribute', { name: 'ProfileName', value: 'CHS 114' }),
  });
  expect(result).toMatchObject({ state: 'pass', applicableCount: 1 });
});

it('knows that a wall has a shape without loading it', async () => {
  const records = [
    createRoot(10, 'IFCWALL', 'Wall', '$,$,#11'),
    '#11=IFCPRODUCTDEFINITIONSHAPE($,$,());',
  ];
  const result = await runSpecification(records, {
    requirements: createFacet('attribute', { name: 'Representation' }),
  });
  expect(result.state).toBe('pass');
});

it('refuses an IDS file above 20 MB before reading it', async () => {
  const idsFile = { path: 'unread.ids', sizeBytes: MAX_IDS_BYTES + 1 };
  await expect(readIdsSummary({ idsFile }, new MemoryJobContext())).rejects.toMatchObject({
    message: 'This IDS file is too large.',
    detail: 'The limit is 20 MB.',
  });
});
