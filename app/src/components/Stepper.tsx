import {mdiChevronLeft, mdiChevronRight} from '@mdi/js';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {useFormat} from 'lib/useFormat';
import {Column, Row} from './Flex';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface Props<Value> {
  value: Value;
  onChange: (value: Value) => void;
  min?: Value;
  max?: Value;
}

interface StepperProps<Value> extends Props<Value> {
  unit: 'week' | 'month' | 'year';
  label: string;
  /** A line above the label. */
  above?: string;
  step: (by: number) => Value;
}

export function Stepper<Value extends string | number>(
  props: StepperProps<Value>,
) {
  const {t} = useTranslation();
  const {value, min, max, unit, step, onChange} = props;
  return (
    <Row>
      <IconButton
        icon={mdiChevronLeft}
        label={t(`common.previous.${unit}`)}
        disabled={min !== undefined && value <= min}
        onPress={() => onChange(step(-1))}
      />
      <Column grow aria-live="polite">
        {props.above && (
          <Text color="accent" align="center">
            {props.above}
          </Text>
        )}
        <Text variant="heading" align="center">
          {props.label}
        </Text>
      </Column>
      <IconButton
        icon={mdiChevronRight}
        label={t(`common.next.${unit}`)}
        disabled={max !== undefined && value >= max}
        onPress={() => onChange(step(1))}
      />
    </Row>
  );
}

/** Its value is `YYYY-MM`. */
export function MonthStepper(props: Props<string>) {
  const format = useFormat();
  return (
    <Stepper
      {...props}
      unit="month"
      label={format.month(props.value)}
      step={(by) => moment.utc(props.value).add(by, 'month').format('YYYY-MM')}
    />
  );
}

export function YearStepper(props: Props<number>) {
  return (
    <Stepper
      {...props}
      unit="year"
      label={String(props.value)}
      step={(by) => props.value + by}
    />
  );
}
