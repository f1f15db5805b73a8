import {holidayFields, type EditGuard, type Holiday} from '@hrms/core';
import {SwitchField} from 'components/fields/Choice';
import {DateField} from 'components/fields/DateField';
import {TextField} from 'components/fields/TextField';
import {FormSheet} from 'components/sheets/FormSheet';
import {yesOrNo} from 'lib/changeText';
import {removeChecked} from 'lib/forms/outcome';
import type {Saving} from 'lib/forms/saving';
import {useForm} from 'lib/forms/useForm';
import {useFormat} from 'lib/useFormat';
import {useTranslation} from 'react-i18next';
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

type Values = ReturnType<typeof valuesOf>;

function useSaving(holiday?: Holiday): Saving<Values, Values, Holiday> {
  const {t} = useTranslation();
  const format = useFormat();
  const add = useAddHoliday();
  const update = useUpdateHoliday();
  const put = ({id, version}: Holiday, body: Values & EditGuard) =>
    update({params: {id}, body: {...body, version}});
  if (!holiday) {
    return {
      kind: 'once',
      send: ({id, body}) => add({body: {...body, id}}),
      findSaved: ({id}) => readHoliday(id),
      amend: (saved, {body}) => put(saved, body),
    };
  }
  return {
    kind: 'edit',
    record: holiday,
    valuesOf,
    read: () => readHoliday(holiday.id),
    send: ({base, body, guard}) => put(base, {...body, ...guard}),
    describe: ({name, date, optional}) => ({
      name: [t('holidays.name'), name],
      date: [t('holidays.date'), format.date(date)],
      optional: [t('holidays.optional'), yesOrNo(optional)],
    }),
  };
}

export function HolidaySheet({holiday, onSaved, onClose}: Props) {
  const {t} = useTranslation();
  const remove = useRemoveHoliday();
  const form = useForm({
    schema: holidayFields,
    defaults: valuesOf(holiday),
    saving: useSaving(holiday),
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
