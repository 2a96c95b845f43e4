import { Component, type ReactNode } from 'react';

import { EmptyState } from '@/components/empty-state';
import { ScrollScreen } from '@/components/screen';
import { translate } from '@/lang';

/** After a render error, offers to mount its children again. The store and the session survive. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScrollScreen isTopLevel>
        <EmptyState
          icon="alert-circle-outline"
          title={translate('connection.recovery.title')}
          message={translate('connection.recovery.message')}
          action={{
            label: translate('connection.recovery.action'),
            icon: 'refresh',
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </ScrollScreen>
    );
  }
}
