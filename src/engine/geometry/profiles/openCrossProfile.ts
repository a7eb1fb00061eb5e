import type { IfcRecord } from '../../step/ifcRecord';
import { StepTypedValue } from '../../step/stepValue';
import { readPoint } from '../attributes';
import type { Profile } from '../forms/profile';
import type { GeometryContext } from '../geometryContext';
import { createInvalidAttributeError } from '../shapeError';
import { createOpenProfile } from './math/rings';

function readTags(record: IfcRecord, vertexCount: number): string[] | undefined {
  const values = record.getValue('Tags');
  if (!Array.isArray(values) || values.length !== vertexCount) return undefined;
  return values.map((value) => String(value instanceof StepTypedValue ? value.value : value));
}

/** Each slope is an angle from the profile's X axis, which points left, toward its Y axis. */
export function buildOpenCrossProfile(record: IfcRecord, context: GeometryContext): Profile {
  const widths = record.getNumbers('Widths').map(Math.abs);
  const slopes = record.getNumbers('Slopes');
  if (widths.length === 0 || slopes.length !== widths.length)
    throw createInvalidAttributeError(record, 'Widths');
  const areWidthsHorizontal = record.getBoolean('HorizontalWidths') ?? true;
  let [x, y] = readPoint(record, 'OffsetPoint', context) ?? [0, 0];
  const points = [x, y];
  widths.forEach((width, index) => {
    const angle = slopes[index] * context.radiansPerUnit;
    const length = areWidthsHorizontal ? width / Math.abs(Math.cos(angle)) : width;
    x += length * Math.cos(angle);
    y += length * Math.sin(angle);
    points.push(x, y);
  });
  const vertexCount = widths.length + 1;
  const smoothFlags = Array<boolean>(vertexCount).fill(false);
  return createOpenProfile({ points, smoothFlags, tags: readTags(record, vertexCount) });
}
