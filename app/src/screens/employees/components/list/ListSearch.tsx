import {SearchField} from 'components/fields/SearchField';
import {useDebounced} from 'lib/useDebounced';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {searchOf, type ListView} from './useListView';

const PAUSE_MS = 120;

/** It holds the text itself, so that a keystroke redraws the field and not the list. */
export function ListSearch({view: {filter, change}}: {view: ListView}) {
  const {t} = useTranslation();
  const [text, setText] = useState(filter.q ?? '');
  const q = useDebounced(searchOf(text), PAUSE_MS);
  useEffect(() => {
    if (q !== filter.q) change({q});
  }, [q, filter.q, change]);
  return (
    <SearchField
      label={t('employees.list.search')}
      value={text}
      onChange={setText}
    />
  );
}
