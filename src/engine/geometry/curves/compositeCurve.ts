import type { IfcRecord } from '../../step/ifcRecord';
import { requireRecord } from '../attributes';
import type { Vector3 } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import { requireRecords } from './curveAttributes';
import { areCoincident, isNegligible } from './math/faceting';
import type { ParametricCurve } from './math/parametricCurve';
import { PiecewiseCurve } from './math/piecewiseCurve';
import { Subcurve, reverseCurve } from './math/subcurve';
import { readBoundedCurve } from './readCurve';

function readSegment(segment: IfcRecord, context: GeometryContext): ParametricCurve {
  if (segment.isA('IfcCurveSegment')) return readBoundedCurve(segment, context);
  const parent = readBoundedCurve(requireRecord(segment, 'ParentCurve'), context);
  const curve = segment.getBoolean('SameSense') === false ? reverseCurve(parent) : parent;
  const parametricLength = segment.getNumber('ParamLength');
  return parametricLength ? new Subcurve(curve, curve.start, curve.end, parametricLength) : curve;
}

/**
 * Drops each piece whose ends coincide: beside open ones, it has zero length and is not a full
 * circle. Reverses each that meets its neighbour only the other way round: a wrong SameSense.
 */
function chainOpenPieces(pieces: ParametricCurve[], chordError: number): ParametricCurve[] {
  const chain: ParametricCurve[] = [];
  let chainEnd: Vector3 | null = null;
  for (let index = 0; index < pieces.length; index++) {
    const piece = pieces[index];
    const start = piece.getPoint(piece.start);
    const end = piece.getPoint(piece.end);
    if (areCoincident(start, end, chordError)) continue;
    let isReversed = false;
    if (chainEnd && !areCoincident(chainEnd, start, chordError)) {
      isReversed = areCoincident(chainEnd, end, chordError);
      const isFirstReversed =
        !isReversed &&
        chain.length === 1 &&
        areCoincident(chain[0].getPoint(chain[0].start), start, chordError);
      if (isFirstReversed) chain[0] = reverseCurve(chain[0]);
    }
    chain.push(isReversed ? reverseCurve(piece) : piece);
    chainEnd = isReversed ? start : end;
  }
  return chain;
}

export function readCompositeCurve(record: IfcRecord, context: GeometryContext): ParametricCurve {
  const { chordTolerance } = context;
  const segments = requireRecords(record, 'Segments');
  const pieces = segments.map((segment) => readSegment(segment, context));
  // An IfcCurveSegment has a known length, and no sense that could be wrong.
  const chain = segments[0].isA('IfcCurveSegment')
    ? pieces.filter((piece) => !isNegligible(piece.end - piece.start, chordTolerance))
    : chainOpenPieces(pieces, chordTolerance);
  return new PiecewiseCurve(chain.length > 0 ? chain : pieces, chordTolerance);
}
