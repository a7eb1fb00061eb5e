import { useMutation } from '@tanstack/react-query';
import { createFailureSet, type FailureFilter } from '../../database/ids/idsFailureDao';
import type { IdsRun } from '../../database/ids/idsRunDao';
import { useShowIn3d } from '../../navigation/useShowIn3d';
import { useServices } from '../../services/servicesContext';

export function useShowFailuresIn3d(run: IdsRun, filter: FailureFilter, title: string): () => void {
  const { user } = useServices().databases;
  const { showEntitySet } = useShowIn3d();
  const { mutate } = useMutation({
    mutationFn: () => createFailureSet(user, run, filter),
    onSuccess: (entitySet) => showEntitySet(entitySet, title),
  });
  return () => mutate();
}
