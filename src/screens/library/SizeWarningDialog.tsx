import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { LIBRARY_TEXT } from '../../constants/text/libraryText';
import { useSizeWarningStore } from '../../store/sizeWarningStore';
import { formatFileSize } from '../../utils/formatNumber';

export function SizeWarningDialog(): ReactElement | null {
  const warning = useSizeWarningStore((state) => state.warning);
  if (!warning) return null;
  return (
    <ConfirmDialog
      isAtRoot
      title={LIBRARY_TEXT.sizeWarningTitle}
      message={LIBRARY_TEXT.sizeWarning(warning.name, formatFileSize(warning.sizeBytes))}
      confirmLabel={LIBRARY_TEXT.sizeWarningConfirm}
      onConfirm={() => warning.answerWarning(true)}
      onCancel={() => warning.answerWarning(false)}
    />
  );
}
