import { getSignedArea } from '../signedArea';
import type { StepReference } from '../step/stepValue';
import type { IfcWriter } from './ifcWriter';
import { createRectangle, type PlanPoint } from './planGeometry';

export type Point3 = [number, number, number];

/** A coordinate system within its parent's. Omitted parts are the parent's own. */
export interface Axes {
  origin?: Point3;
  xAxis?: Point3;
  zAxis?: Point3;
}

export interface SurfaceStyle {
  name: string;
  /** Each channel is between 0 and 1. */
  rgb: Point3;
  transparency?: number;
}

/** `outline` in the xy plane of `axes`, extruded along their z axis. */
export interface Prism {
  outline: PlanPoint[];
  holes?: PlanPoint[][];
  depth: number;
  axes?: Axes;
  style?: SurfaceStyle;
}

export function createBox(min: Point3, max: Point3, style?: SurfaceStyle): Prism {
  return {
    outline: createRectangle([min[0], min[1]], [max[0], max[1]]),
    depth: max[2] - min[2],
    axes: { origin: [0, 0, min[2]] },
    style,
  };
}

/** A prism whose `outline` is drawn in x and z, and which runs from `minY` to `maxY`. */
export function createUprightPrism(
  outline: PlanPoint[],
  minY: number,
  maxY: number,
  style?: SurfaceStyle,
): Prism {
  return { outline, depth: maxY - minY, axes: { origin: [0, maxY, 0], zAxis: [0, -1, 0] }, style };
}

export function addAxes(writer: IfcWriter, axes: Axes = {}): StepReference {
  return writer.add('IfcAxis2Placement3D', {
    Location: writer.add('IfcCartesianPoint', { Coordinates: axes.origin ?? [0, 0, 0] }),
    Axis: writer.add('IfcDirection', { DirectionRatios: axes.zAxis ?? [0, 0, 1] }),
    RefDirection: writer.add('IfcDirection', { DirectionRatios: axes.xAxis ?? [1, 0, 0] }),
  });
}

/** Some readers add a void's volume unless it winds the opposite way to its outer curve. */
function addClosedPolyline(
  writer: IfcWriter,
  polygon: PlanPoint[],
  winding: 'clockwise' | 'counterClockwise',
): StepReference {
  const currentWinding = getSignedArea(polygon.flat()) < 0 ? 'clockwise' : 'counterClockwise';
  const vertices = currentWinding === winding ? polygon : [...polygon].reverse();
  const points = vertices.map((point) => writer.add('IfcCartesianPoint', { Coordinates: point }));
  return writer.add('IfcPolyline', { Points: [...points, points[0]] });
}

function addProfile(writer: IfcWriter, { outline, holes }: Prism): StepReference {
  const attributes = {
    ProfileType: 'AREA',
    OuterCurve: addClosedPolyline(writer, outline, 'counterClockwise'),
  };
  if (!holes) return writer.add('IfcArbitraryClosedProfileDef', attributes);
  return writer.add('IfcArbitraryProfileDefWithVoids', {
    ...attributes,
    InnerCurves: holes.map((hole) => addClosedPolyline(writer, hole, 'clockwise')),
  });
}

function addSurfaceStyle(writer: IfcWriter, style: SurfaceStyle): StepReference {
  const [red, green, blue] = style.rgb;
  const shading = writer.add('IfcSurfaceStyleShading', {
    SurfaceColour: writer.add('IfcColourRgb', { Red: red, Green: green, Blue: blue }),
    Transparency: style.transparency ?? 0,
  });
  return writer.add('IfcSurfaceStyle', { Name: style.name, Side: 'BOTH', Styles: [shading] });
}

export function addPrism(writer: IfcWriter, prism: Prism): StepReference {
  const solid = writer.addUnique('IfcExtrudedAreaSolid', {
    SweptArea: addProfile(writer, prism),
    Position: addAxes(writer, prism.axes),
    ExtrudedDirection: writer.add('IfcDirection', { DirectionRatios: [0, 0, 1] }),
    Depth: prism.depth,
  });
  if (prism.style) {
    writer.add('IfcStyledItem', { Item: solid, Styles: [addSurfaceStyle(writer, prism.style)] });
  }
  return solid;
}
