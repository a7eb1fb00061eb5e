import { formatCountOf } from '../../utils/formatNumber';

export const LIBRARY_TEXT = {
  title: 'Library',
  settings: 'Settings',
  recentModels: 'Recent models',
  modelCount: (count: number): string => formatCountOf(count, 'model'),
  openFile: 'Open File',
  scanRoom: 'Scan Room',
  sketchRoom: 'Sketch Room',
  compare: 'Compare',
  empty: 'No models yet. Open an .ifc file or scan a room.',
  trySample: 'Try the Sample House',
  noDepthSensor:
    'Room scanning is off because no depth sensor is available to the app. You can sketch a room from its measurements instead.',

  addModel: 'Add a Model',
  sources: {
    file: { title: 'From a file', subtitle: '.ifc, .ifczip or .ifcxml' },
    house: { title: 'Sample house', subtitle: 'Two storeys, with rooms and quantities' },
    houseRevisionB: {
      title: 'Sample house, revision B',
      subtitle: 'A changed copy, to try Compare',
    },
  },

  size: 'Size',
  lastOpened: 'Last opened',
  entityCount: (count: number): string => formatCountOf(count, 'entity', 'entities'),
  capturedRoom: 'Captured room',
  otherSchema: 'Other schema',
  pendingHint: 'Not read yet. Tap to open it.',
  statuses: { pending: 'Pending', parsing: 'Parsing', ready: 'Ready', failed: 'Failed' },
  phases: {
    waiting: 'Waiting',
    copying: 'Copying the file',
    unpacking: 'Unpacking',
    parsing: 'Lines parsed',
  },
  shareModel: (name: string): string => `Share ${name}`,
  removeModel: (name: string): string => `Remove ${name}`,
  removed: (name: string): string => `Removed ${name}`,

  removeTitle: 'Remove this model?',
  removeCapturedRoom: (name: string): string =>
    `${name} was made in Lintel. Unless you have shared its file, no other copy exists.`,
  removeNotes: (name: string, noteCount: number): string =>
    `${name} has ${formatCountOf(noteCount, 'note')}, which will be deleted with it.`,

  sizeWarningTitle: 'Large model',
  sizeWarning: (name: string, size: string): string =>
    `${name} is ${size}. A model above 500 MB takes longer to read, and may need more memory than this device has.`,
  sizeWarningConfirm: 'Open Anyway',
} as const;
