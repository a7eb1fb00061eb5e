import { create } from 'zustand';
import type { MeshFileSummary } from '../../engine/mesh/meshChunk';
import { subscribeToCacheReset } from '../library/cacheEvents';

export type MeshBuild =
  /** `byteLength` is the part of the mesh file that already holds complete chunks. */
  | { status: 'building'; fraction: number; byteLength: number }
  | { status: 'ready'; summary: MeshFileSummary }
  | { status: 'cancelled' }
  | { status: 'failed'; error: Error };

/** Keyed by model id. A model has no entry until its cache has been checked. */
export const useMeshBuildStore = create<Partial<Record<string, MeshBuild>>>(() => ({}));

export function setMeshBuild(modelId: string, build: MeshBuild | undefined): void {
  useMeshBuildStore.setState({ [modelId]: build });
}

subscribeToCacheReset((modelId) => setMeshBuild(modelId, undefined));
