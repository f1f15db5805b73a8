import type {HistoryEntry} from '@hrms/core';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Button} from 'components/Button';
import {CutShort} from 'components/CutShort';
import {Column} from 'components/Flex';
import {useEmployeeText} from 'components/people/useEmployeeText';
import {CardSection} from 'components/Section';
import {Awaiting} from 'components/States';
import {Caption, Text} from 'components/Text';
import {useFormat} from 'lib/useFormat';
import {useEmployeeHistory} from 'store/employees';
import {color} from 'theme/tokens';

function Entry({entry}: {entry: HistoryEntry}) {
  const {t} = useTranslation();
  const format = useFormat();
  const wording = useEmployeeText();
  const {action, actorName: name} = entry;
  // A new record's values are those above, or the "from" of a later change.
  const changes = action === 'created' ? [] : entry.changes;
  return (
    <Step gap={0.5} paddingX={3}>
      <Text>
        <Text bold>{t(`employees.history.action.${action}`)}</Text>{' '}
        {name
          ? t('employees.history.by', {name})
          : t('employees.history.automatic')}
      </Text>
      {changes.map((change) => (
        <Text key={change.field}>{wording.change(change)}</Text>
      ))}
      <Caption>{format.dateTime(entry.at)}</Caption>
    </Step>
  );
}

/** Who changed what and when, newest first (E11). */
export function ChangeHistory({id}: {id: string}) {
  const {t} = useTranslation();
  const history = useEmployeeHistory({params: {id}, query: {limit: 10}});
  const {data, items} = history;
  // The oldest entry is always the record's creation.
  const more = data?.nextCursor && items.at(-1)?.action !== 'created';
  return (
    <CardSection title={t('employees.history.title')}>
      {!data && <Awaiting query={history} />}
      {items.map((entry) => (
        <Entry key={entry.id} entry={entry} />
      ))}
      {history.cutShort && <CutShort />}
      {more && !history.cutShort && (
        <Button
          variant="link"
          label={t('employees.history.more')}
          busy={history.loadingMore}
          onPress={history.loadMore}
        />
      )}
    </CardSection>
  );
}

const Step = styled(Column)`
  border-left-width: 2px;
  border-color: ${color('divider')};
`;
