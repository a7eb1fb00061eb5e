import type { IfcRecord } from '../../step/ifcRecord';
import { requireRecords } from '../curves/curveAttributes';
import type { GeometryContext } from '../geometryContext';
import { buildProfile } from '../profiles/buildProfile';
import type { KeySection } from './math/sweep';

/** Pairs each of CrossSections with the frame and parameter of its CrossSectionPositions entry. */
export function readCrossSections(
  record: IfcRecord,
  context: GeometryContext,
  locateSection: (position: IfcRecord) => Omit<KeySection, 'profile'>,
): KeySection[] {
  const profiles = requireRecords(record, 'CrossSections', 2);
  const positions = requireRecords(record, 'CrossSectionPositions', profiles.length);
  return profiles.map((profile, index) => ({
    profile: buildProfile(profile, context),
    ...locateSection(positions[index]),
  }));
}
