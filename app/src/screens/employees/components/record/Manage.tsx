import type {RouteReply} from '@hrms/core';
import {mdiAccountOffOutline, mdiLockReset, mdiTrashCanOutline} from '@mdi/js';
import {IconAvatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {ListRow} from 'components/ListRow';
import {Section} from 'components/Section';
import {useConfirm} from 'components/sheets/ConfirmSheet';
import {useSnackbar} from 'components/Snackbar';
import {removeChecked} from 'lib/forms/outcome';
import {useAction} from 'lib/useAction';
import {useTranslation} from 'react-i18next';
import {readEmployee, useDeleteEmployee} from 'store/employees';

interface Props {
  person: RouteReply<'getEmployee'>;
  onReset: () => void;
  onDeactivate: () => void;
  onDeleted: () => void;
}

/** The weighty actions, of which only those that can apply are offered. */
export function Manage({person, onReset, onDeactivate, onDeleted}: Props) {
  const {t} = useTranslation();
  const tell = useSnackbar();
  const confirm = useConfirm();
  const deleteEmployee = useDeleteEmployee();
  const {id, name, version} = person;
  const remove = useAction(async () => {
    const yes = await confirm({
      title: t('employees.record.deleteTitle', {name}),
      message: t('employees.record.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!yes) return;
    await removeChecked(
      () => deleteEmployee({params: {id}, query: {version}}),
      () => readEmployee(id),
    );
    tell(t('employees.record.deleted', {name}));
    onDeleted();
  });

  const rows = [
    {
      // E7: admins use "Forgot password".
      offered: person.status === 'active' && person.role !== 'admin',
      title: t('employees.reset.action'),
      subtitle: t('employees.reset.hint'),
      leading: <IconAvatar icon={mdiLockReset} tone="neutral" />,
      onPress: onReset,
    },
    {
      offered: person.active && !person.lastDay,
      title: t('employees.leaving.action'),
      subtitle: t('employees.leaving.hint'),
      leading: <IconAvatar icon={mdiAccountOffOutline} tone="danger" />,
      onPress: onDeactivate,
    },
    {
      offered: person.deletable,
      title: t('employees.record.delete'),
      subtitle: t('employees.record.deleteHint'),
      leading: <IconAvatar icon={mdiTrashCanOutline} tone="danger" />,
      onPress: remove.run,
    },
  ].filter(({offered}) => offered);
  if (rows.length === 0) return null;
  return (
    <Section title={t('employees.record.manage')}>
      <Card flush>
        {rows.map(({offered, ...row}) => (
          <ListRow key={row.title} {...row} />
        ))}
      </Card>
    </Section>
  );
}
