import {Row} from 'components/Flex';
import {Text} from 'components/Text';
import {useFormat} from 'lib/useFormat';
import {useTranslation} from 'react-i18next';

/** Hours to read, beside the minutes that payroll counts. */
export function Hours({minutes}: {minutes: number}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Row wrap gap={2} align="baseline">
      <Text variant="title">{format.minutes(minutes)}</Text>
      {minutes >= 60 && (
        <Text color="muted">{t('common.duration.minutes', {minutes})}</Text>
      )}
    </Row>
  );
}
