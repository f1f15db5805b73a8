import {mdiCheck} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {IconAvatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {Column} from 'components/Flex';
import {Notice} from 'components/Notice';
import {Text} from 'components/Text';
import {useFormat} from 'lib/useFormat';
import {useAppNavigation} from 'navigation/routes';
import {useMailEnabled} from 'store/session/hooks';
import {ErrorsButton} from './ErrorsButton';
import type {ReportProps} from './PreviewStep';
import {Step} from './Step';
import {Totals} from './Totals';

export function DoneStep({flow, source, report}: ReportProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {counted} = useFormat();
  const mailEnabled = useMailEnabled();
  const {invited, invitable, failed} = report;
  const aboutInvites = () => {
    if (invited > 0) return t('imports.done.invited', counted(invited));
    return mailEnabled ? t('imports.done.inviteLater') : t('imports.noMail');
  };
  return (
    <Step
      flow={flow}
      action={{
        label: t('imports.done.see'),
        onPress: () => navigation.popTo('Employees'),
      }}>
      <Column align="center" gap={3} paddingY={4}>
        <IconAvatar large icon={mdiCheck} tone="success" />
        <Text variant="title" level={2} align="center" aria-live="polite">
          {t('imports.done.title')}
        </Text>
      </Column>
      <Totals report={report} />
      {invitable > 0 && <Notice message={aboutInvites()} />}
      {failed > 0 && (
        <Card gap={2}>
          <Text>{t('imports.done.skipped', counted(failed))}</Text>
          <ErrorsButton flow={flow} source={source} />
        </Card>
      )}
    </Step>
  );
}
