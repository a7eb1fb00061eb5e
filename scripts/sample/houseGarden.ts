import { createBox, type Prism } from '../../src/engine/writer/solids';
import { STYLES } from './houseStyles';
import { createSlab, measurePrism, type SolidElement } from './solidElements';

const RAFTER_COUNT = 7;

function createPergolaPart(className: string, name: string, prism: Prism): SolidElement {
  return {
    className,
    name,
    body: [prism],
    commonProperties: { IsExternal: true, LoadBearing: true },
    quantities: { volumes: measurePrism(prism).volumes },
  };
}

const POSTS = [-0.1, 3.96].map((x, index) =>
  createPergolaPart(
    'IfcColumn',
    `Pergola post ${index + 1}`,
    createBox([x, -2.9, -0.05], [x + 0.14, -2.76, 2.3], STYLES.oak),
  ),
);

const RAFTERS = Array.from({ length: RAFTER_COUNT }, (_, index) => {
  const x = -0.06 + index * 0.677;
  const prism = createBox([x, -3.2, 2.5], [x + 0.06, -0.3, 2.66], STYLES.oak);
  return createPergolaPart('IfcBeam', `Pergola rafter ${index + 1}`, prism);
});

export const SITE_ELEMENTS: SolidElement[] = [
  {
    className: 'IfcGeographicElement',
    name: 'Lawn',
    predefinedType: 'TERRAIN',
    body: [createBox([-2, -4.5, -0.4], [12, 8.8, -0.2], STYLES.grass)],
  },
  createSlab(
    'Entrance path',
    'FLOOR',
    createBox([7.3, -4.5, -0.2], [8.8, -0.3, -0.12], STYLES.concrete),
    true,
  ),
];

export const TERRACE_ELEMENTS: SolidElement[] = [
  createSlab(
    'Terrace',
    'FLOOR',
    createBox([-0.3, -3.1, -0.2], [4.3, -0.3, -0.05], STYLES.concrete),
    true,
  ),
  createSlab(
    'Entrance canopy',
    'ROOF',
    createBox([7, -1.4, 2.4], [9.1, -0.3, 2.52], STYLES.steel),
    true,
  ),
  createPergolaPart(
    'IfcBeam',
    'Pergola beam',
    createBox([-0.3, -2.9, 2.3], [4.3, -2.76, 2.5], STYLES.oak),
  ),
  ...POSTS,
  ...RAFTERS,
];
