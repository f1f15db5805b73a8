import type {ImportReport, RowError, RowOutcome} from '@hrms/core';
import {mdiAlertCircleOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar, IconAvatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Column} from 'components/Flex';
import {ListRow} from 'components/ListRow';
import {useEmployeeText} from 'components/people/useEmployeeText';
import {Tabs} from 'components/Tabs';
import {Text} from 'components/Text';
import {dotted} from 'lib/dotted';
import {useFormat} from 'lib/useFormat';
import type {Kind} from './Totals';

const BY_URGENCY: Kind[] = ['failed', 'updated', 'created', 'unchanged'];
const AT_A_TIME = 25;

/** The report's rows, a tab for each kind that there is. */
export function Rows({report}: {report: ImportReport}) {
  const {t} = useTranslation();
  const kinds = BY_URGENCY.filter((kind) => report[kind] > 0);
  const [chosen, setChosen] = useState<Kind>();
  const kind = kinds.find((one) => one === chosen) ?? kinds[0];
  if (!kind) return null;
  return (
    <Card flush>
      <Tabs
        value={kind}
        onChange={setChosen}
        tabs={kinds.map((value) => ({
          value,
          label: t(`imports.kind.${value}`),
        }))}
      />
      <RowsOf key={kind} report={report} kind={kind} />
    </Card>
  );
}

function RowsOf({report, kind}: {report: ImportReport; kind: Kind}) {
  const {t} = useTranslation();
  const {number} = useFormat();
  const [shown, setShown] = useState(AT_A_TIME);
  const rows =
    kind === 'failed'
      ? report.errors
      : report.rows.filter(({outcome}) => outcome === kind);
  const total = kind === 'failed' ? report.errorCount : report[kind];
  return (
    <>
      {rows
        .slice(0, shown)
        .map((row, index) =>
          'message' in row ? (
            <ErrorRow key={index} {...row} />
          ) : (
            <OutcomeRow key={index} {...row} />
          ),
        )}
      {shown < rows.length ? (
        <Button
          variant="link"
          label={t('imports.preview.more')}
          onPress={() => setShown(shown + AT_A_TIME * 3)}
        />
      ) : (
        total > rows.length && (
          <Column padding={4}>
            <Text color="muted" align="center">
              {t('imports.preview.rest', {total: number(total - rows.length)})}
            </Text>
          </Column>
        )
      )}
    </>
  );
}

function ErrorRow({row, column, message}: RowError) {
  const {t} = useTranslation();
  return (
    <ListRow
      leading={<IconAvatar icon={mdiAlertCircleOutline} tone="danger" />}
      title={dotted(t('imports.preview.row', {row}), column)}>
      <Text>{message}</Text>
    </ListRow>
  );
}

function OutcomeRow({row, outcome, name, email, changes}: RowOutcome) {
  const {t} = useTranslation();
  const wording = useEmployeeText();
  const place =
    row === null
      ? t('imports.preview.follows')
      : t('imports.preview.row', {row});
  const lines =
    outcome === 'created'
      ? [
          dotted(
            ...changes
              .filter(({field}) => field !== 'name' && field !== 'email')
              .map(
                ({field, to}) =>
                  `${wording.label(field)}: ${wording.value(field, to)}`,
              ),
          ),
        ]
      : changes.map(wording.change);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={dotted(place, email)}>
      {lines.map((line) => (
        <Text key={line}>{line}</Text>
      ))}
    </ListRow>
  );
}
