import {mdiAlertCircleOutline, mdiCloudOffOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useTheme} from 'styled-components/native';
import type {Query} from 'store/api/query';
import type {Tone} from 'theme/theme';
import {IconAvatar} from './Avatar';
import {Button, type ButtonProps} from './Button';
import {Centred} from './Centred';
import {Column} from './Flex';
import {Text} from './Text';

export function Loading() {
  const {t} = useTranslation();
  const theme = useTheme();
  return (
    <Column padding={8} align="center">
      <ActivityIndicator
        size="large"
        aria-label={t('common.loading')}
        color={theme.color.brand}
      />
    </Column>
  );
}

export interface EmptyStateProps {
  icon: string;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: ButtonProps | false;
  tone?: Tone;
}

export function EmptyState(props: EmptyStateProps) {
  return (
    <Centred $width="dialog" gap={4} paddingX={6} paddingY={10} align="center">
      <IconAvatar large icon={props.icon} tone={props.tone} />
      <Column gap={1}>
        <Text variant="heading" align="center">
          {props.title}
        </Text>
        {props.message ? (
          <Text color="muted" align="center">
            {props.message}
          </Text>
        ) : null}
      </Column>
      {props.action && <Button variant="secondary" {...props.action} />}
    </Centred>
  );
}

/** Stands in for data that is not there: a spinner, or why the read failed. */
export function Awaiting({query}: {query?: Query<unknown>}) {
  const {t} = useTranslation();
  if (!query?.error || query.fetching) return <Loading />;
  const {error, refetch} = query;
  return (
    <EmptyState
      tone="neutral"
      icon={error.offline ? mdiCloudOffOutline : mdiAlertCircleOutline}
      title={t('common.loadFailed')}
      message={error.message}
      action={{label: t('common.retry'), onPress: refetch}}
    />
  );
}
