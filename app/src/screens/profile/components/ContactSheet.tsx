import {routes, type Employee} from '@hrms/core';
import {TextField} from 'components/fields/TextField';
import {FormSheet} from 'components/sheets/FormSheet';
import {pickBy} from 'es-toolkit';
import {useForm} from 'lib/forms/useForm';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useUpdateMe} from 'store/session/hooks';

export function ContactSheet({
  me,
  onClose,
}: {
  me: Employee;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const [defaults] = useState({
    phone: me.phone ?? '',
    address: me.address ?? '',
  });
  const form = useForm({
    schema: routes.updateMe.body,
    defaults,
    // Only what was edited, so that an admin's change to the rest stands.
    toInput: (values) => pickBy(values, (text, key) => text !== defaults[key]),
    guard: false,
    submit: useUpdateMe(),
    onSaved: onClose,
  });
  return (
    <FormSheet title={t('profile.editContact')} form={form} onClose={onClose}>
      <TextField
        {...form.field('phone')}
        optional
        kind="phone"
        autoComplete="tel"
        label={t('profile.phone')}
      />
      <TextField
        {...form.field('address')}
        optional
        multiline
        autoComplete="street-address"
        label={t('profile.address')}
      />
    </FormSheet>
  );
}
