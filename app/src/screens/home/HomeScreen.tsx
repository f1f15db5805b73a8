import {useTranslation} from 'react-i18next';
import {BalanceTiles} from 'components/requests/BalanceTiles';
import {Section} from 'components/Section';
import {Screen} from 'layouts/Screen';
import {usePunch} from 'store/punch';
import {useHome} from 'store/session/hooks';
import {FirstSteps} from './components/FirstSteps';
import {InboxBell} from './components/InboxBell';
import {IncompleteDays} from './components/IncompleteDays';
import {Overview} from './components/Overview';
import {PunchBar} from './components/PunchBar';
import {TodayCard} from './components/TodayCard';
import {useNow} from './useNow';

export default function HomeScreen() {
  const {t} = useTranslation();
  const now = useNow();
  const query = useHome();
  const punching = usePunch(query);
  const {today} = punching;

  return (
    <Screen
      title={t('common.menu.Home')}
      subtitle={query.data?.organisationName}
      actions={<InboxBell unread={query.data?.unread ?? 0} />}
      footer={today && <PunchBar {...punching} today={today} />}
      query={query}>
      {(home) => (
        <>
          <TodayCard today={today ?? home.today} now={now} />
          <IncompleteDays days={home.incompleteDays} />
          {home.setup && <FirstSteps done={home.setup} />}
          {home.balances.length > 0 && (
            <Section title={t('home.balances')}>
              <BalanceTiles balances={home.balances} />
            </Section>
          )}
          <Overview home={home} />
        </>
      )}
    </Screen>
  );
}
