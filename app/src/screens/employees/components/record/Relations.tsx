import type {PersonRef} from '@hrms/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {PersonSheet} from 'components/fields/PersonField';
import {ListRow} from 'components/ListRow';
import {CardSection, Section} from 'components/Section';
import {Text} from 'components/Text';
import {useFormat} from 'lib/useFormat';
import {useEmployeeList, type EmployeeDetail} from 'store/employees';
import {PersonRow} from '../PersonRow';

const REPORTS_SHOWN = 5;

type Open = (id: string) => void;

/** The managers above, nearest first. They are links only for someone who may open them. */
export function Managers({chain, onOpen}: {chain: PersonRef[]; onOpen?: Open}) {
  const {t} = useTranslation();
  return (
    <CardSection
      flush={chain.length > 0}
      title={t('employees.record.managers')}>
      {chain.length === 0 && (
        <Text color="muted">{t('employees.record.noManager')}</Text>
      )}
      {chain.map(({id, name}, index) => (
        <ListRow
          key={id}
          title={name}
          subtitle={
            index === 0
              ? t('employees.record.direct')
              : t('employees.record.above', {name: chain[index - 1]?.name})
          }
          leading={<Avatar name={name} />}
          chevron={Boolean(onOpen)}
          onPress={onOpen && (() => onOpen(id))}
        />
      ))}
    </CardSection>
  );
}

/** The first few direct reports, and a search over all of them. */
export function Reports({
  person,
  onOpen,
}: {
  person: EmployeeDetail;
  onOpen: Open;
}) {
  const {t} = useTranslation();
  const [all, setAll] = useState(false);
  const filter = {managerId: person.id, current: true};
  const {items} = useEmployeeList({query: {...filter, limit: REPORTS_SHOWN}});
  const total = useFormat().number(person.reportCount);
  const title = t('employees.record.reports', {total});
  return (
    <Section title={title}>
      <Card flush>
        {items.map((report) => (
          <PersonRow
            key={report.id}
            chevron
            person={report}
            onPress={() => onOpen(report.id)}
          />
        ))}
        {person.reportCount > items.length && (
          <Button
            variant="link"
            label={t('employees.record.allReports', {total})}
            onPress={() => setAll(true)}
          />
        )}
      </Card>
      {all && (
        <PersonSheet
          title={title}
          filter={filter}
          onPick={({id}) => onOpen(id)}
          onClose={() => setAll(false)}
        />
      )}
    </Section>
  );
}
