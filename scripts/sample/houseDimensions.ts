/** In metres. The origin is the inner south-west corner, at the floor of Level 1. */
export const INNER_LENGTH = 10;
export const INNER_WIDTH = 7;
export const EXTERNAL_WALL_THICKNESS = 0.3;
export const PARTITION_THICKNESS = 0.1;
export const STOREY_HEIGHT = 2.8;
export const SLAB_THICKNESS = 0.2;
export const CLEAR_HEIGHT = STOREY_HEIGHT - SLAB_THICKNESS;

/** The stair rises towards the north, along the east wall. */
export const STAIRWELL = { minX: 9, maxX: INNER_LENGTH, minY: 1.4, maxY: 5.3 };
