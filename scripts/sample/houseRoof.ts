import { createBox } from '../../src/engine/writer/solids';
import type { PlanPoint } from '../../src/engine/writer/planGeometry';
import {
  EXTERNAL_WALL_THICKNESS,
  INNER_LENGTH,
  INNER_WIDTH,
  STOREY_HEIGHT,
} from './houseDimensions';
import { STYLES } from './houseStyles';
import { createSectionPrism, createSlab, measurePrism, type SolidElement } from './solidElements';

const PITCH = (35 * Math.PI) / 180;
const OVERHANG = 0.45;
const ROOF_THICKNESS = 0.18;
const RIDGE_Y = INNER_WIDTH / 2;
const HALF_SPAN = RIDGE_Y + EXTERNAL_WALL_THICKNESS;
/** The underside of the ridge, above the floor of Level 2. */
const RIDGE_Z = STOREY_HEIGHT + HALF_SPAN * Math.tan(PITCH);

/** `direction` is 1 for the north slope and -1 for the south slope. */
function createSlope(name: string, direction: 1 | -1): SolidElement {
  const run = HALF_SPAN + OVERHANG;
  const eavesY = RIDGE_Y + direction * run;
  const eavesZ = RIDGE_Z - run * Math.tan(PITCH);
  const verticalThickness = ROOF_THICKNESS / Math.cos(PITCH);
  const outline: PlanPoint[] = [
    [RIDGE_Y, RIDGE_Z],
    [eavesY, eavesZ],
    [eavesY, eavesZ + verticalThickness],
    [RIDGE_Y, RIDGE_Z + verticalThickness],
  ];
  const verge = EXTERNAL_WALL_THICKNESS + OVERHANG;
  const prism = createSectionPrism(outline, -verge, INNER_LENGTH + verge, STYLES.slate);
  const area = (prism.depth * run) / Math.cos(PITCH);
  return {
    ...createSlab(name, 'ROOF', prism, true),
    quantities: {
      lengths: { Width: ROOF_THICKNESS },
      areas: { GrossArea: area, NetArea: area },
      volumes: measurePrism(prism).volumes,
    },
  };
}

function createGable(name: string, minX: number): SolidElement {
  const outline: PlanPoint[] = [
    [RIDGE_Y - HALF_SPAN, STOREY_HEIGHT],
    [RIDGE_Y + HALF_SPAN, STOREY_HEIGHT],
    [RIDGE_Y, RIDGE_Z],
  ];
  const prism = createSectionPrism(outline, minX, minX + EXTERNAL_WALL_THICKNESS, STYLES.oak);
  const { grossArea, volumes } = measurePrism(prism);
  return {
    className: 'IfcWall',
    name,
    body: [prism],
    commonProperties: { IsExternal: true, LoadBearing: false, FireRating: 'EI30' },
    quantities: {
      lengths: { Length: 2 * HALF_SPAN, Width: EXTERNAL_WALL_THICKNESS },
      areas: { GrossSideArea: grossArea, NetSideArea: grossArea },
      volumes,
    },
  };
}

export const ROOF_SLOPES = [
  createSlope('Roof slope, north', 1),
  createSlope('Roof slope, south', -1),
];

export const GABLES = [
  createGable('Gable wall, west', -EXTERNAL_WALL_THICKNESS),
  createGable('Gable wall, east', INNER_LENGTH),
];

export const CHIMNEY: SolidElement = {
  className: 'IfcChimney',
  name: 'Chimney',
  body: [
    createBox([2, 3.8, STOREY_HEIGHT], [2.9, 4.4, RIDGE_Z + 0.9], STYLES.brick),
    createBox([1.93, 3.73, RIDGE_Z + 0.9], [2.97, 4.47, RIDGE_Z + 1], STYLES.concrete),
  ],
  commonProperties: { IsExternal: true, LoadBearing: false },
};
