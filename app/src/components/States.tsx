import {mdiAlertCircleOutline, mdiCloudOffOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import type {ApiError} from 'services/api/errors';
import styled, {useTheme} from 'styled-components/native';
import type {Tone} from 'theme/theme';
import {size} from 'theme/tokens';
import {IconAvatar} from './Avatar';
import {Button, type ButtonProps} from './Button';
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
  action?: ButtonProps;
  tone?: Tone;
}

export function EmptyState(props: EmptyStateProps) {
  return (
    <Centre gap={4} paddingX={6} paddingY={10} align="center">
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
    </Centre>
  );
}

interface ErrorStateProps {
  error: ApiError;
  onRetry: () => unknown;
}

export function ErrorState({error, onRetry}: ErrorStateProps) {
  const {t} = useTranslation();
  return (
    <EmptyState
      tone="neutral"
      icon={error.offline ? mdiCloudOffOutline : mdiAlertCircleOutline}
      title={t('common.loadFailed')}
      message={error.message}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}

const Centre = styled(Column)`
  width: 100%;
  max-width: ${size('dialog')};
  align-self: center;
`;
