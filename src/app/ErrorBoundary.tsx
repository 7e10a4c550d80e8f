import { Component, type ReactNode } from 'react';

import { i18n } from '../shared/i18n';
import { Button } from '../shared/ui';
import { FullScreenMessage } from './FullScreenMessage';

type Props = { children: ReactNode };
type State = { hasError: boolean };

/** The store is above this component, so leaving the message restarts navigation with the data intact. */
export class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FullScreenMessage
        icon="triangle-alert"
        tone="warning"
        title={i18n.t('crash.title')}
        message={i18n.t('crash.message')}
        action={
          <Button
            title={i18n.t('crash.action')}
            onPress={() => this.setState({ hasError: false })}
          />
        }
      />
    );
  }
}
