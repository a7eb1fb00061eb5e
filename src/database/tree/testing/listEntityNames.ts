import type { EntitySet } from '../../entity-set/entitySet';
import { listEntityRows } from '../../entity-set/entitySetDao';
import type { SqlDatabase } from '../../sqlDatabase';
import { listOrderedIds } from '../../viewer/viewerDao';

/** The names in a set, by class and then in natural order. */
export async function listEntityNames(cache: SqlDatabase, entitySet: EntitySet) {
  const ids = await listOrderedIds(cache, entitySet);
  return (await listEntityRows(cache, entitySet.modelId, ids)).map((row) => row.name);
}
