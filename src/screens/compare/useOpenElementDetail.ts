import { useMutation } from '@tanstack/react-query';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useServices } from '../../services/servicesContext';
import { openModels, showErrorUnlessCancelled } from './pairTasks';

/** A comparison outlives the cache, so the element's model may have to be parsed first. */
export function useOpenElementDetail(
  modelId: string,
  entityId: number,
): { isOpening: boolean; openDetail: () => void } {
  const services = useServices();
  const navigation = useRootNavigation();
  const { isPending, mutate } = useMutation({
    mutationFn: () => openModels(services, [modelId]),
    onError: showErrorUnlessCancelled,
  });
  const showDetail = (): void => navigation.push('ElementDetail', { modelId, entityId });
  return { isOpening: isPending, openDetail: () => mutate(undefined, { onSuccess: showDetail }) };
}
