import type {Employee, IssuedInvite} from '@hrms/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {sendRepeatable} from 'lib/forms/outcome';
import {useAction} from 'lib/useAction';
import {useFormat} from 'lib/useFormat';
import {copyText, shareText} from 'services/device/share';
import {useInvite} from 'store/employees';
import {useOrganisation} from 'store/session/hooks';

export type Invitee = Pick<Employee, 'name' | 'email'>;

/**
 * For a record that was just invited, gives an invite to hand over if no mail will
 * carry one. A failure here is no failure of the save: the record offers it again (E8).
 */
export function useUnmailedInvite() {
  const invite = useInvite();
  return async ({id, invite: made}: Employee) =>
    made?.state === 'not_sent'
      ? sendRepeatable(() => invite({params: {id}})).catch((error: unknown) => {
          console.warn(error);
          return undefined;
        })
      : undefined;
}

/** Shares or copies an invite. `copied` is the text that is now on the clipboard: its link or its message. */
export function useSharing(
  {name, email}: Invitee,
  {link, expiresAt}: IssuedInvite,
) {
  const {t} = useTranslation();
  const until = useFormat().dateTime(expiresAt);
  const organisation = useOrganisation().data?.name ?? '';
  const [copied, setCopied] = useState<'link' | 'message'>();
  const share = useAction(async () => {
    const message = t('employees.invite.message', {
      name,
      email,
      link,
      until,
      organisation,
    });
    // A browser with no share sheet copies instead.
    if ((await shareText(message)) === 'copied') setCopied('message');
  });
  const copy = useAction(async () => {
    await copyText(link);
    setCopied('link');
  });
  return {share: share.run, copy: copy.run, copied};
}
