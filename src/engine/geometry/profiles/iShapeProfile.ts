import type { IfcRecord } from '../../step/ifcRecord';
import { requirePositive } from '../curves/curveAttributes';
import type { Profile } from '../forms/profile';
import type { GeometryContext } from '../geometryContext';
import { addLeftHalf, createOutlineProfile, type Corner } from './math/outline';
import { readSlope } from './slope';

interface Flange {
  width: number;
  /** For a sloped flange, midway between the web and the tip. */
  thickness: number;
  filletRadius: number | null;
  edgeRadius: number | null;
  slope: number;
}

/** The right side of a bottom flange, from its underside to the web. */
function listFlangeCorners(flange: Flange, webX: number, bottom: number): Corner[] {
  const x = flange.width / 2;
  const rise = Math.min(((x - webX) / 2) * flange.slope, flange.thickness);
  return [
    [x, bottom],
    [x, bottom + flange.thickness - rise, flange.edgeRadius],
    [webX, bottom + flange.thickness + rise, flange.filletRadius],
  ];
}

function createIShape(
  record: IfcRecord,
  bottomFlange: Flange,
  topFlange: Flange,
  context: GeometryContext,
): Profile {
  const bottom = -requirePositive(record, 'OverallDepth') / 2;
  const webX = requirePositive(record, 'WebThickness') / 2;
  const topCorners = listFlangeCorners(topFlange, webX, bottom).map(([x, y, radius]): Corner => [
    x,
    -y,
    radius,
  ]);
  const rightHalf = [...listFlangeCorners(bottomFlange, webX, bottom), ...topCorners.reverse()];
  return createOutlineProfile(addLeftHalf(rightHalf), context);
}

function readSymmetricFlange(record: IfcRecord, context: GeometryContext): Flange {
  return {
    width: requirePositive(record, 'OverallWidth'),
    thickness: requirePositive(record, 'FlangeThickness'),
    filletRadius: record.getNumber('FilletRadius'),
    edgeRadius: record.getNumber('FlangeEdgeRadius'),
    slope: readSlope(record, 'FlangeSlope', context),
  };
}

function readAsymmetricFlange(
  record: IfcRecord,
  side: 'Bottom' | 'Top',
  thickness: number,
  context: GeometryContext,
): Flange {
  return {
    width: requirePositive(record, `${side}FlangeWidth`),
    thickness,
    filletRadius: record.getNumber(`${side}FlangeFilletRadius`),
    edgeRadius: record.getNumber(`${side}FlangeEdgeRadius`),
    slope: readSlope(record, `${side}FlangeSlope`, context),
  };
}

export function buildIShapeProfile(record: IfcRecord, context: GeometryContext): Profile {
  const flange = readSymmetricFlange(record, context);
  return createIShape(record, flange, flange, context);
}

export function buildAsymmetricIShapeProfile(record: IfcRecord, context: GeometryContext): Profile {
  // In IFC2X3 the class inherits its bottom flange from IfcIShapeProfileDef.
  const bottomFlange = record.isA('IfcIShapeProfileDef')
    ? readSymmetricFlange(record, context)
    : readAsymmetricFlange(
        record,
        'Bottom',
        requirePositive(record, 'BottomFlangeThickness'),
        context,
      );
  const topThickness = record.getNumber('TopFlangeThickness') ?? bottomFlange.thickness;
  return createIShape(
    record,
    bottomFlange,
    readAsymmetricFlange(record, 'Top', topThickness, context),
    context,
  );
}
