import type { PlanPoint } from '../../src/engine/writer/planGeometry';
import { createBox, type Prism } from '../../src/engine/writer/solids';
import { STYLES } from './houseStyles';
import type { SolidElement } from './solidElements';
import type { Revision } from './storeyPlans';

function createFurniture(name: string, predefinedType: string, body: Prism[]): SolidElement {
  return { className: 'IfcFurniture', name, predefinedType, body };
}

function createTable([x, y]: PlanPoint): Prism[] {
  const legs = [x + 0.05, x + 1.68].flatMap((legX) =>
    [y + 0.05, y + 0.78].map((legY) =>
      createBox([legX, legY, 0], [legX + 0.07, legY + 0.07, 0.7], STYLES.oak),
    ),
  );
  return [createBox([x, y, 0.7], [x + 1.8, y + 0.9, 0.75], STYLES.oak), ...legs];
}

function createBed([x, y]: PlanPoint, width: number): Prism[] {
  return [
    createBox([x, y, 0], [x + 0.06, y + width, 1], STYLES.oak),
    createBox([x + 0.06, y, 0], [x + 2.06, y + width, 0.3], STYLES.oak),
    createBox([x + 0.06, y, 0.3], [x + 2.06, y + width, 0.52], STYLES.fabric),
  ];
}

export function listLowerFurniture(revision: Revision): SolidElement[] {
  return [
    createFurniture('Dining table', 'TABLE', createTable([4.4, revision === 'A' ? 0.8 : 1.6])),
    createFurniture('Sofa', 'SOFA', [
      createBox([0.7, 3.1, 0], [3.1, 3.8, 0.42], STYLES.fabric),
      createBox([0.7, 3.8, 0], [3.1, 4.05, 0.85], STYLES.fabric),
    ]),
  ];
}

export const UPPER_FURNITURE = [
  createFurniture('Double bed', 'BED', createBed([0.05, 3.8], 1.8)),
  createFurniture('Single bed', 'BED', createBed([4.05, 0.6], 1)),
];
