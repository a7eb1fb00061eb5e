import { describe, expect, it } from 'vitest';
import { deleteCachedRows } from '../cacheDatabase';
import { HOSTILE_NAMES } from '../entities/testing/hostileNames';
import { deleteModelFile } from '../library/libraryDao';
import {
  deleteComparison,
  getComparison,
  listChangedIds,
  listChanges,
  listComparisons,
  listElementChanges,
} from './compareDao';
import { compareModels } from './compareModels';
import { matchEntity } from './counterpartDao';
import {
  compareRevisions,
  createWalls,
  MODEL_IDS,
  openRevisions,
} from './testing/compareTestModels';

const STORED_ROWS = 'SELECT id FROM comparisons UNION ALL SELECT id FROM comparison_pages';

/** The renamed wall is record 100 in A and record 101 in B. */
function compareRenamedWall() {
  return compareRevisions(createWalls('Old'), [
    ...createWalls('TÜR'),
    { name: 'New', guid: 'Old' },
  ]);
}

describe('a stored comparison', () => {
  it('outlives the parsed tables', async () => {
    const { cache, listFields } = await compareRenamedWall();
    await deleteCachedRows(cache, MODEL_IDS.A);
    await deleteCachedRows(cache, MODEL_IDS.B);
    expect(await listFields('modified')).toEqual([['name', 'Old', 'New']]);
  });

  it('has its data results before its shapes', async () => {
    const databases = await openRevisions([], createWalls('North'));
    const id = await compareModels(databases, MODEL_IDS);
    const comparison = await getComparison(databases.user, id);
    expect(comparison).toMatchObject({ hasShapes: false, counts: { added: 1 } });
  });

  it('replaces the earlier one of the same pair, but not that of the swapped pair', async () => {
    const databases = await compareRenamedWall();
    const swappedId = await compareModels(databases, { A: MODEL_IDS.B, B: MODEL_IDS.A });
    const repeatedId = await compareModels(databases, MODEL_IDS);
    const comparisons = await listComparisons(databases.user);
    expect(comparisons.map(({ id }) => id)).toEqual([repeatedId, swappedId]);
  });

  it('leaves no row when it is deleted', async () => {
    const { user, id } = await compareRenamedWall();
    await deleteComparison(user, id);
    expect(await user.getAllAsync(STORED_ROWS, [])).toEqual([]);
  });

  it('is deleted with model B', async () => {
    const { user } = await compareRenamedWall();
    await deleteModelFile(user, MODEL_IDS.B);
    expect(await user.getAllAsync(STORED_ROWS, [])).toEqual([]);
  });

  it('leaves no row when it is cancelled halfway', async () => {
    const databases = await openRevisions([], createWalls('North'));
    const run = compareModels(databases, MODEL_IDS, (fraction) => {
      if (fraction >= 0.5) throw new Error('cancelled');
    });
    await expect(run).rejects.toThrow('cancelled');
    expect(await databases.user.getAllAsync(STORED_ROWS, [])).toEqual([]);
  });
});

describe('reading changes', () => {
  it('keeps their order across stored pages', async () => {
    const names = Array.from({ length: 3002 }, (_, index) => `Wall ${3002 - index}`);
    const { user, id } = await compareRevisions([], createWalls(...names));
    const changes = await listChanges(user, id, { kind: 'added', offset: 2999, limit: 2 });
    expect(changes.map(({ name }) => name)).toEqual(['Wall 3000', 'Wall 3001']);
  });

  it('searches names in any letter case', async () => {
    const { user, id } = await compareRevisions([], createWalls('TÜR', 'Wand'));
    const changes = await listChanges(user, id, { kind: 'added', searchTerm: 'tür' });
    expect(changes.map(({ name }) => name)).toEqual(['TÜR']);
  });

  it('does not match two letters that a GUID holds by chance', async () => {
    const { user, id } = await compareRevisions(
      [],
      [{ name: 'Guest WC' }, { name: 'Wall', guid: '2O2Fr$t4X7Zf8NOew3FLwc' }],
    );
    const changes = await listChanges(user, id, { kind: 'added', searchTerm: 'wc' });
    expect(changes.map(({ name }) => name)).toEqual(['Guest WC']);
  });

  it('keeps any name as text', async () => {
    const { listNames } = await compareRevisions([], createWalls(...HOSTILE_NAMES, '[1]'));
    expect((await listNames('added')).sort()).toEqual([...HOSTILE_NAMES, '[1]'].sort());
  });

  it('gives the record numbers of changed elements in both models', async () => {
    const { user, id } = await compareRenamedWall();
    expect(await listChangedIds(user, id, 'modified')).toEqual({ A: [100], B: [101] });
    expect(await listChangedIds(user, id, 'added')).toEqual({ A: [], B: [100] });
  });

  it('finds the changes of an element that is selected in A', async () => {
    const { user, id } = await compareRenamedWall();
    const changes = await listElementChanges(user, id, { side: 'A', id: 100, guid: 'Old' });
    expect(changes).toMatchObject([{ kind: 'modified', name: 'New' }]);
  });
});

describe('the counterpart of an element', () => {
  it('is the one with its GUID, whatever its record number', async () => {
    const { cache } = await compareRenamedWall();
    const match = await matchEntity(cache, MODEL_IDS.A, 100, MODEL_IDS.B);
    expect(match.counterpartId).toBe(101);
  });

  it('is unknown when the other model repeats its GUID', async () => {
    const { cache } = await openRevisions(createWalls('Twin'), createWalls('Twin', 'Twin'));
    const match = await matchEntity(cache, MODEL_IDS.A, 100, MODEL_IDS.B);
    expect(match.counterpartId).toBeNull();
  });
});
