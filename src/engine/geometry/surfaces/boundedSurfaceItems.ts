import type { IfcRecord } from '../../step/ifcRecord';
import { requireNumber, requireRecord } from '../attributes';
import { readPosition } from '../curves/curveAttributes';
import { facetCurve } from '../curves/math/parametricCurve';
import { getPeriodicSpan } from '../curves/math/trimCurve';
import { removeRepeatedPoints } from '../curves/math/vector';
import { readBoundedCurve } from '../curves/readCurve';
import { Mesh } from '../forms/mesh';
import type { GeometryContext } from '../geometryContext';
import { buildBoundedArea } from '../profiles/arbitraryProfile';
import { addSectionFaces } from '../sweeps/math/loft';
import { getPeriod, type SurfaceAxis } from './math/parametricSurface';
import { createNaturalLoop, createRectangularLoop } from './math/surfaceLoops';
import { addSurfacePatch } from './math/surfacePatch';
import { addTrimmedFace } from './math/trimmedFace';
import { readSurface, requireSurface } from './readSurface';

/** The boundaries are in the plane's own coordinates. */
export function buildCurveBoundedPlane(record: IfcRecord, context: GeometryContext): Mesh {
  const mesh = new Mesh();
  addSectionFaces(mesh, {
    profile: buildBoundedArea(record, 'OuterBoundary', 'InnerBoundaries', context),
    frame: readPosition(requireRecord(record, 'BasisSurface'), context),
  });
  return mesh;
}

export function buildCurveBoundedSurface(record: IfcRecord, context: GeometryContext): Mesh {
  const { chordTolerance } = context;
  const loops = record.getRecords('Boundaries').map((curve) => {
    const points = facetCurve(readBoundedCurve(curve, context)).map((vertex) => vertex.point);
    return removeRepeatedPoints(points, context.pointTolerance);
  });
  const boundary = {
    loops,
    isSameSense: true,
    hasNaturalOutline: record.getBoolean('ImplicitOuter') === true,
  };
  const mesh = new Mesh();
  addTrimmedFace(mesh, requireSurface(record, 'BasisSurface', context), boundary, chordTolerance);
  return mesh;
}

/** On a closed axis the sense selects the way round, which may cross the seam. */
function readTrimRange(
  record: IfcRecord,
  axisName: 'U' | 'V',
  axis: SurfaceAxis,
): [number, number] {
  const from = requireNumber(record, `${axisName}1`);
  const to = requireNumber(record, `${axisName}2`);
  if (!axis.isClosed) return [from, to];
  const sign = record.getBoolean(`${axisName}sense`) === false ? -1 : 1;
  return [from, from + sign * getPeriodicSpan((to - from) * sign, getPeriod(axis))];
}

export function buildRectangularTrimmedSurface(record: IfcRecord, context: GeometryContext): Mesh {
  const surface = requireSurface(record, 'BasisSurface', context);
  const [u1, u2] = readTrimRange(record, 'U', surface.axes[0]);
  const [v1, v2] = readTrimRange(record, 'V', surface.axes[1]);
  const mesh = new Mesh();
  addSurfacePatch(mesh, surface, [createRectangularLoop(surface, [u1, v1], [u2, v2])]);
  return mesh;
}

/** A B-spline surface, a sphere or a torus, which are finite without trimming. */
export function buildWholeSurface(record: IfcRecord, context: GeometryContext): Mesh {
  const surface = readSurface(record, context);
  const mesh = new Mesh();
  addSurfacePatch(mesh, surface, [createNaturalLoop(surface)]);
  return mesh;
}
