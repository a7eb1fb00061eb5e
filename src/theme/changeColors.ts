/** The hues of the pass, fail, warn and accent fills, lightened so that they still read in shade. */
export const CHANGE_COLORS = {
  added: '#2FB344',
  removed: '#E82C2C',
  modified: '#FFA91F',
  reshaped: '#A355F0',
} as const;
