import {yearOf, type Period} from '@hrms/core';
import {mdiCalendarRangeOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Button} from 'components/Button';
import type {FieldProps} from 'components/fields/Field';
import {PickerRow} from 'components/fields/PickerRow';
import {Column} from 'components/Flex';
import {MonthGrid} from 'components/MonthGrid';
import {Sheet} from 'components/sheets/Sheet';
import {MonthStepper} from 'components/Stepper';
import {Caption, Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useFormat} from 'lib/useFormat';
import {useHolidays} from 'store/holidays';
import {color, radius, size} from 'theme/tokens';

type Props = FieldProps<Period>;

export function DateRangeField(props: Props) {
  const format = useFormat();
  const {value} = props;
  return (
    <PickerRow
      {...props}
      icon={mdiCalendarRangeOutline}
      text={value && format.dateRange(value.from, value.to)}
      sheet={(close) => <RangeSheet {...props} onClose={close} />}
    />
  );
}

/** One tap chooses a day, and a second one on a later day makes it a range. */
function RangeSheet(props: Props & {onClose: () => void}) {
  const {label, value, onChange, onClose} = props;
  const {t} = useTranslation();
  const format = useFormat();
  const today = format.today();
  const [month, setMonth] = useState((value?.from ?? today).slice(0, 7));
  const [first, setFirst] = useState<string>();
  const holidays = useHolidays({query: {year: yearOf(month)}}).items;

  function pick(date: string) {
    const closes = first !== undefined && date >= first;
    onChange({from: closes ? first : date, to: date});
    setFirst(closes ? undefined : date);
  }

  function renderDay(date: string) {
    const holiday = holidays.find((each) => each.date === date);
    const end = date === value?.from || date === value?.to;
    const inside = Boolean(value && date >= value.from && date <= value.to);
    const name = [format.longDate(date), holiday?.name].filter(Boolean);
    return (
      <Day
        role="checkbox"
        aria-checked={inside}
        aria-label={name.join(', ')}
        $fill={end ? 'brand' : inside ? 'selected' : 'surface'}
        $today={date === today}
        onPress={() => pick(date)}>
        <Text
          bold={inside}
          color={end ? 'onBrand' : 'text'}
          maxFontSizeMultiplier={1.5}>
          {Number(date.slice(8))}
          {holiday && '*'}
        </Text>
      </Day>
    );
  }

  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      <Text color="muted" aria-live="polite">
        {value && !first
          ? format.dateRange(value.from, value.to)
          : t(first ? 'leave.pickLast' : 'leave.pickFirst')}
      </Text>
      <Column>
        <MonthStepper value={month} onChange={setMonth} />
        <MonthGrid month={month} renderDay={renderDay} />
      </Column>
      <Caption>{t('leave.holidayKey')}</Caption>
    </Sheet>
  );
}

const Day = styled(Touchable)<{
  $fill: 'brand' | 'selected' | 'surface';
  $today: boolean;
}>`
  align-self: stretch;
  align-items: center;
  justify-content: center;
  min-height: ${size('target')};
  border-width: ${({$today}) => ($today ? 1 : 0)}px;
  border-color: ${color('outline')};
  border-radius: ${radius('control')};
  background-color: ${({$fill}) => color($fill)};
`;
