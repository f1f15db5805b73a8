import {mdiCloudOffOutline} from '@mdi/js';
import {useFormat} from 'lib/useFormat';
import {useTranslation} from 'react-i18next';
import type {Query} from 'store/api/query';
import styled from 'styled-components/native';
import {Button} from './Button';
import {Row} from './Flex';
import {Icon} from './Icon';
import {Text} from './Text';

/** Says how old the data on screen is, whenever it could not be brought up to date. */
export function LastUpdated({query}: {query: Query<unknown>}) {
  const {t} = useTranslation();
  const format = useFormat();
  if (query.outdatedSince === undefined) return null;
  const when = format.dateTime(format.onServerClock(query.outdatedSince));
  return (
    <Strip gap={2} paddingX={4}>
      <Icon path={mdiCloudOffOutline} size="small" tone="neutral" />
      <Text grow tone="neutral" aria-live="polite">
        {t('common.lastUpdated', {when})}
      </Text>
      <Button
        variant="link"
        label={t('common.retry')}
        busy={query.fetching}
        onPress={query.refetch}
      />
    </Strip>
  );
}

const Strip = styled(Row)`
  background-color: ${({theme}) => theme.tone.neutral.fill};
`;
