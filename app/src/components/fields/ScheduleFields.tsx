import {useTranslation} from 'react-i18next';
import {useTextRoom} from 'theme/useTextRoom';
import {Column, Row} from '../Flex';
import {Text} from '../Text';
import {TimeField} from './DateField';
import type {FieldProps} from './Field';
import {WorkDaysField} from './WorkDaysField';

type Bound<Value> = Omit<FieldProps<Value>, 'label'>;

interface Props {
  workDays: Bound<number[]>;
  shiftStart: Bound<string>;
  shiftEnd: Bound<string>;
}

/** Work days and shift, of an organisation or of one person. Each prop is a `form.field(…)`. */
export function ScheduleFields({workDays, shiftStart, shiftEnd}: Props) {
  const {t} = useTranslation();
  const room = useTextRoom(32);
  const overnight =
    shiftStart.value && shiftEnd.value && shiftEnd.value < shiftStart.value;
  return (
    <>
      <WorkDaysField {...workDays} label={t('workplace.workDays')} />
      <Row wrap gap={3} align="flex-start">
        <Column style={room}>
          <TimeField {...shiftStart} label={t('workplace.shiftStart')} />
        </Column>
        <Column style={room}>
          <TimeField {...shiftEnd} label={t('workplace.shiftEnd')} />
        </Column>
      </Row>
      {overnight ? <Text color="muted">{t('workplace.overnight')}</Text> : null}
    </>
  );
}
