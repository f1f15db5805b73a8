import {
  fields,
  type Employee,
  type HistoryEntry,
  type Schedule,
} from '@hrms/core';
import {useTranslation} from 'react-i18next';
import {changeText} from 'lib/changeText';
import {dotted} from 'lib/dotted';
import {languageNames} from 'lib/i18n';
import {useFormat} from 'lib/useFormat';
import {employees} from 'locales/en/employees';

type Change = HistoryEntry['changes'][number];

export const jobOf = ({jobTitle, department}: Employee) =>
  dotted(jobTitle, department);

const isKnown = (field: string): field is keyof typeof employees.field =>
  field in employees.field;

/** A record's fields, values and changes in plain words. Values come as the history holds them. */
export function useEmployeeText() {
  const {t} = useTranslation();
  const format = useFormat();

  const label = (field: string) =>
    isKnown(field) ? t(`employees.field.${field}`) : field;

  const schedule = ({workDays, shiftStart, shiftEnd}: Schedule) =>
    dotted(format.workDays(workDays), `${shiftStart}–${shiftEnd}`);

  function value(field: string, text: string | null) {
    if (text === null) return t('common.notSet');
    switch (field) {
      case 'joinDate':
      case 'lastDay':
        return format.date(text);
      case 'role':
        return t(`common.role.${fields.role.parse(text)}`);
      case 'language':
        return languageNames[fields.language.parse(text)];
      case 'schedule':
        return schedule(fields.schedule.parse(JSON.parse(text)));
      case 'active':
        return t(`employees.status.${text === 'true' ? 'active' : 'inactive'}`);
      default:
        return text;
    }
  }

  const valueIfSet = (field: string, text: string | null) =>
    text === null ? null : value(field, text);

  const change = ({field, from, to}: Change) =>
    changeText(label(field), valueIfSet(field, from), valueIfSet(field, to));

  return {label, value, valueIfSet, schedule, change};
}
