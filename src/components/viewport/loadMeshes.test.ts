import { expect, test } from 'vitest';
import { MemoryFileStorage } from '../../services/testing/memoryFileStorage';
import { GeometryBudget } from '../../viewer/model/geometryBudget';
import { loadMeshes } from './loadMeshes';

test('meshes that exceed the byte budget are reported as too large', async () => {
  const scene = { loadModels: async () => new GeometryBudget(100).reserveBytes(101) };
  await expect(loadMeshes(new MemoryFileStorage(), scene, ['1'])).rejects.toThrow(
    'Geometry too large; tree and data views remain available.',
  );
});
