import { describe, expect, it } from 'vitest';
import { MAX_NESTING_DEPTH } from '../../limits';
import { queryModel } from '../testing/queryModel';
import {
  aggregateParts,
  containElements,
  createProject,
  createRelationship,
  createRoot,
} from '../testing/recordLines';

const SITE_ID = 6;
const STOREY_ID = 7;
const BUILDING = [
  ...createProject(),
  createRoot(SITE_ID, 'IFCSITE', 'Site'),
  createRoot(STOREY_ID, 'IFCBUILDINGSTOREY', 'Level 1'),
  createRoot(10, 'IFCWALL', 'Wall'),
  aggregateParts(1, SITE_ID),
  aggregateParts(SITE_ID, STOREY_ID),
  containElements(STOREY_ID, 10),
];

/** Selects `columns` of the entity #20. */
async function selectEntity(columns: string, records: string[], schema?: string) {
  const [row] = await queryModel(
    [...BUILDING, ...records],
    `SELECT ${columns} FROM entities WHERE id = 20`,
    schema,
  );
  return row;
}

it('walls, spaces and proxies are elements, and openings, virtual elements and grids are not', async () => {
  const keywords = ['IFCSPACE', 'IFCPROXY', 'IFCOPENINGELEMENT', 'IFCVIRTUALELEMENT', 'IFCGRID'];
  const records = keywords.map((keyword, index) => createRoot(20 + index, keyword, null));
  const rows = await queryModel(
    [...BUILDING, ...records],
    'SELECT class_name FROM entities WHERE is_element ORDER BY id',
  );
  expect(rows.flat()).toEqual(['IfcWall', 'IfcSpace', 'IfcProxy']);
});

it('a standard case keeps its exact class, and groups with its supertype', async () => {
  const row = await selectEntity('class_name, group_class', [
    createRoot(20, 'IFCWALLSTANDARDCASE', null),
  ]);
  expect(row).toEqual(['IfcWallStandardCase', 'IfcWall']);
});

describe("an element's parent", () => {
  const door = createRoot(20, 'IFCDOOR', 'Door');
  const filledOpening = [
    createRoot(21, 'IFCOPENINGELEMENT', null),
    createRelationship('IFCRELVOIDSELEMENT', '#10,#21'),
    createRelationship('IFCRELFILLSELEMENT', '#21,#20'),
  ];

  it('is its container, before the whole that aggregates it', async () => {
    const records = [door, aggregateParts(10, 20), containElements(SITE_ID, 20)];
    expect(await selectEntity('parent_id, storey_id, container_id', records)).toEqual([
      SITE_ID,
      null,
      SITE_ID,
    ]);
  });

  it('is the element that nests it, before the opening that it fills', async () => {
    const records = [door, ...filledOpening, createRelationship('IFCRELNESTS', '#10,(#20)')];
    expect(await selectEntity('parent_id', records)).toEqual([10]);
  });

  it("is the opening that it fills, which leads to its host's storey", async () => {
    expect(
      await selectEntity('parent_id, storey_id, is_in_tree', [door, ...filledOpening]),
    ).toEqual([21, STOREY_ID, 1]);
  });

  it('is the element that it adheres to', async () => {
    const records = [
      createRoot(20, 'IFCSURFACEFEATURE', 'Marking'),
      createRelationship('IFCRELADHERESTOELEMENT', '#10,(#20)'),
    ];
    expect(await selectEntity('parent_id', records, 'IFC4X3')).toEqual([10]);
  });

  it('is the next candidate when its container is missing from the file', async () => {
    const records = [door, containElements(999, 20), aggregateParts(10, 20)];
    expect(await selectEntity('parent_id', records)).toEqual([10]);
  });

  it('leaves it unassigned when the chain meets no spatial element', async () => {
    const records = [door, createRoot(21, 'IFCELEMENTASSEMBLY', null), aggregateParts(21, 20)];
    expect(await selectEntity('parent_id, container_id, is_in_tree', records)).toEqual([
      21,
      null,
      0,
    ]);
  });
});

describe('assemblies', () => {
  function nestAssemblies(depth: number) {
    return Array.from({ length: depth + 1 }, (_, index) => [
      createRoot(20 + index, 'IFCELEMENTASSEMBLY', null),
      ...(index < depth ? [aggregateParts(21 + index, 20 + index)] : []),
    ]).flat();
  }

  it('that contain each other lose one link, so that the tree has an end', async () => {
    const rows = await queryModel(
      [...nestAssemblies(1), aggregateParts(20, 21)],
      'SELECT id, parent_id FROM entities ORDER BY id',
    );
    expect(rows).toEqual([
      [20, 21],
      [21, null],
    ]);
  });

  it('open when they nest as deep as the limit', async () => {
    expect(await selectEntity('parent_id', nestAssemblies(MAX_NESTING_DEPTH))).toEqual([21]);
  });

  it('are refused when they nest deeper', async () => {
    await expect(selectEntity('id', nestAssemblies(MAX_NESTING_DEPTH + 1))).rejects.toMatchObject({
      detail: 'Its assemblies are nested more than 256 deep.',
    });
  });
});

describe("a storey's elevation", () => {
  const placement = [
    '#30=IFCLOCALPLACEMENT($,#31);',
    '#31=IFCAXIS2PLACEMENT3D(#32,$,$);',
    '#32=IFCCARTESIANPOINT((0.,0.,2800.));',
  ];

  it.each([
    ['its Elevation', '3000.', 3000],
    ['the height of its placement when Elevation is unset', '$', 2800],
  ])('is %s', async (_, elevation, expectedElevation) => {
    const storey = createRoot(
      20,
      'IFCBUILDINGSTOREY',
      'Level 2',
      `$,#30,$,$,.ELEMENT.,${elevation}`,
    );
    expect(await selectEntity('elevation', [storey, ...placement])).toEqual([expectedElevation]);
  });
});
