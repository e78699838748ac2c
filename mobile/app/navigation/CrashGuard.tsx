import { Component, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { crashReports } from '@/lib/device/crashReports';

/** Keeps a fault in one screen from taking the whole app down. */
export class CrashGuard extends Component<
  { children: ReactNode; onBack?: () => void },
  { crashed: boolean }
> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: Error) {
    crashReports.record(error);
  }

  override render() {
    const { children, onBack } = this.props;
    if (!this.state.crashed) return children;
    return (
      <Page>
        <EmptyState
          icon="bandage-outline"
          title="Something went wrong here"
          hint="Everything that you saved is safe."
          action={{ label: 'Try again', onPress: () => this.setState({ crashed: false }) }}
        >
          {onBack && <Button label="Back" variant="plain" onPress={onBack} />}
        </EmptyState>
      </Page>
    );
  }
}
