import { reloadAppAsync } from 'expo';
import { Component, type ReactNode } from 'react';
import { reportCrash } from '../services/crashReports';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScreenHeader } from './ScreenHeader';

/** Keeps a screen that failed to load or draw from taking the rest of the app with it. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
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
        <ScreenHeader title="Something went wrong" />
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
