import type {ImportReport} from '@hrms/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from 'components/Card';
import {Checkbox} from 'components/fields/Choice';
import {Notice} from 'components/Notice';
import {Text} from 'components/Text';
import {useFormat} from 'lib/useFormat';
import {useMailEnabled} from 'store/session/hooks';
import {ErrorsButton} from './ErrorsButton';
import {Rows} from './Rows';
import {Step, type StepProps} from './Step';
import {Totals} from './Totals';

export type ReportProps = StepProps & {report: ImportReport};

export function PreviewStep({flow, source, report}: ReportProps) {
  const {t} = useTranslation();
  const {counted} = useFormat();
  const mailEnabled = useMailEnabled();
  const [invite, setInvite] = useState(false);
  const [skipErrors, setSkipErrors] = useState(false);
  const {failed, invitable, ignoredColumns} = report;
  const changing = report.created + report.updated;
  const warnings = (['deactivated', 'newAdmins'] as const)
    .filter((name) => report[name] > 0)
    .map((name) => t(`imports.preview.${name}`, counted(report[name])));

  return (
    <Step
      flow={flow}
      action={
        changing > 0
          ? {
              label: t('imports.preview.apply', counted(changing)),
              disabled: failed > 0 && !skipErrors,
              onPress: () => flow.apply(source, report, {invite, skipErrors}),
            }
          : {label: t('imports.another'), onPress: flow.restart}
      }>
      <Totals report={report} />
      {changing + failed === 0 && (
        <Notice tone="success" message={t('imports.preview.nothing')} />
      )}
      {warnings.length > 0 && (
        <Notice tone="warning" message={warnings.join(' ')} />
      )}
      {failed > 0 && (
        <Card gap={2}>
          <Text>{t('imports.preview.failed', counted(failed))}</Text>
          {changing > 0 && (
            <Checkbox
              label={t('imports.preview.skip')}
              value={skipErrors}
              onChange={setSkipErrors}
            />
          )}
          <ErrorsButton flow={flow} source={source} />
        </Card>
      )}
      {invitable > 0 && mailEnabled && (
        <Card>
          <Checkbox
            label={t('imports.preview.invite', counted(invitable))}
            hint={t('imports.preview.inviteHint')}
            value={invite}
            onChange={setInvite}
          />
        </Card>
      )}
      {invitable > 0 && !mailEnabled && (
        <Notice message={t('imports.noMail')} />
      )}
      <Rows report={report} />
      {ignoredColumns.length > 0 && (
        <Text color="muted">
          {t('imports.preview.ignored', {names: ignoredColumns.join(', ')})}
        </Text>
      )}
    </Step>
  );
}
