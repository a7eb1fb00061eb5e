import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { NoteDraft } from './noteDraft';

/** Returns a function that opens the editor on a new note. Saving returns to the calling screen. */
export function useStartNote(): (modelId: string, draft?: NoteDraft) => void {
  const navigation = useRootNavigation();
  return (modelId, draft) => navigation.navigate('NoteEditor', { modelId, draft });
}
