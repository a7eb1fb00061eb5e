/** Builders for the STEP lines of small test models. */

/** Relationships are numbered above the ids that tests choose. */
let nextRelationshipId = 1_000_000;

function formatReferences(ids: number[]): string {
  return `(${ids.map((id) => `#${id}`).join(',')})`;
}

/** An IfcRoot record with a GUID of its own. `attributes` are those after Description. */
export function createRoot(id: number, keyword: string, name: string | null, attributes = '$') {
  return `#${id}=${keyword}('guid-${id}',$,${name === null ? '$' : `'${name}'`},$,${attributes});`;
}

export function createRelationship(keyword: string, attributes: string) {
  return createRoot(nextRelationshipId++, keyword, null, attributes);
}

export function aggregateParts(wholeId: number, ...partIds: number[]) {
  return createRelationship('IFCRELAGGREGATES', `#${wholeId},${formatReferences(partIds)}`);
}

function createLinker(keyword: string) {
  return (relatingId: number, ...relatedIds: number[]) =>
    createRelationship(keyword, `${formatReferences(relatedIds)},#${relatingId}`);
}

export const containElements = createLinker('IFCRELCONTAINEDINSPATIALSTRUCTURE');
export const assignType = createLinker('IFCRELDEFINESBYTYPE');
export const assignSet = createLinker('IFCRELDEFINESBYPROPERTIES');
export const assignMaterial = createLinker('IFCRELASSOCIATESMATERIAL');
export const assignClassification = createLinker('IFCRELASSOCIATESCLASSIFICATION');

export function createPropertySet(id: number, name: string, ...propertyIds: number[]) {
  return createRoot(id, 'IFCPROPERTYSET', name, formatReferences(propertyIds));
}

export function createQuantitySet(id: number, ...quantityIds: number[]) {
  return createRoot(id, 'IFCELEMENTQUANTITY', 'Qto', `$,${formatReferences(quantityIds)}`);
}

export function createProperty(id: number, name: string, value: string, unit = '$') {
  return `#${id}=IFCPROPERTYSINGLEVALUE('${name}',$,${value},${unit});`;
}

/** Project #1, in square and cubic metres, and in metres with `lengthPrefix`. Uses ids 1 to 5. */
export function createProject(lengthPrefix = '.MILLI.') {
  return [
    createRoot(1, 'IFCPROJECT', 'House', "$,'House on the hill','Design',$,#2"),
    '#2=IFCUNITASSIGNMENT((#3,#4,#5));',
    `#3=IFCSIUNIT(*,.LENGTHUNIT.,${lengthPrefix},.METRE.);`,
    '#4=IFCSIUNIT(*,.AREAUNIT.,$,.SQUARE_METRE.);',
    '#5=IFCSIUNIT(*,.VOLUMEUNIT.,$,.CUBIC_METRE.);',
  ];
}
