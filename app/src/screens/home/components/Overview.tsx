import type {Home} from '@hrms/core';
import {
  mdiBeach,
  mdiCalendarStarOutline,
  mdiCheckDecagramOutline,
  mdiClockEditOutline,
  mdiTimerSand,
} from '@mdi/js';
import {sum} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconAvatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {CountBadge} from 'components/CountBadge';
import {ListRow} from 'components/ListRow';
import {Notice} from 'components/Notice';
import {OptionSheet} from 'components/sheets/OptionSheet';
import {useFormat} from 'lib/useFormat';
import {useAppNavigation} from 'navigation/routes';

const requestLists = [
  {value: 'Leave', icon: mdiBeach},
  {value: 'Corrections', icon: mdiClockEditOutline},
] as const;

/** What is waiting, and what is coming. */
export function Overview({home}: {home: Home}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const [choosing, setChoosing] = useState(false);
  const {nextHoliday, pendingRequests} = home;
  const toDecide = sum(Object.values(home.approvals));
  return (
    <>
      <Card flush>
        {toDecide > 0 && (
          <ListRow
            chevron
            leading={<IconAvatar icon={mdiCheckDecagramOutline} />}
            title={t('home.toDecide')}
            trailing={<CountBadge count={toDecide} />}
            onPress={() => navigation.navigate('Approvals')}
          />
        )}
        <ListRow
          chevron
          leading={<IconAvatar icon={mdiTimerSand} tone="warning" />}
          title={
            pendingRequests
              ? t('home.pending', {count: pendingRequests})
              : t('home.nonePending')
          }
          onPress={() => setChoosing(true)}
        />
        <ListRow
          chevron
          leading={<IconAvatar icon={mdiCalendarStarOutline} tone="special" />}
          title={nextHoliday?.name ?? t('home.noHoliday')}
          date={
            nextHoliday
              ? t('home.nextHoliday', {day: format.day(nextHoliday.date)})
              : undefined
          }
          onPress={() => navigation.navigate('Holidays')}
        />
      </Card>
      {home.noApprover && <Notice message={t('home.noApprover')} />}
      {choosing && (
        <OptionSheet
          title={t('home.myRequests')}
          options={requestLists.map((list) => ({
            ...list,
            label: t(`common.menu.${list.value}`),
          }))}
          onChange={(screen) => navigation.navigate(screen)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
