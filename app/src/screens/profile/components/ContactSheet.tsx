import {routes, type Employee} from '@hrms/core';
import {pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {TextField} from 'components/fields/TextField';
import {FormSheet} from 'components/sheets/FormSheet';
import {useForm} from 'lib/forms/useForm';
import {readMe} from 'store/account';
import {useUpdateMe} from 'store/session/hooks';

const valuesOf = ({phone, address}: Employee) => ({
  phone: phone ?? '',
  address: address ?? '',
});

export function ContactSheet({
  me,
  onClose,
}: {
  me: Employee;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const updateMe = useUpdateMe();
  const form = useForm({
    schema: routes.updateMe.body,
    defaults: valuesOf(me),
    saving: {
      kind: 'edit',
      record: me,
      valuesOf,
      read: readMe,
      send: ({body, guard, changed}) =>
        updateMe({...pick(body, changed), ...guard}),
      describe: ({phone, address}) => ({
        phone: [t('employees.field.phone'), phone],
        address: [t('employees.field.address'), address],
      }),
    },
    onSaved: onClose,
  });
  return (
    <FormSheet title={t('profile.editContact')} form={form} onClose={onClose}>
      <TextField
        {...form.field('phone')}
        optional
        kind="phone"
        autoComplete="tel"
        label={t('employees.field.phone')}
      />
      <TextField
        {...form.field('address')}
        optional
        multiline
        autoComplete="street-address"
        label={t('employees.field.address')}
      />
    </FormSheet>
  );
}
