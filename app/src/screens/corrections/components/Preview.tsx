import {useTranslation} from 'react-i18next';
import {DayChips} from 'components/attendance/chips';
import {DayChange} from 'components/attendance/DayChange';
import {Timeline} from 'components/attendance/Timeline';
import {Row} from 'components/Flex';
import {Notice} from 'components/Notice';
import {CardSection} from 'components/Section';
import {Text} from 'components/Text';
import {useFormat} from 'lib/useFormat';
import {useDay} from 'store/attendance';
import type {LivePreview} from '../useLivePreview';

interface Props {
  preview: LivePreview;
  input: {employeeId?: string; date: string};
}

/** The day before and after, or until there is a time, the punches that it has (C4). */
export function Preview({preview: {data, error}, input}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {day} = useDay(input.employeeId, input.date);
  if (data) return <DayChange before={data.before} after={data.after} />;
  // A refusal that names a field is shown there.
  if (error && Object.keys(error.fields).length === 0) {
    return <Notice tone="warning" message={error.message} />;
  }
  if (!day) return null;
  return (
    <CardSection title={format.longDate(day.date)}>
      {day.punches.length > 0 ? (
        <Timeline day={day} />
      ) : (
        <Text color="muted">{t('attendance.day.noPunches')}</Text>
      )}
    </CardSection>
  );
}

/** The outcome in one line, which stays in view above the button. */
export function PreviewLine({preview: {data}}: Pick<Props, 'preview'>) {
  const {t} = useTranslation();
  const format = useFormat();
  if (!data) return null;
  return (
    <Row wrap gap={2} aria-live="polite">
      <Text bold>
        {t('corrections.form.outcome', {
          hours: format.minutes(data.after.workedMin),
        })}
      </Text>
      <DayChips day={data.after} />
    </Row>
  );
}
