import {routes} from '@hrms/core';
import {PasswordField} from 'components/fields/TextField';
import {FormSheet} from 'components/sheets/FormSheet';
import {useSnackbar} from 'components/Snackbar';
import {Text} from 'components/Text';
import {useForm} from 'lib/forms/useForm';
import {useTranslation} from 'react-i18next';
import {useChangePassword} from 'store/profile';

export function PasswordSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const tell = useSnackbar();
  const change = useChangePassword();
  const form = useForm({
    schema: routes.changePassword.body,
    defaults: {current: '', password: ''},
    guard: false,
    submit: (body) => change({body}),
    onSaved() {
      onClose();
      tell(t('profile.passwordChanged'));
    },
  });
  return (
    <FormSheet
      title={t('profile.changePassword')}
      form={form}
      submitLabel={t('account.reset.submit')}
      onClose={onClose}>
      <Text color="muted">{t('account.reset.intro')}</Text>
      <PasswordField
        {...form.field('current')}
        label={t('profile.currentPassword')}
      />
      <PasswordField
        {...form.field('password')}
        choosing
        label={t('account.newPassword')}
      />
    </FormSheet>
  );
}
