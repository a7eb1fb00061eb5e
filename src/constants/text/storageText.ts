export const STORAGE_TEXT = {
  storageFull: 'This device is out of storage space.',
  storageFullAdvice: 'Free some space or remove a model, then try again.',
  copyFailed: 'It could not be copied into Lintel. Open the file again.',
  copyStorageFull:
    'It could not be copied, because this device is out of storage space. Free some space, then open the file again.',
  copyInterrupted: 'Copying stopped before the end. Open the file again.',
  copyMissing: "Lintel's copy of the file is missing. Open the file again.",
  outOfMemory: 'This model is too large for the memory of this device.',
  outOfMemoryAdvice: 'Close other apps and try again.',
  unexpectedFailure: 'Lintel could not finish reading this model.',
  newerLibrary: 'Your Library was saved by a newer version of Lintel.',
  newerLibraryAdvice: 'Update Lintel to open it.',
} as const;
