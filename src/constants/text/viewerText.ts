export const viewerText = {
  geometryTooLarge: 'Geometry too large; tree and data views remain available.',
};
