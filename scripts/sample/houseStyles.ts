import type { SurfaceStyle } from '../../src/engine/writer/solids';

/** Each name is also the name of the material. */
export const STYLES = {
  brick: { name: 'Brick', rgb: [0.74, 0.45, 0.35] },
  render: { name: 'Rendered blockwork', rgb: [0.96, 0.94, 0.89] },
  plasterboard: { name: 'Plasterboard', rgb: [0.93, 0.93, 0.92] },
  concrete: { name: 'Concrete', rgb: [0.76, 0.76, 0.74] },
  slate: { name: 'Slate', rgb: [0.31, 0.38, 0.47] },
  oak: { name: 'Oak', rgb: [0.78, 0.6, 0.39] },
  steel: { name: 'Steel', rgb: [0.22, 0.26, 0.3] },
  fabric: { name: 'Fabric', rgb: [0.42, 0.58, 0.6] },
  grass: { name: 'Grass', rgb: [0.62, 0.75, 0.5] },
} satisfies Record<string, SurfaceStyle>;
