import { describe, expect, it } from 'vitest';
import { getElementDetail } from '../../database/element-detail/elementDetailDao';
import { openTestModel } from '../../database/testing/openTestModel';
import { HOUSE_IDS, HOUSE_RECORDS } from '../../database/tree/testing/twoStoreyHouse';
import { buildDetailSections } from './buildDetailSections';
import { filterDetailSections, type DetailSection } from './detailSection';

const { databases, modelId, summary } = await openTestModel(HOUSE_RECORDS);

async function loadSections(entityId: number, isMetric = false) {
  const detail = await getElementDetail(databases.cache, modelId, entityId);
  return buildDetailSections(detail!, { isMetric, modelLengthUnit: summary.lengthUnit });
}

function listLines(sections: DetailSection[]) {
  return sections.flatMap(({ data }) => data.map(({ label, value }) => `${label}: ${value}`));
}

describe('a wall', () => {
  it.each([
    'Class: IfcWallStandardCase',
    'Type: Solid masonry',
    'Storey: Level 1',
    'IsExternal: True',
    'Length: 4,250 mm',
    'Layer, 240 mm: Brick',
    'Uniclass: EF_25_10 · Walls',
  ])('shows "%s"', async (line) => {
    expect(listLines(await loadSections(HOUSE_IDS.wall2))).toContain(line);
  });

  it.each(['Length: 4.25 m', 'Layer, 0.24 m: Brick'])('shows "%s" in metric', async (line) => {
    expect(listLines(await loadSections(HOUSE_IDS.wall2, true))).toContain(line);
  });

  it('says that it has no material', async () => {
    expect(await loadSections(HOUSE_IDS.wall10)).toContainEqual(
      expect.objectContaining({ data: [], emptyMessage: 'No material.' }),
    );
  });
});

it('a storey has no empty sections', async () => {
  const sections = await loadSections(HOUSE_IDS.level2);
  expect(sections.map(({ title }) => title)).toEqual(['Identity', 'Location']);
});

it('a column in no storey is shown as unassigned', async () => {
  expect(listLines(await loadSections(HOUSE_IDS.unassignedColumn))).toContain('Storey: Unassigned');
});

describe('the filter', () => {
  it('matches a value in any letter case', async () => {
    const sections = filterDetailSections(await loadSections(HOUSE_IDS.wall2), 'rei 60');
    expect(listLines(sections)).toEqual(['FireRating: REI 60']);
  });

  it("keeps a whole set when it matches the set's name", async () => {
    const sections = filterDetailSections(await loadSections(HOUSE_IDS.wall2), 'wallcommon');
    expect(listLines(sections).sort()).toEqual(['FireRating: REI 60', 'IsExternal: True']);
  });
});
