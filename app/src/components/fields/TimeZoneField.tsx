import {mdiEarth} from '@mdi/js';
import moment from 'moment-timezone';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {dotted} from 'lib/dotted';
import {cityOf, searchZones, spaced} from 'lib/zoneSearch';
import {useLanguage} from 'store/session/hooks';
import {Column} from '../Flex';
import {ListRow} from '../ListRow';
import {LongList} from '../LongList';
import {Sheet} from '../sheets/Sheet';
import {EmptyState} from '../States';
import {Text} from '../Text';
import type {FieldProps} from './Field';
import {PickerRow} from './PickerRow';
import {SearchField} from './SearchField';

const offsetOf = (zone: string) => moment.tz(zone).format('[UTC]Z');

function ZoneSheet(props: FieldProps<string> & {onClose: () => void}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const [search, setSearch] = useState('');
  const zones = useMemo(
    () => searchZones(search, language),
    [search, language],
  );
  return (
    <Sheet tall title={props.label} onClose={props.onClose}>
      <Column paddingX={4} paddingY={2}>
        <SearchField
          autoFocus
          label={t('workplace.zoneSearch')}
          value={search}
          onChange={setSearch}
        />
      </Column>
      <LongList
        // Each search shows from its closest match.
        key={search}
        data={zones}
        keyExtractor={({zone}) => zone}
        ListEmptyComponent={
          <EmptyState
            icon={mdiEarth}
            title={t('workplace.noZone')}
            message={t('workplace.noZoneHint')}
          />
        }
        renderItem={({item: {zone, city, country}}) => (
          <ListRow
            title={city}
            subtitle={dotted(country, spaced(zone))}
            selected={zone === props.value}
            trailing={<Text color="muted">{offsetOf(zone)}</Text>}
            onPress={() => {
              props.onClose();
              props.onChange(zone);
            }}
          />
        )}
      />
    </Sheet>
  );
}

export function TimeZoneField(props: Omit<FieldProps<string>, 'label'>) {
  const {t} = useTranslation();
  const field = {...props, label: t('workplace.timeZone')};
  return (
    <PickerRow
      {...field}
      icon={mdiEarth}
      text={props.value && `${cityOf(props.value)} (${offsetOf(props.value)})`}
      sheet={(close) => <ZoneSheet {...field} onClose={close} />}
    />
  );
}
