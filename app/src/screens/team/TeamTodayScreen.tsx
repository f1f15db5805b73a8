import type {TeamMember, TeamState} from '@hrms/core';
import {mdiAccountMultipleCheckOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AddressedDay, dayAddress} from 'components/attendance/AddressedDay';
import {SearchField} from 'components/fields/SearchField';
import {Column} from 'components/Flex';
import {useManagerFilter} from 'components/people/useManagerFilter';
import {ListScreen} from 'layouts/ListScreen';
import {SplitView} from 'layouts/SplitView';
import {useDebounced} from 'lib/useDebounced';
import type {ScreenProps} from 'navigation/routes';
import {useTeamToday} from 'store/attendance';
import {useWidth} from 'theme/useWidth';
import {MemberRow} from './components/MemberRow';
import {TeamCounts} from './components/TeamCounts';

export default function TeamTodayScreen({
  route,
  navigation,
}: ScreenProps<'TeamToday'>) {
  const {t} = useTranslation();
  const {desk} = useWidth();
  const [state, setState] = useState<TeamState>();
  const {managerId, header} = useManagerFilter();
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim()) || undefined;
  const team = useTeamToday({query: {state, q, managerId}});
  const narrowed = Boolean(state ?? q ?? managerId);
  const selected = desk ? route.params?.selected : undefined;
  const open = ({id, date}: TeamMember) =>
    desk
      ? navigation.setParams({selected: dayAddress(id, date)})
      : navigation.navigate('Day', {employeeId: id, date});

  return (
    <SplitView
      list={
        <ListScreen
          title={t('common.menu.TeamToday')}
          {...header}
          top={
            <Column gap={2} padding={3}>
              <TeamCounts
                counts={team.data?.counts}
                value={state}
                onChange={setState}
              />
              <SearchField
                label={t('team.search')}
                value={search}
                onChange={setSearch}
              />
            </Column>
          }
          list={team}
          empty={{
            icon: mdiAccountMultipleCheckOutline,
            title: t(narrowed ? 'common.person.none' : 'team.empty'),
            message: t(narrowed ? 'team.noMatchHint' : 'team.emptyHint'),
          }}
          renderItem={(member) => (
            <MemberRow
              member={member}
              selected={dayAddress(member.id, member.date) === selected}
              onPress={() => open(member)}
            />
          )}
        />
      }
      detail={selected && <AddressedDay key={selected} id={selected} />}
      placeholder={{
        icon: mdiAccountMultipleCheckOutline,
        title: t('team.pick'),
        message: t('team.pickHint'),
      }}
    />
  );
}
