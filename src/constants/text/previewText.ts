export const PREVIEW_TEXT = {
  documentType: 'IFC model',
  openHint: 'To see the whole model, tap Share and choose Open in Lintel.',
  schema: 'Schema',
  entities: 'Entities',
  header: 'File header',
  name: 'Name',
  created: 'Created',
  application: 'Application',
  exporter: 'Exporter',
  authors: 'Author',
  organizations: 'Organisation',
  description: 'Description',
} as const;
