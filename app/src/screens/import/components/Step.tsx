import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from 'components/Button';
import {Column, Row} from 'components/Flex';
import {Notice} from 'components/Notice';
import {ProgressBar} from 'components/ProgressBar';
import {Text} from 'components/Text';
import {Screen} from 'layouts/Screen';
import {useBackButton} from 'lib/useBackButton';
import type {ImportFlow, Source, Work} from 'store/import/useImport';

const NUMBERS = {pick: 1, columns: 2, dates: 2, preview: 3, done: 4};
const STEPS = 3;

/** What each step takes once a file has been read. */
export interface StepProps {
  flow: ImportFlow;
  source: Source;
}

interface Props {
  flow: ImportFlow;
  action: ButtonProps;
  children: ReactNode;
}

/** What every step has: where it stands, its buttons, and its progress or refusal. */
export function Step({flow, action, children}: Props) {
  const {t} = useTranslation();
  const {stage, work, problem} = flow;
  const number = NUMBERS[stage.step];
  const pickAgain = problem?.code === 'file_changed' &&
    'source' in stage && {
      label: t('files.chooseAgain'),
      onPress: () => flow.pickAgain(stage.source),
    };
  const back = wayBack(flow);
  useBackButton(work || stage.step === 'done' ? undefined : back);
  return (
    <Screen
      wide={stage.step === 'columns'}
      title={t('imports.title')}
      subtitle={'source' in stage ? stage.source.file.name : undefined}
      footer={
        <>
          {problem && <Notice tone="danger" message={problem.message} />}
          {work && <Progress {...work} />}
          <Row wrap gap={2}>
            {back && (
              <Button
                label={t(
                  stage.step === 'done' ? 'imports.another' : 'common.back',
                )}
                onPress={back}
                variant="secondary"
                disabled={!!work}
              />
            )}
            <Button {...(pickAgain || action)} grow busy={!!work} />
          </Row>
        </>
      }>
      {number <= STEPS && (
        <Column gap={1}>
          <Text bold variant="caption" color="accent">
            {t('imports.step', {number, steps: STEPS})}
          </Text>
          <Text variant="heading" level={2}>
            {t(`imports.${stage.step}.title`)}
          </Text>
        </Column>
      )}
      {children}
    </Screen>
  );
}

function wayBack({stage, restart, backToColumns}: ImportFlow) {
  if (stage.step === 'pick') return undefined;
  if (stage.step === 'columns' || stage.step === 'done') return restart;
  return () => backToColumns(stage.source);
}

/** Sending can be measured. The server's part cannot, so it is only named. */
function Progress({kind, sent}: Work) {
  const {t} = useTranslation();
  const percent = Math.floor(sent * 100);
  const label =
    percent < 100 ? t('imports.work.sending') : t(`imports.work.${kind}`);
  return (
    <Column gap={1}>
      <Text color="muted" aria-live="polite">
        {label}
      </Text>
      {percent < 100 && (
        <ProgressBar
          thickness={1}
          share={sent}
          accessible
          role="progressbar"
          aria-label={label}
          aria-valuenow={percent}
        />
      )}
    </Column>
  );
}
