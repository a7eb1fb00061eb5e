export const STARTUP_TEXT = {
  openElsewhere: 'Lintel is open in another window.',
  openElsewhereAdvice: 'Carry on there, or close that window and this one will take over.',
  failed: 'Lintel could not start.',
  failedAdvice: 'Close Lintel and open it again. Your models are kept.',
} as const;
