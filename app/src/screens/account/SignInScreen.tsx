import {routes, type SignIn} from '@hrms/core';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {Button} from 'components/Button';
import {Divider} from 'components/Divider';
import {SubmitButton} from 'components/fields/SubmitButton';
import {PasswordField, TextField} from 'components/fields/TextField';
import {Column} from 'components/Flex';
import {Notice} from 'components/Notice';
import {OptionSheet} from 'components/sheets/OptionSheet';
import {Text} from 'components/Text';
import {useForm} from 'lib/forms/useForm';
import {coreText} from 'lib/i18n';
import {hostOf} from 'lib/links';
import type {ScreenProps} from 'navigation/routes';
import {request} from 'services/api/client';
import {ApiError} from 'services/api/errors';
import {canChooseServer, serverAddress} from 'services/api/server';
import {useEnter, useServerInfo} from 'store/account';
import {useAppSelector} from 'store/hooks';
import {AccountCard} from './components/AccountCard';

const organisations = z.array(z.object({id: z.string(), name: z.string()}));

function WhySignedOut() {
  const {t} = useTranslation();
  const reason = useAppSelector(({session}) => session.endedBecause);
  if (!reason) return null;
  const text =
    reason === 'deactivated'
      ? coreText('deactivated')
      : t('account.signIn.expired');
  return <Notice tone="warning" message={text} />;
}

export default function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const {t} = useTranslation();
  const enter = useEnter();
  const server = useServerInfo().data;
  const [choices, setChoices] = useState<z.infer<typeof organisations>>();
  const chosen = useRef<string>(undefined);

  /** Where the email and password fit several organisations, the person says which (A2). */
  function askWhich(error: unknown) {
    if (!(error instanceof ApiError) || error.status !== 409) throw error;
    setChoices(organisations.parse(error.body.organisations));
    return undefined;
  }

  const form = useForm({
    schema: routes.login.body,
    defaults: {email: '', password: ''},
    guard: false,
    saving: {
      kind: 'repeatable',
      send: ({body}): Promise<SignIn | undefined> =>
        request('login', {body: {...body, orgId: chosen.current}})
          .catch(askWhich)
          .finally(() => (chosen.current = undefined)),
    },
    onSaved: (signIn) => signIn && enter(signIn),
  });

  const create = {
    label: t('account.signIn.create'),
    onPress: () => navigation.navigate('CreateOrganisation'),
  };

  return (
    <AccountCard
      title={t('account.signIn.title')}
      links={
        canChooseServer && (
          <>
            <Text color="muted" align="center">
              {t('account.server.current', {
                host: hostOf(serverAddress() ?? ''),
              })}
            </Text>
            <Button
              variant="link"
              label={t('account.server.change')}
              onPress={() => navigation.navigate('Server')}
            />
          </>
        )
      }>
      <WhySignedOut />
      {server?.empty && (
        <>
          <Notice
            title={t('account.signIn.new')}
            message={t('account.signIn.newHint')}
          />
          <Button {...create} />
          <Divider />
        </>
      )}
      <TextField
        {...form.field('email')}
        kind="email"
        autoComplete="username"
        label={t('account.email')}
      />
      <PasswordField
        {...form.field('password')}
        label={t('account.password')}
      />
      <Column gap={1}>
        <SubmitButton form={form} label={t('account.signIn.submit')} />
        <Button
          variant="link"
          label={t('account.signIn.forgot')}
          onPress={() => navigation.navigate('ForgotPassword')}
        />
      </Column>
      <Divider />
      <Column gap={2}>
        <Button
          variant="secondary"
          label={t('account.signIn.invite')}
          onPress={() => navigation.navigate('AcceptInvite')}
        />
        {server?.signupOpen && !server.empty && (
          <Button variant="secondary" {...create} />
        )}
      </Column>
      {choices && (
        <OptionSheet
          title={t('account.signIn.which')}
          options={choices.map(({id, name}) => ({value: id, label: name}))}
          onClose={() => setChoices(undefined)}
          onChange={(id) => {
            chosen.current = id;
            void form.submit();
          }}
        />
      )}
    </AccountCard>
  );
}
