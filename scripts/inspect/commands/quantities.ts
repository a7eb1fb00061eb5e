import {
  DEFAULT_QUANTITY_FILTER,
  listQuantityRows,
} from '../../../src/database/quantities/quantitiesDao';
import { openModelFile, withDatabases } from '../cachedModel';

export function inspectQuantities(filePath: string): Promise<object> {
  return withDatabases(async (databases) => {
    const { modelId } = await openModelFile(filePath, databases);
    const rows = await listQuantityRows(databases.cache, modelId, DEFAULT_QUANTITY_FILTER);
    return {
      rows: rows.map(({ type, count, noData, area, areaUnit, volume, volumeUnit }) => ({
        type,
        count,
        noData,
        area,
        areaUnit: areaUnit || null,
        volume,
        volumeUnit: volumeUnit || null,
      })),
    };
  });
}
