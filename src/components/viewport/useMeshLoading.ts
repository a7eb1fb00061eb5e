import { useCallback, useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../services/servicesContext';
import { startMeshBuilds } from '../../store/viewer/meshBuildActions';
import { useMeshBuildStore, type MeshBuild } from '../../store/viewer/meshBuildStore';
import type { ModelScene } from '../../viewer/modelScene';
import { loadMeshes } from './loadMeshes';

export type LoadState =
  | { status: 'loading' | 'ready' | 'empty' | 'cancelled' }
  | { status: 'building'; fraction: number }
  | { status: 'failed'; error: unknown };

type Builds = readonly (MeshBuild | undefined)[];

/** The outcome of loading `builds` into `scene`. It is out of date once either has changed. */
interface LoadResult {
  scene: ModelScene;
  builds: Builds;
  error?: unknown;
}

function getFraction(build: MeshBuild | undefined): number {
  if (build?.status === 'building') return build.fraction;
  return build ? 1 : 0;
}

function getLoadState(builds: Builds, result: LoadResult | null): LoadState {
  const stopped = builds.find(
    (build) => build?.status === 'failed' || build?.status === 'cancelled',
  );
  if (stopped) return stopped;
  if (builds.some((build) => build?.status === 'building')) {
    const total = builds.reduce((sum, build) => sum + getFraction(build), 0);
    return { status: 'building', fraction: total / builds.length };
  }
  if (result?.error) return { status: 'failed', error: result.error };
  if (!result || builds.includes(undefined)) return { status: 'loading' };
  return { status: result.scene.getFocusBounds().isEmpty() ? 'empty' : 'ready' };
}

/** Builds the models' meshes where needed, and streams them into `scene` as they are written. */
export function useMeshLoading(
  scene: ModelScene | null,
  modelIds: readonly string[],
): { loadState: LoadState; retryLoading: () => void } {
  const services = useServices();
  const builds = useMeshBuildStore(
    useShallow((state) => modelIds.map((modelId) => state[modelId])),
  );
  const [result, setResult] = useState<LoadResult | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const needsBuild = builds.includes(undefined);

  useEffect(() => startMeshBuilds(services, modelIds), [services, modelIds, attemptCount]);
  useEffect(() => {
    if (needsBuild) startMeshBuilds(services, modelIds);
  }, [services, modelIds, needsBuild]);

  useEffect(() => {
    if (!scene) return undefined;
    let isCurrent = true;
    loadMeshes(services.files, scene, modelIds).then(
      () => isCurrent && setResult({ scene, builds }),
      (error: unknown) => isCurrent && setResult({ scene, builds, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [services, scene, modelIds, builds, attemptCount]);

  const loadState = useMemo(
    () =>
      getLoadState(builds, result?.scene === scene && result?.builds === builds ? result : null),
    [builds, result, scene],
  );
  const retryLoading = useCallback(() => {
    setResult(null);
    setAttemptCount((count) => count + 1);
  }, []);
  return { loadState, retryLoading };
}
