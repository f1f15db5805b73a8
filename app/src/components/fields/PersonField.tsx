import type {Employee, EmployeeFilters} from '@hrms/core';
import {mdiAccountOutline, mdiAccountSearchOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {dotted} from 'lib/dotted';
import {useDebounced} from 'lib/useDebounced';
import {useEmployeeList} from 'store/employees';
import {Avatar} from '../Avatar';
import {Column} from '../Flex';
import {LastUpdated} from '../LastUpdated';
import {ListRow} from '../ListRow';
import {PagedList} from '../PagedList';
import {Sheet} from '../sheets/Sheet';
import {Text} from '../Text';
import type {FieldProps} from './Field';
import {PickerRow} from './PickerRow';
import {SearchField} from './SearchField';

export type Person = Pick<Employee, 'id' | 'name'>;

interface SheetProps {
  title: string;
  /** Narrows who is on offer, such as `{current: true}` or `{managerFor: id}`. */
  filter?: Partial<EmployeeFilters>;
  onPick: (person: Person) => void;
  onClose: () => void;
}

/** A search over the people that the caller may see. Render it only while it is open. */
export function PersonSheet({title, filter, onPick, onClose}: SheetProps) {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim()) || undefined;
  const people = useEmployeeList({query: {...filter, q}});
  return (
    <Sheet tall title={title} onClose={onClose}>
      <Column gap={2} paddingX={4} paddingY={2}>
        <SearchField
          autoFocus
          label={t('common.person.search')}
          value={search}
          onChange={setSearch}
        />
        {people.data?.approximate && (
          <Text color="muted">{t('common.person.near')}</Text>
        )}
      </Column>
      <LastUpdated query={people} />
      <PagedList
        list={people}
        empty={{
          icon: mdiAccountSearchOutline,
          title: t('common.person.none'),
          message: q && t('common.person.noneHint'),
        }}
        renderItem={(person) => (
          <ListRow
            title={person.name}
            subtitle={dotted(person.code, person.jobTitle ?? person.email)}
            leading={<Avatar name={person.name} />}
            onPress={() => {
              onClose();
              onPick({id: person.id, name: person.name});
            }}
          />
        )}
      />
    </Sheet>
  );
}

type FieldOwnProps = FieldProps<Person | null> &
  Pick<SheetProps, 'filter'> & {placeholder?: string};

/** An optional one can be emptied again. */
export function PersonField(props: FieldOwnProps) {
  return (
    <PickerRow
      {...props}
      icon={mdiAccountOutline}
      text={props.value?.name}
      onClear={props.optional ? () => props.onChange(null) : undefined}
      sheet={(close) => (
        <PersonSheet
          title={props.label}
          filter={props.filter}
          onPick={props.onChange}
          onClose={close}
        />
      )}
    />
  );
}
