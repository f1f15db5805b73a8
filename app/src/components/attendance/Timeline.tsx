import type {AttendanceDay, Punch, PunchType} from '@hrms/core';
import {mdiAlertOutline, mdiLogin, mdiLogout} from '@mdi/js';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {dotted} from 'lib/dotted';
import {useFormat} from 'lib/useFormat';
import {color, space} from 'theme/tokens';
import {IconAvatar} from '../Avatar';
import {Column, Row} from '../Flex';
import {Text} from '../Text';
import {usePlaceNotes} from './usePlaceNotes';

/** A day's punches in time order, with a gap where one is missing. */
export function Timeline({day}: {day: AttendanceDay}) {
  const counted = day.punches.filter(({replaced}) => !replaced);
  const incomplete = day.flags.includes('incomplete');
  const noIn = incomplete && counted[0]?.type === 'out';
  const noOut = incomplete && counted.at(-1)?.type === 'in';
  return (
    <Column role="list">
      {noIn && <Gap type="in" />}
      {day.punches.map((punch, index) => (
        <PunchStop
          key={punch.id}
          day={day}
          punch={punch}
          last={!noOut && index === day.punches.length - 1}
        />
      ))}
      {noOut && <Gap last type="out" />}
    </Column>
  );
}

interface StopProps {
  day: AttendanceDay;
  punch: Punch;
  last: boolean;
}

function PunchStop({day, punch, last}: StopProps) {
  const {t} = useTranslation();
  const format = useFormat(day);
  const {office, warnings} = usePlaceNotes()(punch);
  const {type, at, replaced} = punch;
  const date = format.dateOf(at);
  const notes = [
    date !== punch.date && format.day(date),
    office,
    replaced
      ? t('attendance.day.replaced')
      : punch.source === 'correction' && t('attendance.day.corrected'),
  ].filter(Boolean);
  return (
    <Stop
      last={last}
      mark={
        <IconAvatar
          icon={type === 'in' ? mdiLogin : mdiLogout}
          tone={replaced ? 'neutral' : type === 'in' ? 'success' : 'special'}
        />
      }>
      <Row gap={2}>
        <Text grow variant="large" color={replaced ? 'muted' : 'text'}>
          {t(`attendance.type.${type}`)}
        </Text>
        <Time variant="heading" $struck={replaced}>
          {format.time(at)}
        </Time>
      </Row>
      {notes.length > 0 && <Text color="muted">{dotted(...notes)}</Text>}
      {warnings.map((warning) => (
        <Text bold key={warning} tone="warning">
          {warning}
        </Text>
      ))}
    </Stop>
  );
}

function Gap({type, last = false}: {type: PunchType; last?: boolean}) {
  const {t} = useTranslation();
  return (
    <Stop last={last} mark={<IconAvatar icon={mdiAlertOutline} />}>
      <Text bold variant="large" color="accent">
        {t(`attendance.day.missing.${type}`)}
      </Text>
    </Stop>
  );
}

function Stop(props: {mark: ReactNode; last: boolean; children: ReactNode}) {
  return (
    <Row role="listitem" gap={3} align="stretch">
      <Column align="center">
        {props.mark}
        {!props.last && <Line />}
      </Column>
      <Column grow paddingY={2}>
        {props.children}
      </Column>
    </Row>
  );
}

const Line = styled(View)`
  flex-grow: 1;
  width: ${space(0.5)};
  min-height: ${space(4)};
  background-color: ${color('divider')};
`;

const Time = styled(Text)<{$struck: boolean}>`
  text-decoration-line: ${({$struck}) => ($struck ? 'line-through' : 'none')};
`;
