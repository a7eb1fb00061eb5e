import { buildMeshes } from './buildMeshes';

export const geometryJobs = { buildMeshes };
