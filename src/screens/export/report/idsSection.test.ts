import { expect, it, vi } from 'vitest';
import { getModelSummary } from '../../../database/model/modelDao';
import { runClientIds } from '../../../store/ids/testing/idsFixture';
import { getModels } from '../../../store/library/testing/libraryFixture';
import { buildIdsSection } from './idsSection';
import { createReportExport } from './reportExport';

vi.mock('react-native-mmkv', () => import('../../../store/library/testing/standInMmkv'));

async function exportReportText() {
  const { services, modelId } = await runClientIds();
  const summary = await getModelSummary(services.databases.cache, modelId);
  if (!summary) throw new Error(`Model ${modelId} has no summary`);
  const outline = { documentType: 'Report', sectionBuilders: [buildIdsSection] };
  await createReportExport({ services, modelFile: getModels()[0], summary }, outline).writeFile(
    'report.html',
    {},
  );
  return Buffer.from(services.files.getBytes('report.html'))
    .toString()
    .replace(/(\s*<[^>]*>\s*)+/g, '|');
}

it('reports the state of each specification', async () => {
  expect(await exportReportText()).toMatch(
    /3 of 3 elements failed.*\|Fail\|.*1 element passed\|Pass\|.*Only partly checked.*\|Skipped\|/,
  );
});

it('reports what a failing wall needed and had', async () => {
  expect(await exportReportText()).toContain(
    '|Gable|guid-12|Level 1|A material must be assigned|No material|',
  );
});
