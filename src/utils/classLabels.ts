/** Classes whose name, split into words, is not what people call them. */
const LABEL_OVERRIDES = new Map([
  ['IfcBuildingStorey', 'Storey'],
  ['IfcBuildingElementProxy', 'Generic Element'],
  ['IfcBuildingElementPart', 'Element Part'],
  ['IfcElementAssembly', 'Assembly'],
  ['IfcFurnishingElement', 'Furnishing'],
  ['IfcOpeningElement', 'Opening'],
]);

const UNCOUNTABLE_ENDING = /(Furniture|Equipment|Information|Data|Soil|[^sui]s)$/;

/** "Wall" for IfcWall and IfcWallStandardCase. A class outside the schema keeps the file's name. */
export function getClassLabel(className: string): string {
  if (!className.startsWith('Ifc')) return className;
  return (
    LABEL_OVERRIDES.get(className) ??
    className
      .slice('Ifc'.length)
      .replace(/(Standard|Elemented)Case$/, '')
      .replace(/([a-z])([A-Z\d])/g, '$1 $2')
      .replace(/([A-Z\d])([A-Z][a-z])/g, '$1 $2')
  );
}

export function getPluralClassLabel(className: string): string {
  const label = getClassLabel(className);
  const isRelationship = label.startsWith('Rel ');
  if (label === className || isRelationship || UNCOUNTABLE_ENDING.test(label)) return label;
  if (!/[a-z]$/.test(label)) return label;
  if (/[^aeiou]y$/.test(label)) return `${label.slice(0, -1)}ies`;
  if (label.endsWith('is')) return `${label.slice(0, -2)}es`;
  return /(s|x|ch|sh)$/.test(label) ? `${label}es` : `${label}s`;
}

/** The label that follows a figure: "1 Door", but "0 Doors". */
export function getCountedClassLabel(className: string, count: number): string {
  return count === 1 ? getClassLabel(className) : getPluralClassLabel(className);
}

export function compareByClassLabel(
  first: { className: string },
  second: { className: string },
): number {
  return getClassLabel(first.className).localeCompare(getClassLabel(second.className));
}
