/** Builders for the XML of small IDS files. A parameter that starts with `<` is used as it is. */

export function createRestriction(limits: Record<string, string | string[]>, base = 'string') {
  const children = Object.entries(limits).flatMap(([name, values]) =>
    [values].flat().map((value) => `<xs:${name} value="${value}"/>`),
  );
  return `<xs:restriction base="xs:${base}">${children.join('')}</xs:restriction>`;
}

export function createFacet(
  kind: string,
  parameters: Record<string, string> = {},
  attributes = '',
) {
  const children = Object.entries(parameters).map(([name, value]) => {
    const content = value.startsWith('<') ? value : `<simpleValue>${value}</simpleValue>`;
    return `<${name}>${content}</${name}>`;
  });
  return `<${kind} ${attributes}>${children.join('')}</${kind}>`;
}

export function createEntityFacet(name: string) {
  return createFacet('entity', { name });
}

export interface SpecificationParts {
  name?: string;
  /** Attributes of `<specification>`. */
  attributes?: string;
  /** Attributes of `<applicability>`. */
  occurs?: string;
  applicability?: string;
  requirements?: string;
}

/** It applies to IFCWALL unless `applicability` is given. */
function createSpecification({
  name = 'Walls',
  attributes = '',
  occurs = '',
  applicability = createEntityFacet('IFCWALL'),
  requirements = '',
}: SpecificationParts) {
  return `<specification name="${name}" ifcVersion="IFC4" ${attributes}>
<applicability ${occurs}>${applicability}</applicability>
<requirements>${requirements}</requirements>
</specification>`;
}

/** The first specification is on line 4, its applicability on line 5 and its requirements on 6. */
export function createIdsText(specifications: SpecificationParts[], version = '1.0') {
  const namespace = 'http://standards.buildingsmart.org/IDS';
  const rootAttributes = [
    `xmlns="${namespace}"`,
    'xmlns:xs="http://www.w3.org/2001/XMLSchema"',
    'xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"',
    `xsi:schemaLocation="${namespace} ${namespace}/${version}/ids.xsd"`,
  ];
  return `<ids ${rootAttributes.join(' ')}>
<info><title>Client requirements</title></info>
<specifications>
${specifications.map(createSpecification).join('\n')}
</specifications>
</ids>`;
}
