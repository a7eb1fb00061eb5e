export const MORE_TEXT = {
  title: 'More',
  quantities: { label: 'Quantities', description: 'Areas and volumes by type' },
  audit: { label: 'Audit', description: 'Seven checks of model health' },
  compare: { label: 'Compare', description: 'Changes between two revisions' },
  ids: { label: 'IDS', description: "Check a client's requirements" },
  notes: { label: 'Notes', description: 'Issues for the office, as BCF' },
  export: { label: 'Export', description: 'JSON, CSV, XLSX or a report' },
} as const;
