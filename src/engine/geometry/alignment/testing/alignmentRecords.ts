import { formatLength, type ShapeFile } from '../../curves/testing/shapeFile';

/** `offsets` are lateral and vertical. */
export function addDistanceExpression(
  file: ShapeFile,
  curve: string,
  distance: number,
  offsets = [0, 0],
): string {
  return file.add('IfcPointByDistanceExpression', formatLength(distance), ...offsets, null, curve);
}

export function addLinearAxisPlacement(
  file: ShapeFile,
  curve: string,
  distance: number,
  offsets?: number[],
): string {
  return file.add('IfcAxis2PlacementLinear', addDistanceExpression(file, curve, distance, offsets));
}

export function addCurveSegment(
  file: ShapeFile,
  parent: string,
  length: number,
  placement = file.addPlacement2D(),
): string {
  return file.add(
    'IfcCurveSegment',
    '.CONTINUOUS.',
    placement,
    formatLength(0),
    formatLength(length),
    parent,
  );
}

/** A horizontal alignment of one segment, which leaves the origin along X. */
export function addPlanCurve(file: ShapeFile, parent = file.addLine(), length = 100): string {
  return file.add('IfcCompositeCurve', [addCurveSegment(file, parent, length)], false);
}
