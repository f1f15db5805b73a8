import {mdiAlertCircleOutline} from '@mdi/js';
import {EmptyState, Loading} from 'components/States';
import {Screen} from 'layouts/Screen';
import {i18n} from 'lib/i18n';
import {Component, Suspense, useContext, type ReactNode} from 'react';
import {reloadPage} from 'services/page';
import {useAccount} from 'store/session/hooks';
import {MenuContext} from './menu';

interface Props {
  /** Whether the screen will have the orange header. */
  framed: boolean;
  children: ReactNode;
}

function WhenReady({framed, children}: Props) {
  const {starting} = useContext(MenuContext);
  const zoneKnown = Boolean(useAccount()?.timeZone);
  const waiting = framed && (
    <Screen title="">
      <Loading />
    </Screen>
  );
  // Right after a sign-in, no screen may work out "today" in the wrong zone.
  if (framed && starting && !zoneKnown) return waiting;
  return <Suspense fallback={waiting}>{children}</Suspense>;
}

/** Stands in for a screen while its code loads, and if it fails. React has no hook for this. */
export class ScreenBoundary extends Component<Props, {failed: boolean}> {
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
    return <WhenReady {...this.props} />;
  }
}
