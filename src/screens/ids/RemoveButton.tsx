import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/common/IconButton';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { refreshIdsFilesAndRuns } from './idsQueries';

interface RemoveButtonProps {
  label: string;
  dialogTitle: string;
  dialogMessage: string;
  isDisabled?: boolean;
  onRemove: () => Promise<void>;
}

/** Removes an IDS file or a run once the user has confirmed it. */
export function RemoveButton({
  label,
  dialogTitle,
  dialogMessage,
  isDisabled,
  onRemove,
}: RemoveButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useMutation({ mutationFn: onRemove, onSettled: refreshIdsFilesAndRuns });
  const confirmRemoval = (): void => {
    setIsConfirming(false);
    removal.mutate();
  };
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={label}
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={dialogTitle}
          message={dialogMessage}
          confirmLabel={COMMON_TEXT.remove}
          isDestructive
          onConfirm={confirmRemoval}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
