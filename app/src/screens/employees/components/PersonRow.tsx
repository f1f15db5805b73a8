import type {Employee} from '@hrms/core';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from 'components/Avatar';
import {Row} from 'components/Flex';
import {ListRow} from 'components/ListRow';
import {jobOf} from 'components/people/useEmployeeText';
import {StatusChip} from 'components/StatusChip';
import {Text} from 'components/Text';
import {dotted} from 'lib/dotted';
import {StandingChip, standingOf} from './StandingChip';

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
  // The chip is on the second line, so that a narrow phone has room for the name.
  return (
    <ListRow
      title={person.name}
      leading={<Avatar name={person.name} />}
      {...row}>
      <Row gap={2}>
        <Text grow color="muted" numberOfLines={1}>
          {dotted(person.code, jobOf(person) || person.email)}
        </Text>
        {chip}
      </Row>
    </ListRow>
  );
}
