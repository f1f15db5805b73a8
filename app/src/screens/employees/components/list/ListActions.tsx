import {
  mdiCheckboxMultipleMarkedOutline,
  mdiDotsVertical,
  mdiEmailFastOutline,
  mdiFileDelimitedOutline,
  mdiFileExcelOutline,
  mdiFileUploadOutline,
} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from 'components/IconButton';
import {useConfirm} from 'components/sheets/ConfirmSheet';
import {OptionSheet, type Option} from 'components/sheets/OptionSheet';
import {useSnackbar} from 'components/Snackbar';
import {sendRepeatable} from 'lib/forms/outcome';
import {useAction} from 'lib/useAction';
import {useFormat} from 'lib/useFormat';
import {useAppNavigation} from 'navigation/routes';
import {LONG_TIMEOUT_MS} from 'services/api/http';
import {useInviteWaiting} from 'store/employees';
import {downloadExport, type SheetFormat} from 'store/import/calls';
import {useMailEnabled} from 'store/session/hooks';
import type {ListView} from './useListView';

const FORMATS = [
  {format: 'xlsx', icon: mdiFileExcelOutline},
  {format: 'csv', icon: mdiFileDelimitedOutline},
] as const;

interface Props {
  view: ListView;
  onSelect: () => void;
}

/** The header's actions, for an admin. `view.filter` is what the list shows. */
export function ListActions({view, onSelect}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const tell = useSnackbar();
  const {today} = useFormat();
  const [open, setOpen] = useState(false);
  const inviteWaiting = useInviteEveryone({view, onSelect});
  const exporting = useAction(async (format: SheetFormat) => {
    tell(t('imports.export.preparing'));
    await downloadExport(view.filter, format, today());
    tell(t('imports.export.ready'));
  });
  const filtered = Object.values(view.filter).some(Boolean);
  const menu: Option<() => unknown>[] = [
    {
      icon: mdiFileUploadOutline,
      label: t('employees.list.import'),
      hint: t('imports.hint'),
      value: () => navigation.navigate('EmployeeImport'),
    },
    ...FORMATS.map(({format, icon}) => ({
      icon,
      label: t(`imports.export.${format}`),
      hint: t(filtered ? 'imports.export.filtered' : 'imports.export.everyone'),
      value: () => exporting.run(format),
    })),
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
      {open && (
        <OptionSheet
          title={t('employees.list.more')}
          options={menu}
          onChange={(act) => act()}
          onClose={() => setOpen(false)}
        />
      )}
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
