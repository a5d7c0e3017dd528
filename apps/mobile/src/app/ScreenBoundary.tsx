import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Component, type ReactElement } from 'react';
import { trackError } from '../data/analytics';
import { useOffline } from '../data/connection';
import { reloadCode } from '../platform/reload-code';
import { Button, EmptyState } from '../ui';
import { Screen } from '../widgets/Screen';

function FailedScreen({ title, onRetry }: { title: string; onRetry: () => void }): ReactElement {
  const isOffline = useOffline();
  return (
    <Screen title={title}>
      <EmptyState
        icon={CloudOff}
        message={
          isOffline ? 'This screen needs a connection.' : "This screen didn't open. Your work is saved."
        }
      >
        <Button kind="primary" label="Try again" disabled={isOffline} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

/** Keeps a screen that crashes, or whose code cannot be fetched, from taking the app with it. */
export class ScreenBoundary extends Component<
  { title: string; children: ReactElement },
  { hasFailed: boolean }
> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: Error): void {
    trackError(error);
  }

  private readonly retry = (): void => {
    reloadCode();
    this.setState({ hasFailed: false });
  };

  override render(): ReactElement {
    const { title, children } = this.props;
    return this.state.hasFailed ? <FailedScreen title={title} onRetry={this.retry} /> : children;
  }
}
