import type {LeaveType} from '@hrms/core';
import {mdiBeach} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from 'components/ListRow';
import {StatusChip} from 'components/StatusChip';
import {ListScreen} from 'layouts/ListScreen';
import {dotted} from 'lib/dotted';
import {useFormat} from 'lib/useFormat';
import {useLeaveTypes} from 'store/leave';
import {LeaveTypeSheet} from './components/LeaveTypeSheet';

const RULES = ['allowHalfDay', 'requiresAttachment'] as const;

export default function LeaveTypesScreen() {
  const {t} = useTranslation();
  const format = useFormat();
  const types = useLeaveTypes({query: {archived: true}});
  const [editing, setEditing] = useState<{type?: LeaveType}>();
  return (
    <>
      <ListScreen
        title={t('leave.types.title')}
        list={types}
        empty={{
          icon: mdiBeach,
          title: t('leave.types.none'),
          message: t('leave.types.noneForAdmin'),
        }}
        floating={{label: t('leave.types.add'), onPress: () => setEditing({})}}
        renderItem={(type) => (
          <ListRow
            chevron
            title={type.name}
            subtitle={dotted(
              ...RULES.map((rule) => type[rule] && t(`leave.types.${rule}`)),
            )}
            date={t('leave.types.perYear', {
              days: format.days(type.yearlyQuota),
            })}
            trailing={
              type.archived && <StatusChip label={t('leave.types.archived')} />
            }
            onPress={() => setEditing({type})}
          />
        )}
      />
      {editing && (
        <LeaveTypeSheet
          type={
            types.items.find(({id}) => id === editing.type?.id) ?? editing.type
          }
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
