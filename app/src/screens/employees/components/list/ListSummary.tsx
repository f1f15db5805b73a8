import {MAX_BULK, type RouteReply} from '@hrms/core';
import {mdiAccountMultiplePlusOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Button} from 'components/Button';
import {Column, Row} from 'components/Flex';
import {Notice} from 'components/Notice';
import {EmptyState} from 'components/States';
import {Text} from 'components/Text';
import {useFormat} from 'lib/useFormat';
import {useAppNavigation} from 'navigation/routes';
import {useMe} from 'store/session/hooks';
import {size} from 'theme/tokens';
import type {ListView} from './useListView';
import type {Selection} from './useSelection';

interface Props {
  page: RouteReply<'listEmployees'> | undefined;
  view: ListView;
  selection: Selection;
}

/** Above the rows: how many there are, or why they are not what was asked for. */
export function ListSummary({page, view, selection}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const me = useMe();
  if (!page?.items.length) return null;
  const count = page.total ?? page.items.length;

  if (page.approximate) {
    return (
      <Column padding={3}>
        <Notice tone="warning" message={t('common.person.near')} />
      </Column>
    );
  }
  if (
    count === 1 &&
    page.items[0]?.id === me.id &&
    !view.filtered &&
    !view.filter.q
  ) {
    return (
      <EmptyState
        icon={mdiAccountMultiplePlusOutline}
        title={t('employees.list.alone')}
        message={t('employees.list.aloneHint')}
        action={{
          label: t('employees.list.import'),
          onPress: () => navigation.navigate('EmployeeImport'),
        }}
      />
    );
  }

  function action() {
    if (!selection.active) {
      return (
        view.filtered && {label: t('employees.list.clear'), onPress: view.clear}
      );
    }
    if (page?.items.every(({id}) => selection.has(id))) {
      return {label: t('employees.bulk.none'), onPress: selection.begin};
    }
    return {
      label:
        count > MAX_BULK
          ? t('employees.bulk.first', {limit: MAX_BULK})
          : t('employees.bulk.all'),
      busy: selection.addAll.busy,
      onPress: () => selection.addAll.run(view.filter),
    };
  }

  const button = action();
  return (
    <Line wrap paddingX={2} justify="space-between">
      <Column paddingX={2}>
        <Text color="muted" aria-live="polite">
          {t('employees.list.count', format.counted(count))}
        </Text>
      </Column>
      {button && <Button variant="link" {...button} />}
    </Line>
  );
}

const Line = styled(Row)`
  min-height: ${size('target')};
  align-content: center;
`;
