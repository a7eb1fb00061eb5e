import { createFaultSet, getAudit } from '../../../src/database/audit/auditDao';
import { openModelFile, withDatabases } from '../cachedModel';

export function inspectAudit(filePath: string): Promise<object> {
  return withDatabases(async (databases) => {
    const { modelId } = await openModelFile(filePath, databases);
    const { results } = await getAudit(databases.cache, modelId);
    const checks = results.map(async ({ check, count, percent, state }) => {
      const { idQuery, params } = createFaultSet(modelId, check);
      const faults = await databases.cache.getAllAsync<{ id: number }>(idQuery, params);
      return { modelId, check, count, percent, state, entityIds: faults.map(({ id }) => id) };
    });
    return { checks: await Promise.all(checks) };
  });
}
