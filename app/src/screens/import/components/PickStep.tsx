import {IMPORT_LIMITS} from '@hrms/core';
import {
  mdiDownload,
  mdiEyeCheckOutline,
  mdiFileTableOutline,
  mdiFileUploadOutline,
  mdiSync,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {ActionButton} from 'components/ActionButton';
import {IconAvatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {Column, Row} from 'components/Flex';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {useFormat} from 'lib/useFormat';
import {downloadTemplate} from 'store/import/calls';
import type {ImportFlow} from 'store/import/useImport';
import {Step} from './Step';

const POINTS = [
  {name: 'any', icon: mdiFileTableOutline},
  {name: 'match', icon: mdiSync},
  {name: 'safe', icon: mdiEyeCheckOutline},
] as const;

export function PickStep({flow}: {flow: ImportFlow}) {
  const {t} = useTranslation();
  const limits = {
    megabytes: IMPORT_LIMITS.megabytes,
    rows: useFormat().number(IMPORT_LIMITS.rows),
  };
  return (
    <Step
      flow={flow}
      action={{
        icon: mdiFileUploadOutline,
        label: t('imports.pick.choose'),
        onPress: flow.pick,
      }}>
      <Card>
        {POINTS.map(({name, icon}) => (
          <Row key={name} gap={3} align="flex-start">
            <IconAvatar icon={icon} />
            <Column grow>
              <Text bold variant="large">
                {t(`imports.pick.${name}`)}
              </Text>
              <Text color="muted">{t(`imports.pick.${name}Hint`, limits)}</Text>
            </Column>
          </Row>
        ))}
      </Card>
      <Section
        title={t('imports.pick.template')}
        hint={t('imports.pick.templateHint')}>
        <Row wrap gap={2}>
          {(['xlsx', 'csv'] as const).map((format) => (
            <ActionButton
              grow
              key={format}
              variant="secondary"
              icon={mdiDownload}
              label={t(`imports.pick.${format}`)}
              work={() => downloadTemplate(format)}
            />
          ))}
        </Row>
      </Section>
    </Step>
  );
}
