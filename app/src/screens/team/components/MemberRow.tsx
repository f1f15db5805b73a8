import type {TeamMember} from '@hrms/core';
import {useTranslation} from 'react-i18next';
import {FlagChips} from 'components/attendance/chips';
import {presenceLooks} from 'components/attendance/looks';
import {Avatar} from 'components/Avatar';
import {ListRow} from 'components/ListRow';
import {StatusChip} from 'components/StatusChip';
import {dotted} from 'lib/dotted';
import {useFormat} from 'lib/useFormat';

interface Props {
  member: TeamMember;
  selected: boolean;
  onPress: () => void;
}

export function MemberRow({member, selected, onPress}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {name, state, since} = member;
  return (
    <ListRow
      title={name}
      subtitle={dotted(member.code, member.department)}
      date={
        since
          ? t(state === 'in' ? 'attendance.inSince' : 'attendance.outSince', {
              time: format.time(since),
            })
          : undefined
      }
      leading={<Avatar name={name} />}
      trailing={
        <StatusChip
          tone={presenceLooks[state].tone}
          label={t(`attendance.presence.${state}`)}
        />
      }
      selected={selected}
      onPress={onPress}>
      {member.offSite && <FlagChips flags={['off_site']} />}
    </ListRow>
  );
}
