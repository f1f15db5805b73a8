import {
  mdiCheckboxMultipleMarkedOutline,
  mdiDotsVertical,
  mdiEmailFastOutline,
} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from 'components/IconButton';
import {useConfirm} from 'components/sheets/ConfirmSheet';
import {OptionSheet, type Option} from 'components/sheets/OptionSheet';
import {useSnackbar} from 'components/Snackbar';
import {sendRepeatable} from 'lib/forms/outcome';
import {useAction} from 'lib/useAction';
import {LONG_TIMEOUT_MS} from 'services/api/http';
import {useInviteWaiting} from 'store/employees';
import {useMailEnabled} from 'store/session/hooks';
import {useImportAndExport} from './useImportAndExport';
import type {ListView} from './useListView';

interface Props {
  view: ListView;
  onSelect: () => void;
}

/** The header's actions, for an admin. `view.filter` is what the list shows. */
export function ListActions({view, onSelect}: Props) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const inviteWaiting = useInviteEveryone({view, onSelect});
  const menu: Option<() => unknown>[] = [
    ...useImportAndExport(view.filter),
    {
      icon: mdiEmailFastOutline,
      label: t('employees.invite.waiting.action'),
      hint: t('employees.invite.waiting.hint'),
      value: inviteWaiting.run,
    },
  ];
  return (
    <>
      <IconButton
        icon={mdiCheckboxMultipleMarkedOutline}
        label={t('employees.list.select')}
        onPress={onSelect}
      />
      <IconButton
        icon={mdiDotsVertical}
        label={t('employees.list.more')}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        visible={open}
        title={t('employees.list.more')}
        options={menu}
        onChange={(act) => act()}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

/** With no mail server, it leads to the people whose invites must be handed over. */
function useInviteEveryone({view, onSelect}: Props) {
  const {t} = useTranslation();
  const tell = useSnackbar();
  const confirm = useConfirm();
  const mailEnabled = useMailEnabled();
  const inviteWaiting = useInviteWaiting();
  return useAction(async () => {
    if (!mailEnabled) {
      view.change({status: 'invited'});
      onSelect();
      return tell(t('employees.invite.waiting.noMail'));
    }
    const yes = await confirm({
      title: t('employees.invite.waiting.title'),
      message: t('employees.invite.waiting.message'),
      confirmLabel: t('employees.invite.waiting.confirm'),
    });
    if (!yes) return;
    const outcome = await sendRepeatable(async (repeated) => {
      const {invited: count} = await inviteWaiting(
        {},
        {timeoutMs: LONG_TIMEOUT_MS},
      );
      // The first call may have invited some or all, so the count says nothing.
      if (repeated) return t('employees.invite.waiting.all');
      return count
        ? t('employees.invite.waiting.done', {count})
        : t('employees.invite.waiting.none');
    });
    tell(outcome);
  });
}
