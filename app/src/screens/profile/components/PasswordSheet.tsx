import {routes, type RouteInput} from '@hrms/core';
import {useTranslation} from 'react-i18next';
import {PasswordField} from 'components/fields/TextField';
import {FormSheet} from 'components/sheets/FormSheet';
import {Text} from 'components/Text';
import {mayHaveArrived} from 'lib/forms/outcome';
import {useForm} from 'lib/forms/useForm';
import {useChangePassword} from 'store/account';

export function PasswordSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const changePassword = useChangePassword();
  const change = (body: RouteInput<'changePassword'>['body']) =>
    changePassword({body}).then(() => true);
  const form = useForm({
    schema: routes.changePassword.body,
    defaults: {current: '', password: ''},
    saving: {
      kind: 'once',
      send: ({body}) => change(body),
      // A password can't be read, but the server accepts a repeat of one's own change.
      findSaved: ({body}) =>
        change(body).catch((error: unknown) => {
          if (mayHaveArrived(error)) throw error;
          return undefined;
        }),
      amend: (_saved, {body}, earlier) =>
        change({current: earlier.body.password, password: body.password}),
    },
    done: t('profile.passwordChanged'),
    onSaved: onClose,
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
