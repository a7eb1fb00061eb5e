/** The files that one tap must open. */
export const EXPECTED_EXTENSIONS = ['ifc', 'ifczip', 'ifcxml', 'ids', 'bcf'];
