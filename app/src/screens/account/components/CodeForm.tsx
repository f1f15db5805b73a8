import {routes} from '@hrms/core';
import {SubmitButton} from 'components/fields/SubmitButton';
import {PasswordField, TextField} from 'components/fields/TextField';
import {Notice} from 'components/Notice';
import {Text} from 'components/Text';
import {useForm} from 'lib/forms/useForm';
import {currentLanguage} from 'lib/i18n';
import {hostOf, isSafeOrigin, originOf, readMailedLink} from 'lib/links';
import type {ScreenParams} from 'navigation/routes';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {request} from 'services/api/client';
import {canChooseServer, serverAddress} from 'services/api/server';
import {openingLink} from 'services/page';
import {useEnter} from 'store/account';
import {useAccount} from 'store/session/hooks';
import {AccountCard} from './AccountCard';

interface Props {
  purpose: 'invite' | 'reset';
  /** What a link brought along. */
  link: ScreenParams['AcceptInvite'];
  links?: (server: string, code: string) => ReactNode;
}

/** A link may name any server, so it counts only on a phone, and only if it is secure. */
function serverFor(link: Props['link']) {
  if (!canChooseServer || !link?.server) return serverAddress() ?? undefined;
  const origin = originOf(link.server);
  return origin && isSafeOrigin(origin) ? origin : undefined;
}

function codeInAddress(purpose: Props['purpose']) {
  const opened = readMailedLink(openingLink() ?? '');
  const screen = purpose === 'invite' ? 'AcceptInvite' : 'ResetPassword';
  return opened?.screen === screen ? opened.code : '';
}

/** Trades a mailed code and a new password for a sign-in. */
export function CodeForm({purpose, link, links}: Props) {
  const {t} = useTranslation();
  const enter = useEnter();
  const signedIn = useAccount()?.me;
  const server = serverFor(link);
  const form = useForm({
    schema: routes.resetPassword.body,
    defaults: {code: link?.code ?? codeInAddress(purpose), password: ''},
    guard: false,
    submit: (body) =>
      purpose === 'invite'
        ? request(
            'acceptInvite',
            {body: {...body, language: currentLanguage()}},
            {origin: server},
          )
        : request('resetPassword', {body}, {origin: server}),
    onSaved: (signIn) => enter({...signIn, server}),
  });
  const code = form.field('code');
  const title = t(`account.${purpose}.title`);

  if (!server) {
    return (
      <AccountCard title={title}>
        <Notice tone="danger" message={t('account.link.unsafe')} />
      </AccountCard>
    );
  }
  return (
    <AccountCard title={title} links={links?.(server, form.values.code)}>
      {canChooseServer && link?.server ? (
        <Notice
          tone={server === serverAddress() ? 'info' : 'warning'}
          title={t('account.link.leadsTo', {host: hostOf(server)})}
          message={t('account.link.check')}
        />
      ) : null}
      {signedIn && (
        <Notice message={t('account.link.replaces', {name: signedIn.name})} />
      )}
      <Text color="muted">{t(`account.${purpose}.intro`)}</Text>
      <TextField
        {...code}
        kind="code"
        label={t(`account.${purpose}.code`)}
        onChange={(text) => code.onChange(readMailedLink(text)?.code ?? text)}
      />
      <PasswordField
        choosing
        {...form.field('password')}
        label={t('account.newPassword')}
      />
      <SubmitButton form={form} label={t(`account.${purpose}.submit`)} />
    </AccountCard>
  );
}
