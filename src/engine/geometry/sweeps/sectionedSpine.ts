import type { IfcRecord } from '../../step/ifcRecord';
import { requireRecord } from '../attributes';
import { isClosedCurve } from '../curves/math/trimCurve';
import { readBoundedCurve } from '../curves/readCurve';
import type { Mesh } from '../forms/mesh';
import { getColumn } from '../forms/transform';
import type { GeometryContext } from '../geometryContext';
import { readAxisPlacement } from '../placement/axisPlacement';
import { readCrossSections } from './crossSections';
import { orientWithoutTwist, sweepSections } from './math/sweep';

export function buildSectionedSpine(record: IfcRecord, context: GeometryContext): Mesh {
  const spine = readBoundedCurve(requireRecord(record, 'SpineCurve'), context);
  const sections = readCrossSections(record, context, (position) => {
    const frame = readAxisPlacement(position, context);
    return { frame, parameter: spine.findParameter(getColumn(frame, 3)) };
  });
  if (isClosedCurve(spine, context.chordTolerance)) {
    sections[0].parameter = spine.start;
    sections[sections.length - 1].parameter = spine.end;
  }
  return sweepSections(spine, sections, orientWithoutTwist, context);
}
