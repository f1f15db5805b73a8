import {routes} from '@hrms/core';
import {SubmitButton} from 'components/fields/SubmitButton';
import {TextField} from 'components/fields/TextField';
import {Text} from 'components/Text';
import {useForm} from 'lib/forms/useForm';
import {i18n} from 'lib/i18n';
import {isSafeOrigin, originOf, readMailedLink} from 'lib/links';
import type {ScreenProps} from 'navigation/routes';
import {useTranslation} from 'react-i18next';
import {request} from 'services/api/client';
import {ApiError} from 'services/api/errors';
import {chooseServer, serverAddress} from 'services/api/server';
import * as z from 'zod';
import {AccountCard} from './components/AccountCard';

const originIn = (text: string) =>
  readMailedLink(text)?.server ?? originOf(text);

function faultIn(text: string) {
  const origin = originIn(text);
  if (!origin) return i18n.t('account.server.invalid');
  return isSafeOrigin(origin) ? undefined : i18n.t('account.server.unsafe');
}

/** Makes sure that it is one of ours before any password is sent there. */
async function connectTo(origin: string) {
  const reply = await request('getServer', {}, {origin}).catch((error) => {
    // A server of ours says why it refuses; anything else is somebody's web site.
    if (!(error instanceof ApiError) || error.code !== 'unexpected')
      throw error;
  });
  if (!routes.getServer.reply.safeParse(reply).success) {
    const message = i18n.t('account.server.notOurs');
    throw new ApiError(0, {code: 'not_ours', message});
  }
  await chooseServer(origin);
}

export default function ServerScreen({navigation}: ScreenProps<'Server'>) {
  const {t} = useTranslation();
  const form = useForm({
    schema: z.object({origin: z.string()}),
    defaults: {address: serverAddress() ?? ''},
    toInput: ({address}) => ({origin: originIn(address)}),
    check: ({address}) => ({origin: faultIn(address)}),
    guard: false,
    saving: {kind: 'repeatable', send: ({body}) => connectTo(body.origin)},
    onSaved(_result, {address}) {
      const link = readMailedLink(address);
      const next = link && {
        name: link.screen,
        params: {server: link.server, code: link.code},
      };
      navigation.reset({routes: [{name: 'SignIn'}, ...(next ? [next] : [])]});
    },
  });
  return (
    <AccountCard title={t('account.server.title')}>
      <Text color="muted">{t('account.server.intro')}</Text>
      <TextField
        {...form.field('address', 'origin')}
        kind="url"
        placeholder="hr.example.com"
        label={t('account.server.address')}
      />
      <SubmitButton form={form} label={t('account.server.continue')} />
    </AccountCard>
  );
}
