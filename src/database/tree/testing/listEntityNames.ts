import type { EntitySet } from '../../entity-set/entitySet';
import { listEntityGroups, listEntityRows } from '../../entity-set/entitySetDao';
import type { SqlDatabase } from '../../sqlDatabase';

/** The names in a set, by class and then in natural order. */
export async function listEntityNames(cache: SqlDatabase, entitySet: EntitySet) {
  const groups = await listEntityGroups(cache, entitySet);
  const ids = groups.flatMap((group) => group.ids);
  return (await listEntityRows(cache, entitySet.modelId, ids)).map((row) => row.name);
}
