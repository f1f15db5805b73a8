import {yearOf} from '@hrms/core';
import {mdiBeach} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Column} from 'components/Flex';
import {ListRow} from 'components/ListRow';
import {BalanceTiles} from 'components/requests/BalanceTiles';
import {LeaveDetail} from 'components/requests/LeaveDetail';
import {RequestChip} from 'components/requests/RequestChip';
import {Section} from 'components/Section';
import {ListScreen} from 'layouts/ListScreen';
import {SplitView, useSelected} from 'layouts/SplitView';
import {useFormat} from 'lib/useFormat';
import type {ScreenProps} from 'navigation/routes';
import {usePerson} from 'store/employees';
import {useBalances, useLeaveRequests} from 'store/leave';
import {useMay} from 'store/session/hooks';

export default function LeaveScreen({route, navigation}: ScreenProps<'Leave'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const employeeId = route.params?.employeeId;
  const person = usePerson(employeeId);
  const year = yearOf(format.today());
  const requests = useLeaveRequests({query: {employeeId}});
  const balances = useBalances({query: {employeeId, year}});
  const tiles = balances.data?.items ?? [];
  const mayApply = useMay('request.make', employeeId);
  const {selected, open} = useSelected((id) =>
    navigation.navigate('LeaveRequest', {id}),
  );

  const list = (
    <ListScreen
      title={t('common.menu.Leave')}
      subtitle={person?.name}
      list={{
        ...requests,
        refetch: () => Promise.all([requests.refetch(), balances.refetch()]),
      }}
      header={
        tiles.length > 0 && (
          <Column padding={4}>
            <Section title={t('leave.balances', {year})}>
              <BalanceTiles balances={tiles} />
            </Section>
          </Column>
        )
      }
      empty={{
        icon: mdiBeach,
        title: t('leave.none'),
        message: t('leave.noneHint'),
      }}
      floating={
        mayApply && {
          label: t('leave.apply'),
          onPress: () => navigation.navigate('ApplyLeave', {employeeId}),
        }
      }
      renderItem={(request) => (
        <ListRow
          title={request.leaveTypeName}
          subtitle={format.days(request.days)}
          date={format.dateRange(request.startDate, request.endDate)}
          trailing={<RequestChip status={request.status} />}
          selected={request.id === selected}
          onPress={() => open(request.id)}
        />
      )}
    />
  );
  return (
    <SplitView
      list={list}
      detail={selected && <LeaveDetail key={selected} id={selected} />}
      placeholder={{icon: mdiBeach, title: t('leave.choose')}}
    />
  );
}
