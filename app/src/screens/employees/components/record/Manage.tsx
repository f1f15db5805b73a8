import {mdiAccountOffOutline, mdiLockReset, mdiTrashCanOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {IconAvatar} from 'components/Avatar';
import {ListRow} from 'components/ListRow';
import {CardSection} from 'components/Section';
import {removeChecked} from 'lib/forms/outcome';
import {useAction} from 'lib/useAction';
import {
  readEmployee,
  useDeleteEmployee,
  type EmployeeDetail,
} from 'store/employees';

interface Props {
  person: EmployeeDetail;
  onReset: () => void;
  onDeactivate: () => void;
  onDeleted: () => void;
}

/** The weighty actions, of which only those that can apply are offered. */
export function Manage({person, onReset, onDeactivate, onDeleted}: Props) {
  const {t} = useTranslation();
  const deleteEmployee = useDeleteEmployee();
  const {id, name, version, actions} = person;
  const remove = useAction(
    () =>
      removeChecked(
        () => deleteEmployee({params: {id}, query: {version}}),
        () => readEmployee(id),
      ).then(onDeleted),
    {
      ask: {
        title: t('employees.record.deleteTitle', {name}),
        message: t('employees.record.deleteMessage'),
        confirmLabel: t('common.delete'),
        danger: true,
      },
      done: t('employees.record.deleted', {name}),
    },
  );

  const rows = [
    {
      offered: actions.includes('resetAccess'),
      title: t('employees.reset.action'),
      subtitle: t('employees.reset.hint'),
      leading: <IconAvatar icon={mdiLockReset} tone="neutral" />,
      onPress: onReset,
    },
    {
      // A last day that is set already is changed from its notice.
      offered: actions.includes('deactivate') && !person.lastDay,
      title: t('employees.leaving.action'),
      subtitle: t('employees.leaving.hint'),
      leading: <IconAvatar icon={mdiAccountOffOutline} tone="danger" />,
      onPress: onDeactivate,
    },
    {
      offered: actions.includes('delete'),
      title: t('employees.record.delete'),
      subtitle: t('employees.record.deleteHint'),
      leading: <IconAvatar icon={mdiTrashCanOutline} tone="danger" />,
      onPress: remove.run,
    },
  ].filter(({offered}) => offered);
  if (rows.length === 0) return null;
  return (
    <CardSection flush title={t('employees.record.manage')}>
      {rows.map(({offered, ...row}) => (
        <ListRow key={row.title} {...row} />
      ))}
    </CardSection>
  );
}
