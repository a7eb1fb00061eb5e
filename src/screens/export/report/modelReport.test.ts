import { describe, expect, it, vi } from 'vitest';
import { saveModelPicture } from '../../../store/viewer/saveModelPicture';
import { HOSTILE_NAMES } from '../../../database/entities/testing/hostileNames';
import type { TestElement } from '../../../database/entities/testing/testBuilding';
import { createArrayRowSource } from '../../../database/export/rowSource';
import type { ModelSummary } from '../../../engine/model/modelSummary';
import { UserFacingError } from '../../../engine/userFacingError';
import { openExportableBuilding } from '../testing/testExport';
import { createModelReportOutline } from './modelReport';
import { createReportExport } from './reportExport';
import type { SectionBuilder } from './sectionBuilder';

vi.mock('react-native-mmkv', () => import('../../../store/library/testing/standInMmkv'));
vi.mock('../../../store/viewer/saveModelPicture', () => ({ saveModelPicture: vi.fn() }));

const FACADE: TestElement = { name: 'Facade', quantities: { NetSideArea: 1234.5 } };

async function exportReport(
  elements: TestElement[],
  summaryChanges: Partial<ModelSummary> = {},
  outline = createModelReportOutline(false),
) {
  const { model, runExport } = await openExportableBuilding(elements);
  const summary = { ...model.summary, ...summaryChanges };
  return (await runExport(createReportExport({ ...model, summary }, outline))).toString();
}

describe('the model report', () => {
  it('has the overview, quantities, audit and file problems', async () => {
    const html = await exportReport([FACADE]);
    expect(html.match(/(?<=<h2>)[^<]+/g)).toEqual([
      'Overview',
      'Quantities',
      'Audit',
      'File problems',
    ]);
  });

  it('gives totals with separators and units', async () => {
    expect(await exportReport([FACADE])).toContain('1,234.50 m²');
  });

  it('lists the names of elements at fault as text', async () => {
    const html = await exportReport(HOSTILE_NAMES.map((name) => ({ name })));
    expect(html.match(/(?<=<b>)[^<]+/g)).toEqual(
      expect.arrayContaining(['=1+1', '&lt;script&gt;', 'a,&quot;b&quot;', '&#39;; --']),
    );
  });

  it('lets no markup through from the project, header, materials or problems', async () => {
    const text = '"></title><script>';
    const html = await exportReport([{ name: text, guid: text }], {
      project: {
        id: 1,
        guid: text,
        name: text,
        longName: `${text}!`,
        description: text,
        phase: text,
      },
      header: {
        schemaIdentifier: text,
        application: text,
        createdAt: text,
        author: text,
        organization: text,
      },
      materials: [{ name: text, usageCount: 1 }],
      problems: [{ kind: 'unknownClasses', count: 1, message: text }],
    });
    expect(html).not.toContain('<script');
  });

  it('says that the file is cut short', async () => {
    expect(await exportReport([FACADE], { isCutShort: true })).toContain('Depot.ifc is cut short.');
  });

  it('does not pass a check of no elements', async () => {
    expect(await exportReport([])).toContain('No elements to check');
  });

  it('says why it has no picture', async () => {
    vi.mocked(saveModelPicture).mockRejectedValueOnce(new UserFacingError('Geometry too large'));
    const html = await exportReport([FACADE], {}, createModelReportOutline(true));
    expect(html).toContain('No picture of the model could be made. Geometry too large');
  });
});

describe('a report section', () => {
  it('can stream the rows of a long table', async () => {
    const buildSection: SectionBuilder = ({ streamRows }) => ({
      title: 'Doors',
      blocks: [
        {
          kind: 'table',
          columns: [{ header: 'Name' }],
          rows: streamRows(createArrayRowSource([['D<1>']])),
        },
      ],
    });
    const html = await exportReport(
      [],
      {},
      { documentType: 'Schedule', sectionBuilders: [buildSection] },
    );
    expect(html).toContain('>D&lt;1&gt;</td>');
  });
});
