import { describe, expect, it } from 'vitest';
import { createRoot } from '../model/testing/recordLines';
import { checkRecords } from './testing/checkRecords';
import { createEntityFacet, createFacet } from './testing/idsText';

const WALL = createRoot(10, 'IFCWALL', 'North wall');
const DOOR = createRoot(11, 'IFCDOOR', 'Front door');

describe('a specification about walls', () => {
  it.each([
    ['', 'fail'],
    ['minOccurs="0" maxOccurs="unbounded"', 'pass'],
    ['minOccurs="0" maxOccurs="0"', 'pass'],
  ])('with the occurrence [%s] gives a model without walls a %s', (occurs, state) => {
    expect(checkRecords([DOOR], { occurs }).state).toBe(state);
  });

  it('lists each wall when walls are prohibited', () => {
    expect(checkRecords([WALL, DOOR], { occurs: 'minOccurs="0" maxOccurs="0"' }).found).toEqual({
      10: 'It is in the model',
    });
  });

  it('is skipped, not passed, when a requirement is unknown', () => {
    expect(checkRecords([WALL], { requirements: '<geometry/>' })).toMatchObject({
      state: 'skipped',
      skippedFacets: [{ name: 'geometry', line: 6 }],
    });
  });

  it('still checks its known requirements beside an unknown one', () => {
    expect(checkRecords([WALL], { requirements: '<geometry/><material/>' }).found).toEqual({
      10: 'No material',
    });
  });

  it('blames no wall when part of its applicability is unknown', () => {
    const applicability = `${createEntityFacet('IFCWALL')}<location/>`;
    expect(checkRecords([WALL], { applicability, requirements: '<material/>' })).toMatchObject({
      state: 'skipped',
      failedCount: 0,
    });
  });

  it('counts the subtypes that only its exact class leaves out', () => {
    const records = [
      WALL,
      createRoot(12, 'IFCWALLSTANDARDCASE', 'North wall'),
      createRoot(13, 'IFCWALLSTANDARDCASE', 'South wall'),
    ];
    const applicability =
      createEntityFacet('IFCWALL') +
      createFacet('attribute', { name: 'Name', value: 'North wall' });
    expect(checkRecords(records, { applicability })).toMatchObject({
      applicableCount: 1,
      uncheckedSubtypes: [{ className: 'IfcWallStandardCase', count: 1 }],
    });
  });
});
