import { useCallback, useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../services/servicesContext';
import { GeometryTooLargeError } from '../../store/viewer/classifyGeometryError';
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

/** Unlike a `LoadResult`, it outlasts a build's progress, which only adds to the geometry. */
interface Overflow {
  scene: ModelScene;
  modelIds: readonly string[];
  error: GeometryTooLargeError;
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
  const [overflow, setOverflow] = useState<Overflow | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const needsBuild = builds.includes(undefined);
  const overflowError =
    overflow?.scene === scene && overflow.modelIds === modelIds ? overflow.error : null;

  useEffect(() => startMeshBuilds(services, modelIds), [services, modelIds, attemptCount]);
  useEffect(() => {
    if (needsBuild) startMeshBuilds(services, modelIds);
  }, [services, modelIds, needsBuild]);

  useEffect(() => {
    if (!scene || overflowError) return undefined;
    let isCurrent = true;
    loadMeshes(services.files, scene, modelIds).then(
      () => isCurrent && setResult({ scene, builds }),
      (error: unknown) => {
        if (error instanceof GeometryTooLargeError) setOverflow({ scene, modelIds, error });
        else if (isCurrent) setResult({ scene, builds, error });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [services, scene, modelIds, builds, attemptCount, overflowError]);

  const loadState = useMemo((): LoadState => {
    if (overflowError) return { status: 'failed', error: overflowError };
    return getLoadState(
      builds,
      result?.scene === scene && result?.builds === builds ? result : null,
    );
  }, [builds, result, scene, overflowError]);
  const retryLoading = useCallback(() => {
    setResult(null);
    setOverflow(null);
    setAttemptCount((count) => count + 1);
  }, []);
  return { loadState, retryLoading };
}
