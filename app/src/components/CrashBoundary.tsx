import { reloadAppAsync } from 'expo';
import { Component, type ReactNode } from 'react';
import { reportCrash } from '../services/crashReports';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Keeps a screen that failed to load or draw from taking the rest of the app with it. */
export class CrashBoundary extends Component<
  { header?: ReactNode; children: ReactNode },
  { crashed: boolean }
> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <>
        {this.props.header}
        <EmptyState
          icon="alert-triangle"
          title="This screen couldn't be shown"
          message="Check the connection, then reload. You stay signed in."
        >
          <Button label="Reload" icon="refresh-cw" onPress={() => reloadAppAsync()} />
        </EmptyState>
      </>
    );
  }
}
