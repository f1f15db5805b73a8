import type {RouteReply} from '@hrms/core';
import {Card} from 'components/Card';
import {ListRow} from 'components/ListRow';
import {Notice} from 'components/Notice';
import {Section} from 'components/Section';
import {StatusChip} from 'components/StatusChip';
import {useFormat} from 'lib/useFormat';
import {useAppNavigation, type ApprovalTab} from 'navigation/routes';
import {useTranslation} from 'react-i18next';

type Counts = RouteReply<'getUnresolved'>;

/** What waits for a decision leads to its tab of Approvals. */
const rows: {name: keyof Counts; tab?: ApprovalTab}[] = [
  {name: 'pendingDays', tab: 'attendance'},
  {name: 'openCorrections', tab: 'corrections'},
  {name: 'openLeave', tab: 'leave'},
  {name: 'incompleteDays'},
  {name: 'rejectedDays'},
];

/** P15: what could still change the month's figures. */
export function Unresolved({counts}: {counts: Counts}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const open = rows.filter(({name}) => counts[name] > 0);
  if (open.length === 0)
    return <Notice tone="success" message={t('timesheet.resolved')} />;
  return (
    <Section
      title={t('timesheet.unresolved')}
      hint={t('timesheet.unresolvedHint')}>
      <Card flush>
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
      </Card>
    </Section>
  );
}
