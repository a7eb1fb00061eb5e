import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { listNoteSummaries, type NoteSummary } from '../../database/notes/notesDao';
import type { BcfVisualization } from '../../engine/bcf/bcfViewpoint';
import type { Note } from '../../engine/bcf/note';
import { useShowIn3d } from '../../navigation/useShowIn3d';
import type { AppServices } from '../../services/appServices';
import { useServices } from '../../services/servicesContext';
import { loadNote, type NoteKey } from '../../store/notes/noteActions';
import { convertToViewpoint } from '../../store/notes/noteViewpoints';

const NOTES_QUERY_KEY = 'notes';

export function useNoteSummaries(modelId: string): UseQueryResult<NoteSummary[]> {
  const { user } = useServices().databases;
  return useQuery({
    queryKey: [NOTES_QUERY_KEY, modelId],
    queryFn: () => listNoteSummaries(user, modelId),
  });
}

export function useNote(noteKey: NoteKey): UseQueryResult<Note> {
  const services = useServices();
  return useQuery({
    queryKey: [NOTES_QUERY_KEY, noteKey.modelId, noteKey.noteId],
    queryFn: () => loadNote(services, noteKey),
    // The editor takes its initial values from the first result, which must not be a stale one.
    gcTime: 0,
  });
}

/** Runs `action`, and then refreshes every list and note on screen. A failure shows as a notice. */
export function useNoteMutation<Input = void>(
  action: (services: AppServices, input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => action(services, input),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: [NOTES_QUERY_KEY] }),
  });
}

/** Returns a function that opens the 3D tab at a note's viewpoint. */
export function useShowVisualization(modelId: string): (visualization: BcfVisualization) => void {
  const { cache } = useServices().databases;
  const { showViewpoint } = useShowIn3d();
  return useMutation({
    mutationFn: (visualization: BcfVisualization) =>
      convertToViewpoint(cache, modelId, visualization),
    onSuccess: (viewpoint) => showViewpoint(modelId, viewpoint),
  }).mutate;
}
