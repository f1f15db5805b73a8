import {mdiCloudOffOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {useFormat} from 'lib/useFormat';
import type {Query} from 'store/api/query';
import {useScreenFailures} from 'store/refresh/failures';
import {Button} from './Button';
import {Row} from './Flex';
import {Icon} from './Icon';
import {Text} from './Text';

/** Says how old the data on screen is, whenever a part of it could not be brought up to date. */
export function LastUpdated({query}: {query: Query<unknown>}) {
  const {t} = useTranslation();
  const format = useFormat();
  const parts = useScreenFailures();
  const since = query.outdatedSince ?? parts.outdatedSince;
  // With no data of its own, the screen shows its error or its spinner instead.
  if (query.data === undefined) return null;
  if (since === undefined && !parts.partMissing) return null;
  const when = since && format.dateTime(format.onServerClock(since));
  return (
    <Row tone="neutral" gap={2} paddingX={4}>
      <Icon path={mdiCloudOffOutline} size="small" tone="neutral" />
      <Text grow tone="neutral" aria-live="polite">
        {when ? t('common.lastUpdated', {when}) : t('home.partMissing')}
      </Text>
      <Button
        variant="link"
        label={t('common.retry')}
        busy={query.fetching}
        onPress={parts.retry}
      />
    </Row>
  );
}
