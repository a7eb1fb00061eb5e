import { buildMeshes } from '../../../engine/geometry/buildMeshes';
import type { Databases } from '../../sqlDatabase';
import { openTestModel } from '../../testing/openTestModel';
import { insertShapeRows, saveGeometryCache } from '../shapeDao';

export type MeshedModel = Awaited<ReturnType<typeof openMeshedModel>>;

/** Parses and meshes a STEP file into in-memory databases. */
export async function openMeshedModel(
  stepText: string,
  options: { databases?: Databases; modelId?: string } = {},
) {
  const { databases, modelId, context, stepFile } = await openTestModel(stepText, options);
  const { cache } = databases;
  context.sendRows = (_tableName, rowsJson) => insertShapeRows(cache, modelId, rowsJson);
  const summary = await buildMeshes({ file: stepFile, meshPath: 'mesh' }, context);
  await saveGeometryCache(cache, modelId, { meshPath: 'mesh', summary });
  const entities = await cache.getAllAsync<{ id: number; name: string }>(
    'SELECT id, name FROM entities WHERE model_id = ?',
    [modelId],
  );
  return {
    databases,
    cache,
    modelId,
    summary,
    readMeshRange: (offset: number, length: number) => context.readRange('mesh', offset, length),
    getId: (name: string) => entities.filter((entity) => entity.name === name)[0].id,
    getNames: (ids: readonly number[]) =>
      entities
        .filter(({ id }) => ids.includes(id))
        .map(({ name }) => name)
        .sort(),
  };
}
