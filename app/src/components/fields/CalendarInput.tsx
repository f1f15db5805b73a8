import {mdiCalendarBlankOutline, mdiClockOutline} from '@mdi/js';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useFormat} from 'lib/useFormat';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform} from 'react-native';
import {useTheme} from 'styled-components/native';
import {Button} from '../Button';
import {Column} from '../Flex';
import {Sheet} from '../sheets/Sheet';
import type {CalendarInputProps} from './CalendarInput.types';
import {PickerRow} from './PickerRow';

// The picker deals in the phone's zone and the value has none, so both ways go
// through the phone's wall clock. Noon, and a fixed day for times, keep clear of
// the phone's own clock changes.
const dateOf = (date: string) => moment(`${date}T12:00`).toDate();
const timeOf = (time: string) => moment(`2001-01-10T${time}`).toDate();
const patterns = {date: 'YYYY-MM-DD', time: 'HH:mm'};

export function CalendarInput(props: CalendarInputProps) {
  const {mode, value, min, max, onChange} = props;
  const {t, i18n} = useTranslation();
  const theme = useTheme();
  const format = useFormat();
  const [draft, setDraft] = useState<Date>();
  const isDate = mode === 'date';
  const limits = {
    minimumDate: min ? moment(min).toDate() : undefined,
    maximumDate: max ? moment(max).endOf('day').toDate() : undefined,
  };
  const choose = (date: Date) => {
    setDraft(undefined);
    onChange(moment(date).format(patterns[mode]));
  };

  const open = () => {
    Keyboard.dismiss();
    const nearestDay = [min, format.today()].sort().filter(Boolean).pop();
    const start = isDate
      ? dateOf(value || ([nearestDay, max].sort()[0] ?? format.today()))
      : timeOf(value || '09:00');
    if (Platform.OS !== 'android') return setDraft(start);
    DateTimePickerAndroid.open({
      ...limits,
      mode,
      value: start,
      is24Hour: true,
      onValueChange: (_event, date) => choose(date),
    });
  };

  return (
    <>
      <PickerRow
        {...props}
        icon={isDate ? mdiCalendarBlankOutline : mdiClockOutline}
        text={isDate && value ? format.date(value) : value}
        onPress={open}
        onClear={props.optional ? () => onChange('') : undefined}
      />
      {draft && (
        <Sheet
          title={props.label}
          onClose={() => setDraft(undefined)}
          footer={
            <Button label={t('common.done')} onPress={() => choose(draft)} />
          }>
          <Column align="center">
            <DateTimePicker
              {...limits}
              mode={mode}
              display={isDate ? 'inline' : 'spinner'}
              locale={i18n.language}
              accentColor={theme.color.accent}
              value={draft}
              onValueChange={(_event, date) => setDraft(date)}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}
