export type FileProblemKind =
  | 'cutShort'
  | 'unreadableRecords'
  | 'unknownClasses'
  | 'missingRecords'
  | 'duplicateIds'
  | 'cycles'
  | 'invalidNumbers'
  | 'invalidText';

/** A flaw of a file that still opens. */
export interface FileProblem {
  kind: FileProblemKind;
  count: number;
  /** The first few record ids (`#12`) or class names. */
  examples: string[];
}

const MAX_EXAMPLE_COUNT = 3;

/** What follows the count, in the singular and the plural. */
const COUNTED_TEXTS: Record<Exclude<FileProblemKind, 'cutShort'>, [string, string]> = {
  unreadableRecords: [
    'record is damaged and was left out',
    'records are damaged and were left out',
  ],
  unknownClasses: [
    "record is of a class that the file's schema doesn't have",
    "records are of classes that the file's schema doesn't have",
  ],
  missingRecords: ['record is referred to but missing', 'records are referred to but missing'],
  duplicateIds: [
    'record was replaced by a later one with the same number',
    'records were replaced by later ones with the same number',
  ],
  cycles: ['placement or assembly contains itself', 'placements or assemblies contain themselves'],
  invalidNumbers: [
    "record holds a number that isn't a number",
    "records hold numbers that aren't numbers",
  ],
  invalidText: [
    "record holds text that isn't valid UTF-8 or IFC text, so some characters may be wrong",
    "records hold text that isn't valid UTF-8 or IFC text, so some characters may be wrong",
  ],
};

export function describeFileProblem({ kind, count, examples }: FileProblem): string {
  if (kind === 'cutShort') return 'The file is cut short, so part of the model may be missing.';
  const text = COUNTED_TEXTS[kind][count === 1 ? 0 : 1];
  const prefix = count > examples.length ? 'such as ' : '';
  const exampleText = examples.length > 0 ? ` (${prefix}${examples.join(', ')})` : '';
  return `${String(count).replace(/\B(?=(\d{3})+$)/g, ',')} ${text}${exampleText}.`;
}

/** Counts `count` more occurrences of `kind` in `problems`, which holds one entry for each kind. */
export function addFileProblem(
  problems: FileProblem[],
  kind: FileProblemKind,
  example: string | null,
  count = 1,
): void {
  let problem = problems.find((candidate) => candidate.kind === kind);
  if (!problem) {
    problem = { kind, count: 0, examples: [] };
    problems.push(problem);
  }
  problem.count += count;
  const { examples } = problem;
  if (example !== null && examples.length < MAX_EXAMPLE_COUNT && !examples.includes(example)) {
    examples.push(example);
  }
}
