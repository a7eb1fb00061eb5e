import { createHash } from 'node:crypto';
import { formatGuid } from '../../src/engine/writer/guid';
import { IfcWriter } from '../../src/engine/writer/ifcWriter';
import type { Product } from '../../src/engine/writer/products';
import { addProperties } from '../../src/engine/writer/propertySets';
import {
  addContainment,
  addProject,
  addSpace,
  addStorey,
} from '../../src/engine/writer/spatialStructure';
import { classifyElements } from './associations';
import { CLEAR_HEIGHT, STOREY_HEIGHT } from './houseDimensions';
import { ATTIC_FLOOR, GROUND_SLAB, UPPER_FLOOR } from './houseFloors';
import { listLowerFurniture, UPPER_FURNITURE } from './houseFurniture';
import { SITE_ELEMENTS, TERRACE_ELEMENTS } from './houseGarden';
import { CHIMNEY, GABLES, ROOF_SLOPES } from './houseRoof';
import { LANDING_RAILING, STAIR_PARTS } from './houseStair';
import { addStoreyWalls } from './houseWalls';
import { addSolidElement, type SolidElement } from './solidElements';
import { createLowerPlan, UPPER_PLAN, type Revision, type StoreyPlan } from './storeyPlans';

export const SAMPLE_FILES: { path: string; revision: Revision }[] = [
  { path: 'src/assets/samples/sample-house.ifc', revision: 'A' },
  { path: 'src/assets/samples/sample-house-revision-b.ifc', revision: 'B' },
];

/** Fixed, so that generating the samples again changes nothing. */
const REVISION_DATES: Record<Revision, string> = { A: '2027-01-04T09:00Z', B: '2027-01-07T09:00Z' };

const STAIR: SolidElement = {
  className: 'IfcStair',
  name: 'Stair',
  predefinedType: 'STRAIGHT_RUN_STAIR',
  commonProperties: { IsExternal: false },
  parts: STAIR_PARTS,
};

const ROOF: SolidElement = {
  className: 'IfcRoof',
  name: 'Roof',
  predefinedType: 'GABLE_ROOF',
  commonProperties: { IsExternal: true },
  parts: ROOF_SLOPES,
};

function createStableGuid(key: string): string {
  return formatGuid(createHash('md5').update(`Lintel sample house ${key}`).digest());
}

/** Returns the elements that the storey contains. */
function addHouseStorey(
  writer: IfcWriter,
  building: Product,
  plan: StoreyPlan,
  solidElements: SolidElement[],
): Product[] {
  const storey = addStorey(
    writer,
    building,
    `Level ${plan.level}`,
    (plan.level - 1) * STOREY_HEIGHT,
  );
  Object.entries(plan.rooms).forEach(([longName, corners], index) => {
    const name = `${plan.level}0${index + 1}`;
    const space = addSpace(writer, storey, { name, longName, corners, height: CLEAR_HEIGHT });
    addProperties(writer, space, 'Pset_SpaceCommon', { IsExternal: false });
  });
  const elements = [
    ...addStoreyWalls(writer, storey, plan),
    ...solidElements.map((element) => addSolidElement(writer, storey, element)),
  ];
  addContainment(writer, storey, elements);
  return elements;
}

export function formatHouseFile(revision: Revision): string {
  const writer = new IfcWriter(createStableGuid);
  const { site, building } = addProject(writer, {
    project: 'Sample House',
    site: 'Garden plot',
    building: 'House',
  });
  const siteElements = SITE_ELEMENTS.map((element) => addSolidElement(writer, site, element));
  addContainment(writer, site, siteElements);
  const lowerElements = addHouseStorey(writer, building, createLowerPlan(revision), [
    GROUND_SLAB,
    STAIR,
    ...TERRACE_ELEMENTS,
    ...listLowerFurniture(revision),
  ]);
  const upperElements = addHouseStorey(writer, building, UPPER_PLAN, [
    UPPER_FLOOR,
    ATTIC_FLOOR,
    LANDING_RAILING,
    ROOF,
    CHIMNEY,
    ...GABLES,
    ...UPPER_FURNITURE,
  ]);
  classifyElements(writer, [...lowerElements, ...upperElements]);
  return writer.formatFile(
    `Sample House, revision ${revision}`,
    new Date(REVISION_DATES[revision]),
  );
}
