import {employeeStatus, fields} from '@hrms/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PersonSheet} from 'components/fields/PersonField';
import {FilterChip, FilterChips} from 'components/FilterChip';
import {ANY_MANAGER} from 'components/people/managers';
import {OptionSheet, type Option} from 'components/sheets/OptionSheet';
import {usePerson, useSuggestions} from 'store/employees';
import type {ListView} from './useListView';

interface MenuProps {
  title: string;
  options: Option<string>[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

function MenuChip({title, options, value, onChange}: MenuProps) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <FilterChip
        menu
        label={chosen?.label ?? value ?? title}
        selected={value !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet<string | undefined>
          title={title}
          options={[
            {value: undefined, label: t('employees.list.any')},
            ...options,
          ]}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** A search, since there may be thousands. Pressed again, it lets go of the choice. */
function ManagerChip({view}: {view: ListView}) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const id = view.filter.managerId;
  const name = usePerson(id)?.name;
  const title = t('employees.field.managerId');
  return (
    <>
      <FilterChip
        menu={!id}
        label={name ? `${title}: ${name}` : title}
        selected={Boolean(id)}
        onPress={() =>
          id ? view.change({managerId: undefined}) : setOpen(true)
        }
      />
      {open && (
        <PersonSheet
          title={title}
          filter={ANY_MANAGER}
          onPick={(manager) => view.change({managerId: manager.id})}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function ListFilters({view}: {view: ListView}) {
  const {t} = useTranslation();
  const {filter, change} = view;
  const departments = useSuggestions().data?.departments ?? [];
  return (
    <FilterChips>
      <MenuChip
        title={t('employees.list.status')}
        options={[
          {
            value: 'current',
            label: t('employees.list.current'),
            hint: t('employees.list.currentHint'),
          },
          ...employeeStatus.options.map((value) => ({
            value,
            label: t(`employees.status.${value}`),
          })),
        ]}
        value={filter.current ? 'current' : filter.status}
        onChange={(status) => change({status})}
      />
      <MenuChip
        title={t('employees.field.role')}
        options={fields.role.options.map((value) => ({
          value,
          label: t(`common.role.${value}`),
        }))}
        value={filter.role}
        onChange={(role) => change({role})}
      />
      <ManagerChip view={view} />
      {(departments.length > 0 || filter.department) && (
        <MenuChip
          title={t('employees.field.department')}
          options={departments.map((value) => ({value, label: value}))}
          value={filter.department}
          onChange={(department) => change({department})}
        />
      )}
    </FilterChips>
  );
}
