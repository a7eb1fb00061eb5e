import type { IfcClass } from '../schema/ifcSchema';

const ELEMENT_CLASSES = ['IfcElement', 'IfcSpace', 'IfcProxy'];
const EXCLUDED_CLASSES = ['IfcFeatureElementSubtraction', 'IfcVirtualElement'];

export function isElementClass(ifcClass: IfcClass): boolean {
  const isA = (className: string): boolean => ifcClass.isA(className);
  return ELEMENT_CLASSES.some(isA) && !EXCLUDED_CLASSES.some(isA);
}

/** IFC2X3 has no IfcSpatialElement. */
export function isSpatialClass(ifcClass: IfcClass): boolean {
  return ifcClass.isA('IfcSpatialElement') || ifcClass.isA('IfcSpatialStructureElement');
}

/** Folds `…StandardCase` and `…ElementedCase` into their supertype. */
export function getGroupClass(className: string): string {
  return className.replace(/(Standard|Elemented)Case$/, '');
}
