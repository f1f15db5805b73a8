import type {Employee} from '@hrms/core';
import {
  mdiAccountGroupOutline,
  mdiAccountSearchOutline,
  mdiClose,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Checkbox} from 'components/fields/Choice';
import {Column} from 'components/Flex';
import {IconButton} from 'components/IconButton';
import type {EmptyStateProps} from 'components/States';
import {ListScreen} from 'layouts/ListScreen';
import type {FrameProps} from 'layouts/ScreenFrame';
import {useBackButton} from 'lib/useBackButton';
import {useAppNavigation} from 'navigation/routes';
import {useEmployeeList} from 'store/employees';
import {useMayCall} from 'store/session/hooks';
import {space} from 'theme/tokens';
import {BulkBar} from '../bulk/BulkBar';
import {PersonRow} from '../PersonRow';
import {ListActions} from './ListActions';
import {ListFilters} from './ListFilters';
import {ListSearch} from './ListSearch';
import {ListSummary} from './ListSummary';
import type {ListView} from './useListView';
import {useSelection} from './useSelection';

interface Props {
  view: ListView;
  /** The record that stands beside the list. */
  openId?: string;
  onOpen: (id: string) => void;
}

export function EmployeeList({view, openId, onOpen}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const mayEdit = useMayCall('saveEmployee');
  const list = useEmployeeList({query: view.filter});
  const selection = useSelection();
  useBackButton(selection.active ? selection.end : undefined);

  function frame(): FrameProps {
    const title = t('common.menu.Employees');
    if (!mayEdit) return {title, subtitle: t('employees.list.reports')};
    if (selection.active) {
      return {
        title: t('employees.bulk.selected', {count: selection.people.length}),
        leading: (
          <IconButton
            icon={mdiClose}
            label={t('employees.bulk.end')}
            onPress={selection.end}
          />
        ),
        footer: <BulkBar people={selection.people} onDone={selection.end} />,
      };
    }
    return {
      title,
      actions: <ListActions view={view} onSelect={selection.begin} />,
      floating: {
        label: t('employees.form.add'),
        onPress: () => navigation.navigate('EmployeeForm'),
      },
    };
  }

  function empty(): EmptyStateProps {
    const nobody = {
      icon: mdiAccountSearchOutline,
      title: t('common.person.none'),
    };
    if (view.filtered) {
      const action = {label: t('employees.list.clear'), onPress: view.clear};
      return {...nobody, message: t('employees.list.noneFiltered'), action};
    }
    if (view.filter.q)
      return {...nobody, message: t('employees.list.noneHint')};
    return {
      icon: mdiAccountGroupOutline,
      title: t('employees.list.noReports'),
      message: t('employees.list.noReportsHint'),
    };
  }

  function row(person: Employee) {
    const toggle = () => selection.toggle(person);
    if (!selection.active) {
      return (
        <PersonRow
          person={person}
          selected={person.id === openId}
          onPress={() => onOpen(person.id)}
          onLongPress={mayEdit ? toggle : undefined}
        />
      );
    }
    const ticked = selection.has(person.id);
    return (
      <PersonRow
        person={person}
        selected={ticked}
        onPress={toggle}
        leading={null}
        before={
          <Tick>
            <Checkbox
              bare
              label={person.name}
              value={ticked}
              onChange={toggle}
            />
          </Tick>
        }
      />
    );
  }

  return (
    <ListScreen
      {...frame()}
      list={list}
      renderItem={row}
      empty={empty()}
      header={
        <ListSummary page={list.data} view={view} selection={selection} />
      }
      top={
        <>
          <Search $last={!mayEdit}>
            <ListSearch view={view} />
          </Search>
          {mayEdit && <ListFilters view={view} />}
        </>
      }
    />
  );
}

const Search = styled(Column)<{$last: boolean}>`
  margin: ${space(3)} ${space(4)} ${({$last}) => space($last ? 3 : 0)};
`;

// In the avatar's place, so that the names stay where they were.
const Tick = styled(Column)`
  margin: 0 ${space(-2)} 0 ${space(3)};
  z-index: 1;
`;
