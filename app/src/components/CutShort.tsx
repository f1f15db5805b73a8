import {mdiCloudOffOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Notice} from './Notice';

/** Ends a list whose next page cannot be read, so that it does not pass for complete. */
export function CutShort() {
  const {t} = useTranslation();
  return (
    <Notice
      tone="neutral"
      icon={mdiCloudOffOutline}
      message={t('common.cutShort')}
    />
  );
}
