import { listElementFacts } from '../../../src/database/model/elementFactsDao';
import { openModelFile, withDatabases } from '../cachedModel';

export function inspectFacts(filePath: string): Promise<object> {
  return withDatabases(async (databases) => {
    const { modelId, summary } = await openModelFile(filePath, databases);
    return {
      schema: summary.schema,
      entityCount: summary.entityCount,
      project: summary.project?.name ?? null,
      problems: summary.problems.map(({ message }) => message),
      elements: await listElementFacts(databases.cache, modelId),
    };
  });
}
