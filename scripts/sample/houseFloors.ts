import { createRectangle, type PlanPoint } from '../../src/engine/writer/planGeometry';
import { createBox } from '../../src/engine/writer/solids';
import {
  CLEAR_HEIGHT,
  EXTERNAL_WALL_THICKNESS,
  INNER_LENGTH,
  INNER_WIDTH,
  SLAB_THICKNESS,
  STAIRWELL,
  STOREY_HEIGHT,
} from './houseDimensions';
import { STYLES } from './houseStyles';
import { createSlab } from './solidElements';

const [northWest, northEast, southEast, southWest] = createRectangle(
  [0, 0],
  [INNER_LENGTH, INNER_WIDTH],
);
const STAIRWELL_NOTCH: PlanPoint[] = [
  [STAIRWELL.maxX, STAIRWELL.maxY],
  [STAIRWELL.minX, STAIRWELL.maxY],
  [STAIRWELL.minX, STAIRWELL.minY],
  [STAIRWELL.maxX, STAIRWELL.minY],
];

export const GROUND_SLAB = createSlab(
  'Ground slab',
  'BASESLAB',
  createBox(
    [-EXTERNAL_WALL_THICKNESS, -EXTERNAL_WALL_THICKNESS, -SLAB_THICKNESS],
    [INNER_LENGTH + EXTERNAL_WALL_THICKNESS, INNER_WIDTH + EXTERNAL_WALL_THICKNESS, 0],
    STYLES.concrete,
  ),
  true,
);

export const UPPER_FLOOR = createSlab(
  'Upper floor',
  'FLOOR',
  {
    outline: [northWest, northEast, ...STAIRWELL_NOTCH, southEast, southWest],
    depth: SLAB_THICKNESS,
    axes: { origin: [0, 0, -SLAB_THICKNESS] },
    style: STYLES.oak,
  },
  false,
);

export const ATTIC_FLOOR = createSlab(
  'Attic floor',
  'FLOOR',
  createBox([0, 0, CLEAR_HEIGHT], [INNER_LENGTH, INNER_WIDTH, STOREY_HEIGHT], STYLES.oak),
  false,
);
