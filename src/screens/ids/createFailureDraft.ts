import { IDS_TEXT } from '../../constants/text/idsText';
import type { IdsFailure } from '../../database/ids/idsFailureDao';
import { createEntitySetOfIds } from '../../database/viewer/viewerDao';
import type { SpecificationResult } from '../../engine/ids/idsResult';
import { formatEntityName } from '../../utils/formatEntityName';
import type { NoteDraft } from '../notes/noteDraft';

/** A note that names the element, and each requirement that it missed. */
export function createFailureDraft(
  modelId: string,
  specification: SpecificationResult,
  failure: IdsFailure,
): NoteDraft {
  const findings = failure.findings.map(({ requirementIndex, found }) => {
    const { expected } = specification.requirements[requirementIndex];
    return `${IDS_TEXT.required}: ${expected}\n${IDS_TEXT.found}: ${found}`;
  });
  return {
    title: `${formatEntityName(failure)}: ${specification.name}`,
    description: [...findings, specification.instructions].filter(Boolean).join('\n\n'),
    entitySet: createEntitySetOfIds(modelId, failure.hasDetail ? [failure.id] : []),
  };
}
