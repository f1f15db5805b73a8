import {useTranslation} from 'react-i18next';
import {DayChips} from 'components/attendance/chips';
import {DayChange} from 'components/attendance/DayChange';
import {Timeline} from 'components/attendance/Timeline';
import {Card} from 'components/Card';
import {Row} from 'components/Flex';
import {Notice} from 'components/Notice';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {useFormat} from 'lib/useFormat';
import {useDay} from 'store/attendance';
import type {LivePreview} from '../useLivePreview';

interface Props {
  preview: LivePreview;
  input: {employeeId?: string; date: string};
}

/** C4: the day before and after, or until there is a time, the punches that it has. */
export function Preview({preview: {data, error}, input}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {day} = useDay(input.employeeId, input.date);
  if (data) {
    return (
      <Section
        title={t('corrections.effect', {day: format.day(data.after.date)})}>
        <DayChange before={data.before} after={data.after} />
      </Section>
    );
  }
  // A refusal that names a field is shown there.
  if (error && Object.keys(error.fields).length === 0) {
    return <Notice tone="warning" message={error.message} />;
  }
  if (!day) return null;
  return (
    <Section title={format.longDate(day.date)}>
      <Card>
        {day.punches.length > 0 ? (
          <Timeline day={day} />
        ) : (
          <Text color="muted">{t('attendance.day.noPunches')}</Text>
        )}
      </Card>
    </Section>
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
