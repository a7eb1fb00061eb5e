import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DISCARD_TEXT } from '../../constants/text/discardText';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardGuardProps {
  title: string;
  hasUnsavedChanges: boolean;
}

/** Asks before its screen closes, by any route: the back arrow, a swipe or the back button. */
export function DiscardGuard({ title, hasUnsavedChanges }: DiscardGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title={title}
      message={DISCARD_TEXT.message}
      confirmLabel={DISCARD_TEXT.discard}
      cancelLabel={DISCARD_TEXT.keep}
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
