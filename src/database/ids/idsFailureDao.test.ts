import { beforeAll, describe, expect, it, vi } from 'vitest';
import { runClientIds } from '../../store/ids/testing/idsFixture';
import { listOrderedIds } from '../viewer/viewerDao';
import {
  createFailureRowSource,
  createFailureSet,
  listIdsFailures,
  type FailureFilter,
} from './idsFailureDao';

vi.mock('react-native-mmkv', () => import('../../store/library/testing/standInMmkv'));

let fixture: Awaited<ReturnType<typeof runClientIds>>;
beforeAll(async () => {
  fixture = await runClientIds();
});

async function listNames(filter: FailureFilter, page = { firstSortRank: 0, limit: 10 }) {
  const failures = await listIdsFailures(
    fixture.user,
    fixture.run.id,
    { ...filter, specificationIndex: 0 },
    page,
  );
  return failures.map(({ name }) => name);
}

describe('the failures of a specification', () => {
  it('come in natural name order', async () => {
    expect(await listNames({})).toEqual(['Gable', 'Wall 2', 'Wall 10']);
  });

  it('come a page at a time', async () => {
    expect(await listNames({}, { firstSortRank: 1, limit: 1 })).toEqual(['Wall 2']);
  });

  it('narrow to one requirement', async () => {
    expect(await listNames({ requirementIndex: 1 })).toEqual(['Gable', 'Wall 10']);
  });

  it('narrow to a name in any letter case', async () => {
    expect(await listNames({ searchText: ' GAB' })).toEqual(['Gable']);
  });

  it('make a set of elements for the 3D view', async () => {
    const { services, user, run } = fixture;
    const entitySet = await createFailureSet(user, run, {
      specificationIndex: 0,
      requirementIndex: 1,
    });
    expect(await listOrderedIds(services.databases.cache, entitySet)).toEqual([12, 10]);
  });

  it('export as a row for each failed requirement', async () => {
    const source = createFailureRowSource(fixture.user, fixture.run);
    const rows: unknown[] = [];
    for (let page; (page = await source.readNextPage());) rows.push(...JSON.parse(page));
    expect([source.rowCount, rows.length]).toEqual([5, 5]);
    expect(rows.at(-1)).toEqual([
      'Walls are specified',
      'A material must be assigned',
      'No material',
      'guid-10',
      'IfcWall',
      'Wall 10',
      'Level 1',
      10,
    ]);
  });
});
