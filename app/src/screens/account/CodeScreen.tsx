import {routes, type CodeHolder, type Language} from '@hrms/core';
import {mdiAccountOutline, mdiCellphone} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {Button} from 'components/Button';
import {SubmitButton} from 'components/fields/SubmitButton';
import {PasswordField, TextField} from 'components/fields/TextField';
import {Notice} from 'components/Notice';
import {Text} from 'components/Text';
import {useForm} from 'lib/forms/useForm';
import {
  codeIn,
  hostOf,
  isSafeOrigin,
  originOf,
  phoneInviteLink,
} from 'lib/links';
import type {ScreenParams, ScreenProps} from 'navigation/routes';
import {canChooseServer, serverAddress} from 'services/api/server';
import {useEnter} from 'store/account';
import {useCode} from 'store/codes';
import {useAccount} from 'store/session/hooks';
import {AccountCard} from './components/AccountCard';
import {useLinkCode} from './components/useLinkCode';

interface Props {
  /** Gives the screen its words. It takes either kind of code. */
  purpose: 'invite' | 'reset';
  /** What a link brought along. */
  link: ScreenParams['AcceptInvite'];
  /** The code in that link. */
  given: string;
}

/** A link may name any server, so it counts only on a phone, and only if it is secure. */
function serverFor(link: Props['link']) {
  if (!canChooseServer || !link?.server) return serverAddress() ?? undefined;
  const origin = originOf(link.server);
  return origin && isSafeOrigin(origin) ? origin : undefined;
}

function Holder({kind, ...holder}: CodeHolder) {
  const {t} = useTranslation();
  return (
    <Notice
      icon={mdiAccountOutline}
      title={t(`account.${kind}.whose`, holder)}
      message={t('account.link.holder', holder)}
    />
  );
}

/** Trades an invite or reset code and a new password for a sign-in. */
export default function CodeScreen({
  route,
}: ScreenProps<'AcceptInvite'> | ScreenProps<'ResetPassword'>) {
  const link = route.params;
  const purpose = route.name === 'AcceptInvite' ? 'invite' : 'reset';
  const given = useLinkCode();
  // Nothing that was typed for one link may serve the next.
  const key = `${link?.server} ${given}`;
  return <CodeForm key={key} purpose={purpose} link={link} given={given} />;
}

function CodeForm({purpose, link, given}: Props) {
  const {t} = useTranslation();
  const enter = useEnter();
  const signedIn = useAccount()?.me;
  const server = serverFor(link);
  // Only a choice made here replaces the language on the person's record.
  const [language, setLanguage] = useState<Language>();
  const [typed, setTyped] = useState(given);
  const defaults = {code: given, password: ''};
  const {holder, refusal, saving} = useCode<typeof defaults>(typed, server);
  const form = useForm({
    schema: routes.acceptInvite.body,
    defaults,
    toInput: (values) => ({...values, language}),
    guard: false,
    saving,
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
    <AccountCard
      title={title}
      links={
        purpose === 'invite' &&
        !canChooseServer &&
        code.value !== '' && (
          <Button
            variant="link"
            icon={mdiCellphone}
            label={t('account.invite.inApp')}
            onPress={() => Linking.openURL(phoneInviteLink(server, code.value))}
          />
        )
      }
      onLanguage={setLanguage}>
      {canChooseServer && link?.server ? (
        <Notice
          tone={server === serverAddress() ? 'info' : 'warning'}
          title={t('account.link.leadsTo', {host: hostOf(server)})}
          message={t('account.link.check')}
        />
      ) : null}
      {holder && <Holder {...holder} />}
      {signedIn && (
        <Notice message={t('account.link.replaces', {name: signedIn.name})} />
      )}
      <Text color="muted">{t(`account.${holder?.kind ?? purpose}.intro`)}</Text>
      <TextField
        {...code}
        kind="code"
        label={t(`account.${purpose}.code`)}
        error={code.error ?? refusal}
        onChange={(text) => {
          code.onChange(codeIn(text));
          setTyped(codeIn(text));
        }}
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
