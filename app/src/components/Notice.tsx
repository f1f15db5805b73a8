import {
  mdiAlertCircleOutline,
  mdiAlertOutline,
  mdiCheckCircleOutline,
  mdiInformationOutline,
} from '@mdi/js';
import type {ReactNode} from 'react';
import type {Tone} from 'theme/theme';
import {Column, Row} from './Flex';
import {Icon} from './Icon';
import {Text} from './Text';

const icons: Partial<Record<Tone, string>> = {
  danger: mdiAlertCircleOutline,
  warning: mdiAlertOutline,
  success: mdiCheckCircleOutline,
};

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: string;
  /** Buttons under the message. */
  children?: ReactNode;
}

export function Notice({message, title, tone = 'info', icon, children}: Props) {
  const urgent = tone === 'danger';
  return (
    <Row rounded="card" tone={tone} gap={3} padding={3} align="flex-start">
      <Icon
        path={icon ?? icons[tone] ?? mdiInformationOutline}
        size="small"
        tone={tone}
      />
      <Column grow gap={1}>
        {title ? (
          <Text bold tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text tone={tone} {...(urgent && {role: 'alert'})} aria-live="polite">
          {message}
        </Text>
        {children ? (
          <Row wrap gap={2}>
            {children}
          </Row>
        ) : null}
      </Column>
    </Row>
  );
}
