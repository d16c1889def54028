import { Component, type ReactNode } from 'react';
import { report } from '@/device/report';
import { Button } from '@/ui/controls/Button';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState } from '@/ui/display/states';

interface Props {
  title: string;
  children: ReactNode;
}

export class FaultBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: unknown): void {
    report(error);
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen title={this.props.title}>
        <EmptyState
          icon="warning-outline"
          title="This tool stopped"
          message="What you had saved is safe."
        >
          <Button
            kind="primary"
            label="Try again"
            onPress={() => this.setState({ failed: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
