import {mdiDownload} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {ActionButton} from 'components/ActionButton';
import {asApiError} from 'services/api/errors';
import {downloadErrors} from 'store/import/calls';
import {queryOf} from 'store/import/reading';
import type {StepProps} from './Step';

/** Downloads the rows with errors, in the format that the file came in (I1). */
export function ErrorsButton({flow, source}: StepProps) {
  const {file, options, layout} = source;
  const {t} = useTranslation();
  const format = layout.encoding ? 'csv' : 'xlsx';
  const save = () =>
    downloadErrors({file, query: queryOf(options)}, format).catch(
      (error: unknown) => flow.report(asApiError(error)),
    );
  return (
    <ActionButton
      variant="secondary"
      icon={mdiDownload}
      label={t('imports.preview.download')}
      work={save}
    />
  );
}
