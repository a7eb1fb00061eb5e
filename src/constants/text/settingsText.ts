export const SETTINGS_TEXT = {
  title: 'Settings',
  lengthUnit: 'Length units',
  lengthUnitHint:
    "Metric shows lengths, areas and volumes in m, m² and m³. Queries, totals and exports always keep the model's units.",
  lengthUnits: [
    { value: 'model', label: 'Model' },
    { value: 'metric', label: 'Metric' },
  ],
  exportFormat: 'Default export format',
  exportFormats: [
    { value: 'csv', label: 'CSV' },
    { value: 'xlsx', label: 'XLSX' },
    { value: 'json', label: 'JSON' },
    { value: 'report', label: 'Report' },
  ],

  storage: 'Storage',
  models: 'Models',
  cache: 'Cache',
  clearCache: 'Clear Cache',
  clearCacheHint:
    'Clearing keeps your models, notes, saved queries, comparisons and IDS runs. Each model is read again when you next open it.',
  cacheCleared: 'Cache cleared',

  shortcuts: 'Keyboard shortcuts',
  shortcutList: [
    { label: 'Open a file', value: 'Ctrl+O or ⌘O' },
    { label: 'Search', value: 'Ctrl+F, ⌘F or /' },
    { label: 'Switch tabs', value: '1 to 5' },
    { label: 'Switch panes', value: '→ and ←' },
    { label: 'Go back', value: 'Esc' },
    { label: 'Settings', value: 'Ctrl+Comma or ⌘Comma' },
  ],

  privacy: 'Privacy',
  privacyStatement:
    'Lintel works entirely on this device. It has no account, makes no network calls, uploads nothing and collects no data. A file leaves the device only when you share it.',
  about: 'About Lintel',
  version: (version: string): string => `Version ${version}`,
  aboutStatement:
    'An offline viewer, inspector and checker for IFC building models. It reads IFC2X3, IFC4 and IFC4X3 as .ifc, .ifczip and .ifcxml.',
} as const;
