import { formatCount } from '../../utils/formatNumber';

export const REPORT_TEXT = {
  documentType: 'Model report',
  footer: (fileName: string, date: string): string =>
    `Made with Lintel from ${fileName} on ${date}.`,
  pictureDescription: 'A 3D view of the model',
  noPicture: (cause: string): string => `No picture of the model could be made. ${cause}`,
  overview: 'Overview',
  file: 'File',
  schema: 'Schema',
  application: 'Authoring application',
  created: 'Created',
  author: 'Author',
  organization: 'Organisation',
  phase: 'Phase',
  lengthUnit: 'Length unit',
  entities: 'Entities',
  elements: 'Elements',
  propertySets: 'Property sets',
  properties: 'Properties',
  materials: 'Materials',
  material: 'Material',
  quantitiesBasis:
    "Each element gives one area and one volume from its quantity sets, net before gross, in the model's units.",
  check: 'Check',
  result: 'Result',
  state: 'State',
  name: 'Name and GUID',
  type: 'Type',
  storey: 'Storey',
  faultListTitle: (title: string, listedCount: number, faultCount: number): string =>
    listedCount < faultCount
      ? `${title}: first ${listedCount} of ${formatCount(faultCount)}`
      : title,
  fileProblems: 'File problems',
  noFileProblems: 'The whole file was read, and no problems were found.',
} as const;
