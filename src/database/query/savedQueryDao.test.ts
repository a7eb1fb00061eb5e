import { describe, expect, it } from 'vitest';
import { HOSTILE_NAMES } from '../entities/testing/hostileNames';
import { createSqlJsDatabases } from '../testing/sqlJsDatabase';
import type { QueryRow } from './queryRow';
import { deleteSavedQuery, listSavedQueries, renameSavedQuery, saveQuery } from './savedQueryDao';

const WALL_ROW: QueryRow = {
  type: 'IfcWall',
  propName: 'IsExternal',
  operator: 'equals',
  value: 'true',
};
const DOOR_ROW: QueryRow = { ...WALL_ROW, type: 'IfcDoor' };

async function createSavedQuery(name = 'External') {
  const { user } = await createSqlJsDatabases();
  await saveQuery(user, name, [WALL_ROW]);
  const [query] = await listSavedQueries(user);
  return { user, query };
}

describe('a saved query', () => {
  it.each(HOSTILE_NAMES)('keeps its rows and the name %s', async (name) => {
    const { query } = await createSavedQuery(name);
    expect(query).toMatchObject({ name, rows: [WALL_ROW] });
  });

  it('is replaced by one that is saved under its name', async () => {
    const { user, query } = await createSavedQuery();
    await saveQuery(user, query.name, [DOOR_ROW]);
    expect(await listSavedQueries(user)).toEqual([{ ...query, rows: [DOOR_ROW] }]);
  });

  it('can be renamed', async () => {
    const { user, query } = await createSavedQuery();
    await renameSavedQuery(user, query.id, 'Envelope');
    expect(await listSavedQueries(user)).toEqual([{ ...query, name: 'Envelope' }]);
  });

  it('is deleted without the others', async () => {
    const { user, query } = await createSavedQuery();
    await saveQuery(user, 'Doors', [DOOR_ROW]);
    await deleteSavedQuery(user, query.id);
    expect(await listSavedQueries(user)).toMatchObject([{ name: 'Doors' }]);
  });
});
