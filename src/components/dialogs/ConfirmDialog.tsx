import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { layoutStyles } from '../../theme/layoutStyles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isAtRoot?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = COMMON_TEXT.cancel,
  isDestructive = false,
  isAtRoot,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog
      title={title}
      onClose={onCancel}
      isAtRoot={isAtRoot}
      actions={
        <>
          <Button label={cancelLabel} variant="quiet" onPress={onCancel} style={styles.button} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={onConfirm}
            style={styles.button}
          />
        </>
      }
    >
      {message ? <AppText style={layoutStyles.centeredText}>{message}</AppText> : null}
      {children}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%' },
});
