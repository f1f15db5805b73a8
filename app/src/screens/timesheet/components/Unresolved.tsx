import type {RouteReply} from '@hrms/core';
import {useTranslation} from 'react-i18next';
import {ListRow} from 'components/ListRow';
import {Notice} from 'components/Notice';
import {CardSection} from 'components/Section';
import {StatusChip} from 'components/StatusChip';
import {useFormat} from 'lib/useFormat';
import {useAppNavigation, type ApprovalTab} from 'navigation/routes';

type Counts = RouteReply<'getUnresolved'>;

/** What waits for a decision leads to its tab of Approvals. */
const rows: {name: keyof Counts; tab?: ApprovalTab}[] = [
  {name: 'pendingDays', tab: 'attendance'},
  {name: 'openCorrections', tab: 'corrections'},
  {name: 'openLeave', tab: 'leave'},
  {name: 'incompleteDays'},
  {name: 'rejectedDays'},
];

/** What could still change the month's figures (P15). */
export function Unresolved({counts}: {counts: Counts}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const open = rows.filter(({name}) => counts[name] > 0);
  if (open.length === 0)
    return <Notice tone="success" message={t('timesheet.resolved')} />;
  return (
    <CardSection
      flush
      title={t('timesheet.unresolved')}
      hint={t('timesheet.unresolvedHint')}>
      {open.map(({name, tab}) => (
        <ListRow
          key={name}
          title={t(`timesheet.open.${name}`)}
          subtitle={tab ? null : t('timesheet.inDetail')}
          trailing={
            <StatusChip tone="warning" label={format.number(counts[name])} />
          }
          chevron={Boolean(tab)}
          onPress={tab && (() => navigation.navigate('Approvals', {tab}))}
        />
      ))}
    </CardSection>
  );
}
