import {mdiDownload} from '@mdi/js';
import {Button} from 'components/Button';
import {useAction} from 'lib/useAction';
import {useTranslation} from 'react-i18next';
import {asApiError} from 'services/api/errors';
import {downloadErrors} from 'store/import/calls';
import {queryOf} from 'store/import/reading';
import type {ImportFlow, Source} from 'store/import/useImport';

/** I1: downloads the rows with errors, in the format that the file came in. */
export function ErrorsButton({
  flow,
  source: {file, options, layout},
}: {
  flow: ImportFlow;
  source: Source;
}) {
  const {t} = useTranslation();
  const format = layout.encoding ? 'csv' : 'xlsx';
  const {run, busy} = useAction(() =>
    downloadErrors({file, query: queryOf(options)}, format).catch(
      (error: unknown) => flow.report(asApiError(error)),
    ),
  );
  return (
    <Button
      variant="secondary"
      icon={mdiDownload}
      label={t('imports.preview.download')}
      busy={busy}
      onPress={run}
    />
  );
}
