export const DISCARD_TEXT = {
  message: 'It has not been saved.',
  discard: 'Discard',
  keep: 'Keep Working',
} as const;
