import {mdiAlertCircleOutline} from '@mdi/js';
import {EmptyState} from 'components/States';
import {Screen} from 'layouts/Screen';
import {i18n} from 'lib/i18n';
import {Component, type ReactNode} from 'react';
import {reloadPage} from 'services/page';

/** Stands in for a screen that fails to load or to draw. React has no hook for this. */
export class ScreenBoundary extends Component<
  {children: ReactNode},
  {failed: boolean}
> {
  override state = {failed: false};

  static getDerivedStateFromError() {
    return {failed: true};
  }

  private retry = () => {
    // A browser does not fetch a script again that it has failed to load.
    reloadPage();
    this.setState({failed: false});
  };

  override render() {
    if (this.state.failed) {
      return (
        <Screen title={i18n.t('common.appName')}>
          <EmptyState
            tone="neutral"
            icon={mdiAlertCircleOutline}
            title={i18n.t('common.error.crashed')}
            action={{label: i18n.t('common.retry'), onPress: this.retry}}
          />
        </Screen>
      );
    }
    return this.props.children;
  }
}
