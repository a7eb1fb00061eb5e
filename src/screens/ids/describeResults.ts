import { IDS_TEXT } from '../../constants/text/idsText';
import type { SpecificationResult, SpecificationState } from '../../engine/ids/idsResult';
import { formatCount } from '../../utils/formatNumber';

export const STATES = ['pass', 'fail', 'skipped'] as const;
export const STATE_TONES = { pass: 'pass', fail: 'fail', skipped: 'warn' } as const;

interface Caveat {
  title?: string;
  message: string;
}

export function countInState(
  specifications: SpecificationResult[],
  state: SpecificationState,
): number {
  return specifications.filter((specification) => specification.state === state).length;
}

export function describeRun(specifications: SpecificationResult[]): string {
  const failedCount = countInState(specifications, 'fail');
  return failedCount > 0
    ? IDS_TEXT.failingSpecifications(failedCount, specifications.length)
    : IDS_TEXT.passingSpecifications(countInState(specifications, 'pass'), specifications.length);
}

export function describeOutcome({
  state,
  cardinality,
  applicableCount,
  failedCount,
}: SpecificationResult): string {
  if (failedCount > 0) {
    return cardinality === 'prohibited'
      ? IDS_TEXT.prohibitedElements(failedCount)
      : IDS_TEXT.failingElements(failedCount, applicableCount);
  }
  if (state === 'skipped')
    return applicableCount > 0 ? IDS_TEXT.partlyChecked : IDS_TEXT.notChecked;
  return applicableCount > 0
    ? IDS_TEXT.passingElements(applicableCount)
    : IDS_TEXT.nothingApplies[cardinality];
}

export function countUncheckedElements({ uncheckedSubtypes }: SpecificationResult): number {
  return uncheckedSubtypes.reduce((total, { count }) => total + count, 0);
}

/** Says what the check left out: skipped facets, and subtypes of an exact class. */
export function listCaveats(specification: SpecificationResult): Caveat[] {
  const { skippedFacets, uncheckedSubtypes } = specification;
  const caveats: Caveat[] = skippedFacets.map(({ name, line }) => ({
    message: IDS_TEXT.skippedFacet(name, line),
  }));
  if (uncheckedSubtypes.length > 0) {
    const classCounts = uncheckedSubtypes.map(
      ({ className, count }) => `${className} (${formatCount(count)})`,
    );
    caveats.push({
      title: IDS_TEXT.uncheckedTitle(countUncheckedElements(specification)),
      message: IDS_TEXT.uncheckedDetail(classCounts.join(', ')),
    });
  }
  return caveats;
}
