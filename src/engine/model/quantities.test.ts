import { describe, expect, it } from 'vitest';
import { queryModel } from './testing/queryModel';
import {
  aggregateParts,
  assignSet,
  createProject,
  createProperty,
  createPropertySet,
  createQuantitySet,
  createRoot,
} from './testing/recordLines';

/** An element whose quantities are areas, or volumes where the name says so. */
function createElement(id: number, keyword: string, values: Record<string, number>) {
  const quantities = Object.entries(values).map(([name, value], index) => {
    const measure = /volum/i.test(name) ? 'VOLUME' : 'AREA';
    return `#${id + 2 + index}=IFCQUANTITY${measure}('${name}',$,$,${value}.,$);`;
  });
  return [
    createRoot(id, keyword, 'Element'),
    createQuantitySet(id + 1, ...quantities.map((_, index) => id + 2 + index)),
    assignSet(id + 1, id),
    ...quantities,
  ];
}

function selectQuantities(records: string[], columns: string, basis = 'net') {
  return queryModel(
    [...createProject(), ...records],
    `SELECT ${columns} FROM element_quantities WHERE basis = '${basis}' ORDER BY entity_id`,
  );
}

describe("an element's one area and one volume", () => {
  const wall = createElement(10, 'IFCWALL', {
    GrossFootprintArea: 1,
    GrossSideArea: 12,
    NetSideArea: 10,
    GrossVolume: 3,
    NetVolume: 2,
  });

  it('are the net ones', async () => {
    const rows = await selectQuantities(wall, 'area, area_unit, area_name, volume, volume_unit');
    expect(rows).toEqual([[10, 'm²', 'NetSideArea', 2, 'm³']]);
  });

  it('are the gross ones on the gross basis', async () => {
    expect(await selectQuantities(wall, 'area, volume', 'gross')).toEqual([[12, 3]]);
  });

  it('are the net ones on the gross basis when there are no others', async () => {
    const slab = createElement(10, 'IFCSLAB', { NetArea: 5, NetVolume: 1 });
    expect(await selectQuantities(slab, 'area, volume', 'gross')).toEqual([[5, 1]]);
  });

  it('fall back on the first area that is no cross-section or footprint, and the first volume', async () => {
    const beam = createElement(10, 'IFCBEAM', {
      CrossSectionArea: 1,
      NetFootPrintArea: 2,
      Mantel: 3,
      Oben: 4,
      Volumen: 5,
      Restvolumen: 6,
    });
    expect(await selectQuantities(beam, 'area, volume')).toEqual([[3, 5]]);
  });

  it('never come from a property set', async () => {
    const records = [
      createRoot(10, 'IFCWALL', 'Wall'),
      createPropertySet(11, 'Dimensions', 12),
      createProperty(12, 'Area', 'IFCAREAMEASURE(9.)'),
      assignSet(11, 10),
    ];
    expect(await selectQuantities(records, 'area')).toEqual([]);
  });
});

describe('a part', () => {
  const columns = 'entity_id, is_area_in_whole, is_volume_in_whole';

  it('is not summed for a measure that its whole of the same type declares', async () => {
    const records = [
      ...createElement(10, 'IFCWALLELEMENTEDCASE', { NetSideArea: 10 }),
      ...createElement(20, 'IFCWALLSTANDARDCASE', { NetSideArea: 4, NetVolume: 1 }),
      aggregateParts(10, 20),
    ];
    expect(await selectQuantities(records, columns)).toEqual([
      [10, 0, 0],
      [20, 1, 0],
    ]);
  });

  it('is summed when its whole is of another type', async () => {
    const records = [
      ...createElement(10, 'IFCROOF', { NetArea: 10 }),
      ...createElement(20, 'IFCSLAB', { NetArea: 10 }),
      aggregateParts(10, 20),
    ];
    expect(await selectQuantities(records, columns)).toEqual([
      [10, 0, 0],
      [20, 0, 0],
    ]);
  });
});
