import {IMPORT_FIELDS, type ColumnUse} from '@hrms/core';
import {chunk, uniq} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {Card} from 'components/Card';
import {SelectField} from 'components/fields/SelectField';
import {Column, Row} from 'components/Flex';
import {Notice} from 'components/Notice';
import type {Option} from 'components/sheets/OptionSheet';
import {Text} from 'components/Text';
import {dotted} from 'lib/dotted';
import {coreText} from 'lib/i18n';
import {useFormat} from 'lib/useFormat';
import {columnsWith, withUse} from 'store/import/reading';
import {useWidth} from 'theme/useWidth';
import {Step, type StepProps} from './Step';

const ENCODINGS = [
  'utf-8',
  'utf-16',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-1257',
  'macintosh',
  'shift_jis',
  'gb18030',
  'big5',
  'euc-kr',
];

export function ColumnsStep({flow, source}: StepProps) {
  const {t} = useTranslation();
  const {counted} = useFormat();
  const {layout, options} = source;
  const columns = columnsWith(layout, options);
  const hasEmail = columns.some(({use}) => use === 'email');
  const perRow = useWidth().desk ? 2 : 1;
  const uses: Option<ColumnUse>[] = [
    {value: 'ignore', label: t('imports.columns.ignore')},
    ...IMPORT_FIELDS.map((value) => ({
      value,
      label: coreText(`column_${value}`),
    })),
  ];

  const field = ({header, use, samples}: (typeof columns)[number]) => (
    <SelectField
      label={header}
      hint={dotted(...samples) || t('imports.columns.empty')}
      // An ignored column shows its placeholder, in grey, so the used ones stand out.
      value={use === 'ignore' ? undefined : use}
      placeholder={t('imports.columns.ignore')}
      options={uses}
      disabled={!!flow.work}
      onChange={(use = 'ignore') =>
        flow.choose(source, withUse(layout, options, {header, use}))
      }
    />
  );

  return (
    <Step
      flow={flow}
      action={{
        label: t('imports.next'),
        disabled: !hasEmail,
        onPress: () => flow.proceed(source),
      }}>
      <Text color="muted">
        {t('imports.columns.found', counted(layout.rowCount))}
      </Text>
      {!hasEmail && (
        <Notice tone="warning" message={coreText('no_email_column')} />
      )}
      <Card>
        {chunk(columns, perRow).map((pair, index) => (
          <Row key={index} gap={4} align="flex-start">
            {pair.map((column) => (
              <Column grow key={column.header}>
                {field(column)}
              </Column>
            ))}
            {pair.length < perRow && <Column grow />}
          </Row>
        ))}
      </Card>
      <FileChoices flow={flow} source={source} />
    </Step>
  );
}

/** Either choice can change the headers, so the columns are recognised anew. */
function FileChoices({flow, source}: StepProps) {
  const {t} = useTranslation();
  const {encoding, sheet, sheets} = source.layout;
  if (!encoding && sheets.length < 2) return null;
  return (
    <Card>
      {encoding ? (
        <SelectField
          label={t('imports.columns.encoding')}
          hint={t('imports.columns.encodingHint')}
          value={encoding}
          options={uniq([...ENCODINGS, encoding]).map((value) => ({
            value,
            label: value.toUpperCase(),
          }))}
          onChange={(chosen) => flow.reread(source, {encoding: chosen})}
        />
      ) : (
        <SelectField
          label={t('imports.columns.sheet')}
          value={sheet ?? ''}
          options={sheets.map((value) => ({value, label: value}))}
          onChange={(chosen) => flow.reread(source, {sheet: chosen})}
        />
      )}
    </Card>
  );
}
