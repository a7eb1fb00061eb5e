import type { IfcRecord } from '../../step/ifcRecord';
import { requireRecord } from '../attributes';
import type { GeometryContext } from '../geometryContext';
import { requireRecords } from './curveAttributes';
import { areCoincident } from './math/faceting';
import type { ParametricCurve } from './math/parametricCurve';
import { PiecewiseCurve } from './math/piecewiseCurve';
import { Subcurve, reverseCurve } from './math/subcurve';
import { isClosedCurve } from './math/trimCurve';
import { readBoundedCurve } from './readCurve';

function readSegment(segment: IfcRecord, context: GeometryContext): ParametricCurve {
  if (segment.isA('IfcCurveSegment')) return readBoundedCurve(segment, context);
  const parent = readBoundedCurve(requireRecord(segment, 'ParentCurve'), context);
  const curve = segment.getBoolean('SameSense') === false ? reverseCurve(parent) : parent;
  const parametricLength = segment.getNumber('ParamLength');
  return parametricLength ? new Subcurve(curve, curve.start, curve.end, parametricLength) : curve;
}

/** Reverses each piece that meets its neighbour only the other way round: a wrong SameSense. */
function orientPieces(pieces: ParametricCurve[], chordError: number): void {
  for (let index = 1; index < pieces.length; index++) {
    const previous = pieces[index - 1];
    const piece = pieces[index];
    const isJoined = (previousParameter: number, parameter: number): boolean =>
      areCoincident(previous.getPoint(previousParameter), piece.getPoint(parameter), chordError);
    if (isJoined(previous.end, piece.start)) continue;
    if (isJoined(previous.end, piece.end)) pieces[index] = reverseCurve(piece);
    else if (index === 1 && isJoined(previous.start, piece.start))
      pieces[0] = reverseCurve(previous);
  }
}

export function readCompositeCurve(record: IfcRecord, context: GeometryContext): ParametricCurve {
  const { chordTolerance } = context;
  const pieces = requireRecords(record, 'Segments').map((segment) => readSegment(segment, context));
  // Beside open segments, one whose ends coincide has zero length: it is not a full circle.
  const openPieces = pieces.filter((piece) => !isClosedCurve(piece, chordTolerance));
  orientPieces(openPieces, chordTolerance);
  return new PiecewiseCurve(openPieces.length > 0 ? openPieces : pieces, chordTolerance);
}
