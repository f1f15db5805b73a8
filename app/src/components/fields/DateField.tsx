import {CalendarInput} from './CalendarInput';
import type {CalendarFieldProps} from './CalendarInput.types';

export function DateField(props: CalendarFieldProps) {
  return <CalendarInput mode="date" {...props} />;
}

export function TimeField(props: Omit<CalendarFieldProps, 'min' | 'max'>) {
  return <CalendarInput mode="time" {...props} />;
}
