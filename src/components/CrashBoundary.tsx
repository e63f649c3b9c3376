import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { t } from '../i18n';
import { PageFrame } from './page/PageFrame';
import { ScrollBody } from './page/ScrollBody';
import { SetupHeader } from './page/SetupHeader';
import { QueryError } from './QueryError';

interface State {
  error: unknown;
}

/** Catches a rendering error, and offers to mount the app again. */
export class CrashBoundary extends Component<PropsWithChildren, State> {
  override state: State = { error: null };

  static getDerivedStateFromError(error: unknown): State {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) {
      return this.props.children;
    }
    return (
      <PageFrame>
        <ScrollBody>
          <SetupHeader
            title={t('errors.crashTitle')}
            message={t('errors.crashMessage')}
          />
          <QueryError
            state={{ error, retry: () => this.setState({ error: null }) }}
          />
        </ScrollBody>
      </PageFrame>
    );
  }
}
