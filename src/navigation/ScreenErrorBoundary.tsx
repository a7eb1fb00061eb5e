import { useNavigation } from '@react-navigation/native';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { COMMON_TEXT } from '../constants/text/commonText';
import { getErrorMessage } from '../engine/errorMessage';

interface BoundaryState {
  errorMessage: string | null;
}

/** Confines a rendering error to its screen, and offers a way back. React logs the error. */
export class ScreenErrorBoundary extends Component<PropsWithChildren, BoundaryState> {
  override state: BoundaryState = { errorMessage: null };

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return { errorMessage: getErrorMessage(error) };
  }

  override render(): ReactNode {
    const { errorMessage } = this.state;
    if (errorMessage === null) return this.props.children;
    return (
      <ScreenError detail={errorMessage} onRetry={() => this.setState({ errorMessage: null })} />
    );
  }
}

function ScreenError({ detail, onRetry }: { detail: string; onRetry: () => void }): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenFrame title={COMMON_TEXT.appName} isScrollable>
      <EmptyState
        tone="fail"
        icon="alert-circle-outline"
        message={COMMON_TEXT.screenError}
        detail={detail}
        action={
          <>
            <Button label={COMMON_TEXT.retry} variant="quiet" onPress={onRetry} />
            {navigation.canGoBack() && (
              <Button label={COMMON_TEXT.goBack} onPress={() => navigation.goBack()} />
            )}
          </>
        }
      />
    </ScreenFrame>
  );
}
