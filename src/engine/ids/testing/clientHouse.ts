import { createEntityFacet, createFacet, createIdsText } from './idsText';
import {
  aggregateParts,
  assignMaterial,
  containElements,
  createProject,
  createRoot,
} from '../../model/testing/recordLines';
import { createStepText } from '../../testing/stepFixtures';

/** Three unclassified walls, of which only Wall 2 has a material, and one wall of a subtype. */
export const CLIENT_HOUSE_TEXT = createStepText([
  ...createProject(),
  createRoot(6, 'IFCBUILDINGSTOREY', 'Level 1'),
  aggregateParts(1, 6),
  createRoot(10, 'IFCWALL', 'Wall 10'),
  createRoot(11, 'IFCWALL', 'Wall 2'),
  createRoot(12, 'IFCWALL', 'Gable'),
  createRoot(13, 'IFCWALLSTANDARDCASE', 'Partition'),
  containElements(6, 10, 11, 12, 13),
  "#20=IFCMATERIAL('Brick',$,$);",
  assignMaterial(20, 11),
]);

/** On the house, its specifications fail, pass and are skipped, in that order. */
export const CLIENT_IDS_TEXT = createIdsText([
  {
    name: 'Walls are specified',
    attributes: 'instructions="Use the Uniclass tables."',
    requirements: createFacet('classification', { system: 'Uniclass' }) + createFacet('material'),
  },
  {
    name: 'Storeys are named',
    applicability: createEntityFacet('IFCBUILDINGSTOREY'),
    requirements: createFacet('attribute', { name: 'Name' }),
  },
  {
    name: 'The site is surveyed',
    applicability: createEntityFacet('IFCPROJECT'),
    requirements: '<survey/>',
  },
]);
