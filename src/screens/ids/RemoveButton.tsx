import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { DeleteButton, type DeleteButtonProps } from '../../components/dialogs/DeleteButton';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { refreshIdsFilesAndRuns } from './idsQueries';

interface RemoveButtonProps extends Omit<DeleteButtonProps, 'confirmLabel' | 'onConfirm'> {
  onRemove: () => Promise<void>;
}

/** Removes an IDS file or a run once the user has confirmed it. */
export function RemoveButton({ onRemove, ...buttonProps }: RemoveButtonProps): ReactElement {
  const removal = useMutation({ mutationFn: onRemove, onSettled: refreshIdsFilesAndRuns });
  return (
    <DeleteButton
      {...buttonProps}
      confirmLabel={COMMON_TEXT.remove}
      onConfirm={() => removal.mutate()}
    />
  );
}
