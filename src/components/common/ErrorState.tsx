import type { ReactElement } from 'react';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { describeError } from '../../utils/describeError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry?: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      {...describeError(error)}
      tone="fail"
      icon="alert-circle-outline"
      action={onRetry && <Button label={COMMON_TEXT.retry} onPress={onRetry} />}
    />
  );
}
