import { StepTypedValue } from '../../src/engine/step/stepValue';
import type { PlanPoint } from '../../src/engine/writer/planGeometry';
import { createBox } from '../../src/engine/writer/solids';
import { STAIRWELL, STOREY_HEIGHT } from './houseDimensions';
import { STYLES } from './houseStyles';
import { createSectionPrism, measurePrism, type SolidElement } from './solidElements';

const TREAD_COUNT = 15;
const RISER_HEIGHT = STOREY_HEIGHT / (TREAD_COUNT + 1);
const TREAD_LENGTH = (STAIRWELL.maxY - STAIRWELL.minY) / TREAD_COUNT;
const RAIL_HEIGHT = 0.9;
const BAR_SIZE = 0.03;

function createFlight(): SolidElement {
  const steps = Array.from({ length: TREAD_COUNT }, (_, index): PlanPoint[] => [
    [STAIRWELL.minY + index * TREAD_LENGTH, (index + 1) * RISER_HEIGHT],
    [STAIRWELL.minY + (index + 1) * TREAD_LENGTH, (index + 1) * RISER_HEIGHT],
  ]);
  const outline: PlanPoint[] = [
    [STAIRWELL.minY, 0],
    ...steps.flat(),
    [STAIRWELL.maxY, (TREAD_COUNT - 1) * RISER_HEIGHT],
    [STAIRWELL.minY + TREAD_LENGTH, 0],
  ];
  const prism = createSectionPrism(outline, STAIRWELL.minX, STAIRWELL.maxX, STYLES.oak);
  return {
    className: 'IfcStairFlight',
    name: 'Stair flight',
    predefinedType: 'STRAIGHT',
    body: [prism],
    commonProperties: {
      NumberOfTreads: new StepTypedValue('IFCCOUNTMEASURE', TREAD_COUNT),
      RiserHeight: new StepTypedValue('IFCPOSITIVELENGTHMEASURE', RISER_HEIGHT),
      TreadLength: new StepTypedValue('IFCPOSITIVELENGTHMEASURE', TREAD_LENGTH),
    },
    quantities: { volumes: measurePrism(prism).volumes },
  };
}

/** A handrail on one baluster for each tread, with each baluster `risePerTread` above the last. */
function createRailing(name: string, minX: number, risePerTread: number): SolidElement {
  const maxX = minX + BAR_SIZE;
  const getRailZ = (treadOffset: number): number =>
    (treadOffset + 0.5) * risePerTread + RAIL_HEIGHT;
  const balusters = Array.from({ length: TREAD_COUNT }, (_, index) => {
    const y = STAIRWELL.minY + (index + 0.5) * TREAD_LENGTH;
    const topZ = getRailZ(index + 0.5);
    return createBox([minX, y - BAR_SIZE, topZ - RAIL_HEIGHT], [maxX, y, topZ], STYLES.steel);
  });
  const handrail: PlanPoint[] = [
    [STAIRWELL.minY, getRailZ(0)],
    [STAIRWELL.maxY, getRailZ(TREAD_COUNT)],
    [STAIRWELL.maxY, getRailZ(TREAD_COUNT) + 2 * BAR_SIZE],
    [STAIRWELL.minY, getRailZ(0) + 2 * BAR_SIZE],
  ];
  return {
    className: 'IfcRailing',
    name,
    predefinedType: 'BALUSTRADE',
    body: [...balusters, createSectionPrism(handrail, minX, maxX, STYLES.oak)],
    commonProperties: {
      IsExternal: false,
      Height: new StepTypedValue('IFCPOSITIVELENGTHMEASURE', RAIL_HEIGHT),
    },
  };
}

export const STAIR_PARTS = [
  createFlight(),
  createRailing('Stair railing', STAIRWELL.minX, RISER_HEIGHT),
];
export const LANDING_RAILING = createRailing('Landing railing', STAIRWELL.minX - 0.08, 0);
