import { MAX_NESTING_DEPTH } from '../../limits';
import type { IfcRecord } from '../../step/ifcRecord';
import { readAlignmentCurve } from '../alignment/alignmentCurve';
import { readCurveSegment } from '../alignment/curveSegment';
import { readCurveSegment2D } from '../alignment/curveSegment2D';
import { readGradientCurve } from '../alignment/gradientCurve';
import { readOffsetCurveByDistances } from '../alignment/offsetCurveByDistances';
import { readSegmentedReferenceCurve } from '../alignment/segmentedReferenceCurve';
import { requireRecord } from '../attributes';
import type { GeometryContext } from '../geometryContext';
import { SHAPE_PROBLEMS, ShapeError, createInvalidAttributeError } from '../shapeError';
import { readBSplineCurve } from './bSplineCurve';
import { requireClassEntry } from './classTable';
import { readCompositeCurve } from './compositeCurve';
import { readCircle, readEllipse } from './conic';
import { readIndexedPolyCurve } from './indexedPolyCurve';
import { readLine, readPolyline } from './line';
import { isBounded, type ParametricCurve } from './math/parametricCurve';
import { checkPartCount } from './math/sizeLimit';
import { readOffsetCurve } from './offsetCurve';
import { readPolynomialCurve } from './polynomialCurve';
import { readSpiral } from './spiral';
import { readPcurve, readSurfaceCurve } from './surfaceCurve';
import { readTrimmedCurve } from './trimmedCurve';

type CurveReader = (record: IfcRecord, context: GeometryContext) => ParametricCurve;

const curveReaders: Record<string, CurveReader> = {
  IfcAlignmentCurve: readAlignmentCurve,
  IfcBSplineCurve: readBSplineCurve,
  IfcCircle: readCircle,
  IfcCompositeCurve: readCompositeCurve,
  IfcCurveSegment: readCurveSegment,
  IfcCurveSegment2D: readCurveSegment2D,
  IfcEllipse: readEllipse,
  IfcGradientCurve: readGradientCurve,
  IfcIndexedPolyCurve: readIndexedPolyCurve,
  IfcLine: readLine,
  IfcOffsetCurve2D: readOffsetCurve,
  IfcOffsetCurve3D: readOffsetCurve,
  IfcOffsetCurveByDistances: readOffsetCurveByDistances,
  IfcPcurve: readPcurve,
  IfcPolyline: readPolyline,
  IfcPolynomialCurve: readPolynomialCurve,
  IfcSegmentedReferenceCurve: readSegmentedReferenceCurve,
  IfcSpiral: readSpiral,
  IfcSurfaceCurve: readSurfaceCurve,
  IfcTrimmedCurve: readTrimmedCurve,
};

/** Composite curves that share their parts can stand for more segments than could be read. */
const MAX_NESTED_CURVE_COUNT = 100_000;

let nestingDepth = 0;
let nestedCurveCount = 0;

/** The exact form of any IfcCurve. */
export function readCurve(record: IfcRecord, context: GeometryContext): ParametricCurve {
  if (nestingDepth >= MAX_NESTING_DEPTH) throw new ShapeError(SHAPE_PROBLEMS.nestedShape);
  nestedCurveCount = nestingDepth === 0 ? 0 : nestedCurveCount + 1;
  checkPartCount(nestedCurveCount, MAX_NESTED_CURVE_COUNT);
  nestingDepth++;
  try {
    return requireClassEntry(curveReaders, record)(record, context);
  } finally {
    nestingDepth--;
  }
}

export function requireCurve(
  record: IfcRecord,
  attributeName: string,
  context: GeometryContext,
): ParametricCurve {
  return readCurve(requireRecord(record, attributeName), context);
}

export function readBoundedCurve(record: IfcRecord, context: GeometryContext): ParametricCurve {
  const curve = readCurve(record, context);
  if (!isBounded(curve)) throw createInvalidAttributeError(record, 'end points');
  return curve;
}
