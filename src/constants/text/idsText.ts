import { formatCount, formatCountOf } from '../../utils/formatNumber';

export const IDS_TEXT = {
  title: 'IDS',
  empty: 'No IDS files yet.',
  emptyDetail:
    'An IDS file lists the information that a client requires. Import it once, and run it on any model.',
  importFile: 'Import IDS',
  trySample: 'Try the Sample',
  files: 'Your IDS files',
  runsOfRemovedFiles: 'Results of removed files',
  fileFacts: (specificationCount: number, fileName: string): string =>
    `${formatCountOf(specificationCount, 'specification')} · ${fileName}`,
  notRun: (importTime: string): string => `Not run on this model yet. Added ${importTime}.`,
  checkedAt: (time: string): string => `Checked ${time}`,
  run: 'Run',
  runAgain: 'Run Again',
  viewResults: 'View Results',
  running: 'Checking the model',
  runFinished: 'The IDS check is finished.',
  runFinishedDetail: 'Its results are in More › IDS.',
  removeFile: (title: string): string => `Remove ${title}`,
  removeFileTitle: 'Remove this IDS file?',
  removeFileMessage: (title: string): string =>
    `Lintel's copy of “${title}” is deleted. The results that it gave are kept.`,
  removeRun: (title: string): string => `Remove the results of ${title}`,
  removeRunTitle: 'Remove these results?',
  removeRunMessage: (title: string): string =>
    `To get them back, you will need to import “${title}” again.`,
  copyMissing: "Lintel's copy of this IDS file is missing.",
  copyMissingAdvice: 'Import the file again.',
  fileKept: (fileName: string): string => `${fileName} is in your IDS files.`,
  fileKeptRunNow: 'Tap Run to check this model against it.',
  fileKeptOpenModel: 'To run it, open a model and choose More › IDS.',
  refusedFile: (fileName: string, detail: string | null): string =>
    [fileName, detail].filter(Boolean).join('\n'),

  results: 'IDS Results',
  runMissing: 'These results have been removed.',
  states: { pass: 'Pass', fail: 'Fail', skipped: 'Skipped' },
  failingSpecifications: (failedCount: number, totalCount: number): string =>
    `${formatCount(failedCount)} of ${formatCountOf(totalCount, 'specification')} failed`,
  passingSpecifications: (passedCount: number, totalCount: number): string =>
    `${formatCount(passedCount)} of ${formatCountOf(totalCount, 'specification')} passed`,
  nothingChecked: 'None of these specifications applies to anything in this model.',
  specifications: 'Specifications',
  noSpecificationsInState: 'No specification has this result.',
  showAllIn3d: 'Show All Failures in 3D',
  exportFailures: 'Export Failures',
  failuresTitle: 'IDS failures',
  tableHeaders: ['specification', 'required', 'found', 'guid', 'type', 'name', 'storey', 'record'],

  specification: 'Specification',
  failingElements: (failedCount: number, applicableCount: number): string =>
    `${formatCount(failedCount)} of ${formatCountOf(applicableCount, 'element')} failed`,
  passingElements: (count: number): string =>
    count === 1 ? '1 element passed' : `All ${formatCount(count)} elements passed`,
  prohibitedElements: (count: number): string =>
    `${formatCountOf(count, 'prohibited element')} in the model`,
  nothingApplies: {
    required: 'The model needs at least one such element, and has none',
    optional: 'It applies to nothing in this model',
    prohibited: 'The model has no such element, as required',
  },
  partlyChecked: 'Only partly checked',
  notChecked: 'Not checked',
  skippedFacet: (name: string, line: number): string =>
    `Skipped <${name}> on line ${line}, which is not an IDS 1.0 facet.`,
  uncheckedBadge: (count: number): string => `${formatCount(count)} of a subtype not checked`,
  uncheckedTitle: (count: number): string =>
    `${formatCountOf(count, 'element')} of a subtype ${count === 1 ? 'was' : 'were'} not checked`,
  uncheckedDetail: (classCounts: string): string =>
    `IDS matches classes exactly, and this specification doesn't name ${classCounts}.`,
  instructions: "Author's instructions",
  appliesTo: 'Applies when',
  requirements: 'Requirements',
  requirementFailures: (count: number): string => `${formatCount(count)} failed`,
  filterHint: 'Select a requirement to list only the elements that fail it.',
  failures: 'Failures',
  failuresOf: (specificationName: string): string => `Failed: ${specificationName}`,
  searchFailures: 'Search name, storey or GUID',
  required: 'Required',
  found: 'Found',
  showMore: (count: number): string => `Show ${formatCount(count)} More`,
  showElementIn3d: (name: string): string => `Show ${name} in 3D`,
} as const;
