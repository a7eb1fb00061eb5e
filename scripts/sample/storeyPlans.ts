import {
  createRectangle,
  type PlanPoint,
  type PlanSegment,
} from '../../src/engine/writer/planGeometry';
import type { SurfaceStyle } from '../../src/engine/writer/solids';
import type { NamedOpening } from '../../src/engine/writer/walls';
import { STYLES } from './houseStyles';

/** Revision B adds a wall, removes a door, renames a wall and moves the dining table. */
export type Revision = 'A' | 'B';

interface Partition extends PlanSegment {
  name: string;
  openings: NamedOpening[];
}

export interface StoreyPlan {
  level: number;
  facadeStyle: SurfaceStyle;
  facadeOpenings: Record<'north' | 'east' | 'south' | 'west', NamedOpening[]>;
  partitions: Partition[];
  rooms: Record<string, PlanPoint[]>;
}

const HEAD_HEIGHT = 2.2;

function createDoor(fillingName: string | null, offset: number, width = 0.9): NamedOpening {
  return { kind: 'door', fillingName, offset, width, height: HEAD_HEIGHT, sillHeight: 0 };
}

function createWindow(
  fillingName: string,
  offset: number,
  width: number,
  sillHeight = 0.9,
): NamedOpening {
  return {
    kind: 'window',
    fillingName,
    offset,
    width,
    height: HEAD_HEIGHT - sillHeight,
    sillHeight,
  };
}

export function createLowerPlan(revision: Revision): StoreyPlan {
  const pantryWall: Partition = {
    name: 'Pantry partition',
    start: [4, 5.8],
    end: [4, 7],
    openings: [],
  };
  return {
    level: 1,
    facadeStyle: STYLES.brick,
    facadeOpenings: {
      north: [
        createWindow('Kitchen window, north', 1.2, 2, 1.1),
        createWindow('WC window', 5.7, 0.8, 1.3),
      ],
      east: [createWindow('Hall window', 0.4, 1)],
      south: [
        createDoor('Front door', 1.4, 1.1),
        createWindow('Dining window', 3.8, 1.8),
        createWindow('Terrace window', 6.4, 3, 0.1),
      ],
      west: [
        createWindow('Living room window', 1.1, 1.8),
        createWindow('Kitchen window, west', 4.7, 1.4, 1.1),
      ],
    },
    partitions: [
      {
        name: 'Hall partition',
        start: [7.1, 0],
        end: [7.1, 7],
        openings: [createDoor('Living room door', 2.9), createDoor('WC door', 5.6, 0.8)],
      },
      {
        name: 'Kitchen partition',
        start: [0, 4.1],
        end: [7, 4.1],
        openings: [createDoor(revision === 'A' ? 'Kitchen door' : null, 3.8)],
      },
      {
        name: revision === 'A' ? 'WC partition' : 'WC partition, acoustic',
        start: [5.2, 4.2],
        end: [5.2, 7],
        openings: [],
      },
      ...(revision === 'B' ? [pantryWall] : []),
    ],
    rooms: {
      Hall: createRectangle([7.1, 0], [10, 7]),
      'Living room': createRectangle([0, 0], [7, 4.1]),
      Kitchen: createRectangle([0, 4.2], [5.1, 7]),
      WC: createRectangle([5.2, 4.2], [7, 7]),
    },
  };
}

export const UPPER_PLAN: StoreyPlan = {
  level: 2,
  facadeStyle: STYLES.render,
  facadeOpenings: {
    north: [
      createWindow('Main bedroom window, north', 1.2, 2),
      createWindow('Bathroom window', 5.1, 1.4, 1.3),
    ],
    east: [createWindow('Landing window, east', 0.4, 1), createWindow('Stair window', 2.6, 1.8)],
    south: [
      createWindow('Landing window, south', 1.4, 1.1),
      createWindow('Bedroom window', 3.8, 1.8),
      createWindow('Main bedroom window, south', 6.4, 3),
    ],
    west: [createWindow('Main bedroom window, west', 1.1, 1.8)],
  },
  partitions: [
    {
      name: 'Main bedroom partition',
      start: [4, 0],
      end: [4, 7],
      openings: [createDoor('Main bedroom door', 3.5)],
    },
    {
      name: 'Bedroom partition, north',
      start: [4, 3.2],
      end: [7.1, 3.2],
      openings: [createDoor('Bedroom door', 1.9)],
    },
    { name: 'Bedroom partition, east', start: [7.1, 0], end: [7.1, 3.2], openings: [] },
    {
      name: 'Bathroom partition, south',
      start: [4, 4.6],
      end: [7.1, 4.6],
      openings: [createDoor('Bathroom door', 1.9, 0.8)],
    },
    { name: 'Bathroom partition, east', start: [7.1, 4.7], end: [7.1, 7], openings: [] },
  ],
  rooms: {
    Landing: createRectangle([7.1, 0], [10, 7]),
    'Main bedroom': createRectangle([0, 0], [3.9, 7]),
    Bedroom: createRectangle([4, 0], [7, 3.2]),
    Corridor: createRectangle([4, 3.3], [7.1, 4.6]),
    Bathroom: createRectangle([4, 4.7], [7, 7]),
  },
};
