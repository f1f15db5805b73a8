import {holidayFields, type Holiday} from '@hrms/core';
import {useTranslation} from 'react-i18next';
import {SwitchField} from 'components/fields/Choice';
import {DateField} from 'components/fields/DateField';
import {TextField} from 'components/fields/TextField';
import {FormSheet} from 'components/sheets/FormSheet';
import {yesOrNo} from 'lib/changeText';
import {addOrEdit} from 'lib/forms/addOrEdit';
import {removeChecked} from 'lib/forms/outcome';
import {useForm} from 'lib/forms/useForm';
import {useFormat} from 'lib/useFormat';
import {
  readHoliday,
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

const valuesOf = (holiday?: Holiday) => ({
  name: holiday?.name ?? '',
  date: holiday?.date ?? '',
  optional: holiday?.optional ?? false,
});

export function HolidaySheet({holiday, onSaved, onClose}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const calls = {
    add: useAddHoliday(),
    update: useUpdateHoliday(),
    read: readHoliday,
  };
  const remove = useRemoveHoliday();
  const form = useForm({
    schema: holidayFields,
    defaults: valuesOf(holiday),
    saving: addOrEdit(holiday, calls, {
      valuesOf,
      describe: ({name, date, optional}) => ({
        name: [t('holidays.name'), name],
        date: [t('holidays.date'), format.date(date)],
        optional: [t('holidays.optional'), yesOrNo(optional)],
      }),
    }),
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
          run: () =>
            removeChecked(
              () =>
                remove({
                  params: {id: holiday.id},
                  query: {version: holiday.version},
                }),
              () => readHoliday(holiday.id),
            ),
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
