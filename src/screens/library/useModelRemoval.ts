import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { LIBRARY_TEXT } from '../../constants/text/libraryText';
import type { ModelFile } from '../../database/library/modelFile';
import { countNotes } from '../../database/notes/notesDao';
import { useServices } from '../../services/servicesContext';
import { removeModel } from '../../store/library/libraryActions';
import { showNotice } from '../../utils/showNotice';

interface ModelRemoval {
  /** What would be lost for good. While it is set, the removal waits for an answer. */
  warning: string | null;
  requestRemoval: () => void;
  confirmRemoval: () => void;
  cancelRemoval: () => void;
}

export function useModelRemoval({ id, name, source }: ModelFile): ModelRemoval {
  const services = useServices();
  const [warning, setWarning] = useState<string | null>(null);

  const removal = useMutation({
    mutationFn: () => removeModel(services, id),
    onMutate: () => setWarning(null),
    onSuccess: () => showNotice('info', LIBRARY_TEXT.removed(name)),
  });

  const request = useMutation({
    mutationFn: () => countNotes(services.databases.user, id),
    onSuccess: (noteCount) => {
      const warnings = [
        source === 'scanned' && LIBRARY_TEXT.removeCapturedRoom(name),
        noteCount > 0 && LIBRARY_TEXT.removeNotes(name, noteCount),
      ].filter(Boolean);
      if (warnings.length > 0) setWarning(warnings.join('\n\n'));
      else removal.mutate();
    },
  });

  return {
    warning,
    requestRemoval: () => request.mutate(),
    confirmRemoval: () => removal.mutate(),
    cancelRemoval: () => setWarning(null),
  };
}
