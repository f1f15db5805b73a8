import {routes} from '@hrms/core';
import {Button} from 'components/Button';
import {SubmitButton} from 'components/fields/SubmitButton';
import {TextField} from 'components/fields/TextField';
import {Notice} from 'components/Notice';
import {Text} from 'components/Text';
import {useForm} from 'lib/forms/useForm';
import type {ScreenProps} from 'navigation/routes';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {request} from 'services/api/client';
import {useServerInfo} from 'store/account';
import {AccountCard} from './components/AccountCard';

export default function ForgotPasswordScreen({
  navigation,
}: ScreenProps<'ForgotPassword'>) {
  const {t} = useTranslation();
  const [sentTo, setSentTo] = useState<string>();
  const noMail = useServerInfo().data?.mailEnabled === false;
  const form = useForm({
    schema: routes.forgotPassword.body,
    defaults: {email: ''},
    guard: false,
    saving: {
      kind: 'repeatable',
      send: ({body}) =>
        request('forgotPassword', {body}).then(() => body.email),
    },
    onSaved: setSentTo,
  });
  return (
    <AccountCard title={t('account.forgot.title')}>
      {noMail ? (
        <Notice message={t('account.forgot.noMail')} />
      ) : (
        <>
          <Text color="muted">{t('account.forgot.intro')}</Text>
          <TextField
            {...form.field('email')}
            kind="email"
            autoComplete="email"
            label={t('account.email')}
          />
          {sentTo && (
            <Notice
              tone="success"
              message={t('account.forgot.sent', {email: sentTo})}
            />
          )}
          <SubmitButton form={form} label={t('account.forgot.submit')} />
        </>
      )}
      <Button
        variant="secondary"
        label={t('account.forgot.haveCode')}
        onPress={() => navigation.navigate('ResetPassword')}
      />
    </AccountCard>
  );
}
