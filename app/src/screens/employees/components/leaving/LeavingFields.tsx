import type {Employee, EmployeeFilters} from '@hrms/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RadioGroup} from 'components/fields/Choice';
import {DateField} from 'components/fields/DateField';
import type {FieldProps} from 'components/fields/Field';
import {PersonSheet, type Person} from 'components/fields/PersonField';
import {Notice} from 'components/Notice';
import {useFormat} from 'lib/useFormat';

type Successor = 'ownManager' | 'nobody' | Person;

export interface Leaving {
  /** Null for now. */
  lastDay: string | null;
  successor: Successor;
}

export const LEAVING_NOW: Leaving = {lastDay: null, successor: 'ownManager'};

function reassignTo(successor: Successor) {
  if (successor === 'ownManager') return undefined;
  return successor === 'nobody' ? null : successor.id;
}

export const leavingInput = ({lastDay, successor}: Leaving) => ({
  lastDay: lastDay ?? undefined,
  reassignTo: reassignTo(successor),
});

export function LastDayField(field: Omit<FieldProps<string | null>, 'label'>) {
  const {t} = useTranslation();
  const today = useFormat().today();
  const onDay = typeof field.value === 'string';
  return (
    <>
      <RadioGroup
        label={t('employees.leaving.when')}
        options={[
          {value: false, label: t('employees.leaving.now')},
          {
            value: true,
            label: t('employees.leaving.onDay'),
            hint: t('employees.leaving.onDayHint'),
          },
        ]}
        value={onDay}
        error={onDay ? undefined : field.error}
        onChange={(chosen) =>
          field.onChange(chosen ? field.value || today : null)
        }
      />
      {onDay && <DateField {...field} label={t('employees.field.lastDay')} />}
    </>
  );
}

/** Names each scheduled last day that a save would replace. */
export function ReplacedLastDays({people}: {people: Employee[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const message = people
    .flatMap(({active, name, lastDay}) =>
      active && lastDay
        ? t('employees.leaving.replaces', {name, date: format.date(lastDay)})
        : [],
    )
    .join('\n');
  return message ? <Notice tone="warning" message={message} /> : null;
}

interface SuccessorProps extends Omit<FieldProps<Successor>, 'label'> {
  /** The leaver's manager: null where there is none, and left out for several leavers. */
  managerName?: string | null;
  filter: Partial<EmployeeFilters>;
}

export function SuccessorField({
  value,
  onChange,
  error,
  managerName,
  filter,
}: SuccessorProps) {
  const {t} = useTranslation();
  const [picking, setPicking] = useState(false);
  const label = t('employees.leaving.successor');
  const picked = typeof value === 'object' ? value : null;
  const nobody = {
    label: t('employees.leaving.nobody'),
    hint: t('employees.leaving.nobodyHint'),
  };
  const usual =
    managerName === null
      ? ([{...nobody, value: 'ownManager'}] as const)
      : ([
          {
            value: 'ownManager',
            label: t('employees.leaving.ownManager'),
            hint: managerName,
          },
          {...nobody, value: 'nobody'},
        ] as const);
  return (
    <>
      <RadioGroup<'ownManager' | 'nobody' | 'other'>
        label={label}
        error={error}
        options={[
          ...usual,
          {
            value: 'other',
            label: t('employees.leaving.other'),
            hint: picked?.name,
          },
        ]}
        value={typeof value === 'string' ? value : 'other'}
        onChange={(choice) =>
          choice === 'other' ? setPicking(true) : onChange(choice)
        }
      />
      {picking && (
        <PersonSheet
          title={label}
          filter={filter}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
