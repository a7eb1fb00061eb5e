import { expect, test } from 'vitest';
import { MemoryFileStorage } from '../../services/testing/memoryFileStorage';
import { GeometryBudgetError } from '../../viewer/model/geometryBudget';
import { loadMeshes } from './loadMeshes';

test.each([
  ['exceed the byte budget', new GeometryBudgetError()],
  ['cannot be allocated', new RangeError('Array buffer allocation failed')],
])('meshes that %s are reported as too large', async (_cause, error) => {
  const scene = { loadModels: () => Promise.reject(error) };
  await expect(loadMeshes(new MemoryFileStorage(), scene, ['1'])).rejects.toThrow(
    'Geometry too large; tree and data views remain available.',
  );
});
