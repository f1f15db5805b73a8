import type {AttendanceDay} from '@hrms/core';
import {mdiFlagOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {statusLooks} from 'components/attendance/looks';
import {Card} from 'components/Card';
import {Column, Row} from 'components/Flex';
import {Icon} from 'components/Icon';
import {MonthGrid} from 'components/MonthGrid';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useFormat} from 'lib/useFormat';
import type {Tone} from 'theme/theme';
import {color, radius, size, space} from 'theme/tokens';

interface Props {
  month: string;
  days: AttendanceDay[];
  today: string;
  selected?: string;
  open: (date: string) => void;
}

export function MonthCalendar(props: Props) {
  return (
    <Card flush>
      <Column paddingY={2}>
        <MonthGrid
          month={props.month}
          renderDay={(date) => <DayCell date={date} shown={props} />}
        />
      </Column>
    </Card>
  );
}

function DayCell({date, shown}: {date: string; shown: Props}) {
  const {t} = useTranslation();
  const format = useFormat();
  const day = shown.days.find((each) => each.date === date);
  if (!day) return null;

  const {status, flags} = day;
  const look = status && statusLooks[status];
  const isToday = day.date === shown.today;
  const selected = day.date === shown.selected;
  const marks = flags.filter((flag) => flag !== status);
  const label = [
    format.day(day.date),
    isToday && t('attendance.history.today'),
    status && t(`attendance.status.${status}`),
    ...marks.map((flag) => t(`attendance.flag.${flag}`)),
  ];
  return (
    <Target
      aria-label={label.filter(Boolean).join(', ')}
      {...(selected && {'aria-current': true})}
      onPress={() => shown.open(day.date)}>
      <Face
        $tone={look?.tone}
        $ring={selected ? 'text' : isToday ? 'brand' : null}>
        <Text
          bold={isToday || selected}
          tone={look?.tone}
          maxFontSizeMultiplier={1.5}>
          {Number(date.slice(8))}
        </Text>
        <Row>
          {look && <Icon path={look.icon} size="tiny" tone={look.tone} />}
          {marks.length > 0 && (
            <Icon path={mdiFlagOutline} size="tiny" color="text" />
          )}
        </Row>
      </Face>
    </Target>
  );
}

const Target = styled(Touchable)`
  width: 100%;
  min-height: ${size('target')};
  padding: ${space(0.5)};
  border-radius: ${radius('card')};
`;

const Face = styled(Column)<{$tone?: Tone; $ring: 'text' | 'brand' | null}>`
  flex-grow: 1;
  align-items: center;
  padding-top: ${space(0.5)};
  border-width: 2px;
  border-radius: ${radius('card')};
  border-color: ${({$ring}) => ($ring ? color($ring) : 'transparent')};
  background-color: ${({theme, $tone}) => ($tone ? theme.tone[$tone].fill : 'transparent')};
`;
