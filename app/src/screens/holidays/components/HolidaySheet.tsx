import {holidayFields, type Holiday} from '@hrms/core';
import {SwitchField} from 'components/fields/Choice';
import {DateField} from 'components/fields/DateField';
import {TextField} from 'components/fields/TextField';
import {FormSheet} from 'components/sheets/FormSheet';
import {useForm} from 'lib/forms/useForm';
import {useTranslation} from 'react-i18next';
import {
  useAddHoliday,
  useRemoveHoliday,
  useUpdateHoliday,
} from 'store/holidays';

interface Props {
  /** Left out, a new one. */
  holiday?: Holiday;
  onSaved: (holiday: Holiday) => void;
  onClose: () => void;
}

export function HolidaySheet({holiday, onSaved, onClose}: Props) {
  const {t} = useTranslation();
  const add = useAddHoliday();
  const update = useUpdateHoliday();
  const remove = useRemoveHoliday();
  const form = useForm({
    schema: holidayFields,
    defaults: {
      name: holiday?.name ?? '',
      date: holiday?.date ?? '',
      optional: holiday?.optional ?? false,
    },
    guard: false,
    submit: (body) =>
      holiday ? update({params: {id: holiday.id}, body}) : add({body}),
    onSaved(saved) {
      onSaved(saved);
      onClose();
    },
  });
  return (
    <FormSheet
      title={t(holiday ? 'holidays.edit' : 'holidays.add')}
      form={form}
      onClose={onClose}
      removal={
        holiday && {
          title: t('holidays.removeTitle', {name: holiday.name}),
          message: t('holidays.removeMessage'),
          run: () => remove({params: {id: holiday.id}}),
        }
      }>
      <TextField {...form.field('name')} label={t('holidays.name')} />
      <DateField {...form.field('date')} label={t('holidays.date')} />
      <SwitchField
        {...form.field('optional')}
        label={t('holidays.optional')}
        hint={t('holidays.optionalHint')}
      />
    </FormSheet>
  );
}
