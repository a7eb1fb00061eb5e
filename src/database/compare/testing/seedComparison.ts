import { openTestBuilding } from '../../entities/testing/testBuilding';
import type { SqlDatabase } from '../../sqlDatabase';
import { compareModels } from '../compareModels';

/** Stores a comparison of the Library's models 1 and 2, in which one wall is renamed. */
export async function seedComparison(user: SqlDatabase) {
  const { databases, cache } = await openTestBuilding([{ name: 'Wall' }]);
  await openTestBuilding([{ name: 'North wall' }], { databases, modelId: '2' });
  await compareModels({ user, cache }, { A: '1', B: '2' });
}
