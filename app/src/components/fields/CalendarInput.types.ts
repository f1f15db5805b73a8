import type {FieldProps} from './Field';

/** A date as `YYYY-MM-DD` or a time as `HH:mm`; empty while nothing is chosen. */
export interface CalendarFieldProps extends FieldProps<string> {
  /** The first and last date on offer. */
  min?: string;
  max?: string;
}

export interface CalendarInputProps extends CalendarFieldProps {
  mode: 'date' | 'time';
}
