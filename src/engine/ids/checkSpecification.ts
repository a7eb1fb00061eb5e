import type { IfcModel } from '../step/ifcModel';
import type { IfcRecord } from '../step/ifcRecord';
import { countUncheckedSubtypes, listApplicableRecords } from './applicability';
import type { Specification } from './document/idsDocument';
import { checkRequirement } from './facets/checkFacet';
import { describeApplicability, describeRequirement } from './facets/describeFacet';
import type {
  Finding,
  RequirementResult,
  SpecificationResult,
  SpecificationState,
} from './idsResult';
import type { ModelView } from './view/modelView';

export interface Failure {
  record: IfcRecord;
  findings: Finding[];
}

interface RequirementsCheck {
  requirements: RequirementResult[];
  failures: Failure[];
}

function checkRequirements(
  specification: Specification,
  records: IfcRecord[],
  view: ModelView,
): RequirementsCheck {
  const requirements = specification.requirements.map((requirement) => ({
    expected: describeRequirement(requirement, view),
    instructions: requirement.instructions,
    failedCount: 0,
  }));
  const failures: Failure[] = [];
  for (const record of records) {
    const findings: Finding[] = [];
    specification.requirements.forEach((requirement, requirementIndex) => {
      const found = checkRequirement(requirement, record, view);
      if (found === null) return;
      findings.push({ requirementIndex, found });
      requirements[requirementIndex].failedCount++;
    });
    if (findings.length > 0) failures.push({ record, findings });
  }
  return { requirements, failures };
}

function checkProhibition(records: IfcRecord[]): RequirementsCheck {
  const expected = 'The model must have no such element';
  const findings = [{ requirementIndex: 0, found: 'It is in the model' }];
  return {
    requirements: [{ expected, instructions: null, failedCount: records.length }],
    failures: records.map((record) => ({ record, findings })),
  };
}

function getState(
  { cardinality, skippedFacets }: Specification,
  applicableCount: number,
  failedCount: number,
): SpecificationState {
  if (skippedFacets.length > 0) return 'skipped';
  const isMissing = cardinality === 'required' && applicableCount === 0;
  return isMissing || failedCount > 0 ? 'fail' : 'pass';
}

export function checkSpecification(
  specification: Specification,
  model: IfcModel,
  view: ModelView,
): { result: SpecificationResult; failures: Failure[] } {
  const { name, description, instructions, cardinality, applicability, skippedFacets } =
    specification;
  // Without all of its applicability, a specification would fail elements outside its scope.
  const isScopeKnown = !skippedFacets.some(({ isApplicability }) => isApplicability);
  const records = isScopeKnown ? listApplicableRecords(applicability, model, view) : [];
  const { requirements, failures } =
    cardinality === 'prohibited'
      ? checkProhibition(records)
      : checkRequirements(specification, records, view);
  const result = {
    name,
    description,
    instructions,
    cardinality,
    state: getState(specification, records.length, failures.length),
    applicability: applicability.map((facet) => describeApplicability(facet, view)),
    requirements,
    applicableCount: records.length,
    failedCount: failures.length,
    skippedFacets,
    uncheckedSubtypes: isScopeKnown ? countUncheckedSubtypes(applicability, model, view) : [],
  };
  return { result, failures };
}
