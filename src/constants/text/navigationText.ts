export const NAVIGATION_TEXT = {
  tabsLabel: 'Model views',
  tabs: { Overview: 'Overview', Tree: 'Tree', Entities: 'Entities', Viewer: '3D', More: 'More' },
  modelReady: 'Your model is ready in the Library.',
  dropTitle: 'Drop to open',
  dropDetail: 'IFC models, IDS files and BCF files stay on this device.',
  documentReceived: (fileName: string): string => `Received ${fileName}`,
  bcfNeedsModel: 'Open the model that its notes belong to.',
} as const;
