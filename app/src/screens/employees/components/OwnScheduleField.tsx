import type {Schedule} from '@hrms/core';
import {pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {SwitchField} from 'components/fields/Choice';
import type {FieldProps} from 'components/fields/Field';
import {ScheduleFields} from 'components/fields/ScheduleFields';
import {useEmployeeText} from 'components/people/useEmployeeText';
import {useOrganisation} from 'store/session/hooks';

type Props = Omit<FieldProps<Schedule | null>, 'label'>;

/** Null follows the organisation, whose schedule is also where an own one starts from (P13). */
export function OwnScheduleField({value, onChange, error}: Props) {
  const {t} = useTranslation();
  const wording = useEmployeeText();
  const organisation = useOrganisation().data;
  const usual =
    organisation && pick(organisation, ['workDays', 'shiftStart', 'shiftEnd']);

  function part<Name extends keyof Schedule>(own: Schedule, name: Name) {
    const faulty =
      own.workDays.length === 0
        ? 'workDays'
        : own.shiftStart
          ? 'shiftEnd'
          : 'shiftStart';
    return {
      value: own[name],
      error: name === faulty ? error : undefined,
      onChange: (next: Schedule[Name]) => onChange({...own, [name]: next}),
    };
  }

  return (
    <>
      <SwitchField
        label={t('employees.form.ownSchedule')}
        hint={
          value
            ? t('employees.form.ownScheduleHint')
            : usual &&
              `${t('employees.record.usualSchedule')}: ${wording.schedule(usual)}`
        }
        disabled={!value && !usual}
        value={Boolean(value)}
        onChange={(on) => onChange(on && usual ? usual : null)}
      />
      {value && (
        <ScheduleFields
          workDays={part(value, 'workDays')}
          shiftStart={part(value, 'shiftStart')}
          shiftEnd={part(value, 'shiftEnd')}
        />
      )}
    </>
  );
}
