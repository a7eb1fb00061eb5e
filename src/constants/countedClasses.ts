/** The classes that have a count tile in Overview and in the report. */
export const COUNTED_CLASSES = ['IfcWall', 'IfcDoor', 'IfcWindow', 'IfcSlab', 'IfcSpace'];
