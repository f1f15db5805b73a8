import {mdiDownload} from '@mdi/js';
import {Button} from 'components/Button';
import {useAction} from 'lib/useAction';
import {useTranslation} from 'react-i18next';
import {downloadErrors} from 'store/import/calls';
import {queryOf} from 'store/import/reading';
import type {Source} from 'store/import/useImport';

/** I1: downloads the rows with errors, in the format that the file came in. */
export function ErrorsButton({
  source: {file, options, layout},
}: {
  source: Source;
}) {
  const {t} = useTranslation();
  const format = layout.encoding ? 'csv' : 'xlsx';
  const {run, busy} = useAction(() =>
    downloadErrors({file, query: queryOf(options)}, format),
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
