import { useState, type ReactElement } from 'react';
import { IconButton } from '../common/IconButton';
import { ConfirmDialog } from './ConfirmDialog';

export interface DeleteButtonProps {
  label: string;
  dialogTitle: string;
  dialogMessage: string;
  confirmLabel: string;
  isDisabled?: boolean;
  onConfirm: () => void;
}

/** An icon button that asks before it calls `onConfirm`. */
export function DeleteButton({
  label,
  dialogTitle,
  dialogMessage,
  confirmLabel,
  isDisabled,
  onConfirm,
}: DeleteButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmDeletion = (): void => {
    setIsConfirming(false);
    onConfirm();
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
          confirmLabel={confirmLabel}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
