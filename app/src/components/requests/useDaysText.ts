import {useTranslation} from 'react-i18next';
import {useFormat} from 'lib/useFormat';

/** Writes "1 day" or "2.5 days". */
export function useDaysText() {
  const {t} = useTranslation();
  const format = useFormat();
  return (count: number) =>
    t('leave.days', {count, figure: format.number(count)});
}
