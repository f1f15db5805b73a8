import type {Employee} from '@hrms/core';
import {Avatar} from 'components/Avatar';
import {ListRow} from 'components/ListRow';
import {StatusChip} from 'components/StatusChip';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {StandingChip, standingOf} from './StandingChip';
import {jobOf} from './useWording';

type Props = Partial<ComponentProps<typeof ListRow>> & {person: Employee};

/** Most people are active employees, so only the others carry a chip. */
export function PersonRow({person, ...row}: Props) {
  const {t} = useTranslation();
  const chip =
    standingOf(person) === 'active' ? (
      person.role !== 'employee' && (
        <StatusChip tone="special" label={t(`common.role.${person.role}`)} />
      )
    ) : (
      <StandingChip person={person} />
    );
  return (
    <ListRow
      title={person.name}
      subtitle={`${person.code} · ${jobOf(person) || person.email}`}
      leading={<Avatar name={person.name} />}
      trailing={chip}
      {...row}
    />
  );
}
