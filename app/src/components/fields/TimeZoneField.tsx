import {mdiEarth} from '@mdi/js';
import {FlashList} from '@shopify/flash-list';
import {deburr} from 'es-toolkit';
import moment from 'moment-timezone';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Column} from '../Flex';
import {ListRow} from '../ListRow';
import {Sheet} from '../sheets/Sheet';
import {EmptyState} from '../States';
import {Text} from '../Text';
import type {FieldProps} from './Field';
import {PickerRow} from './PickerRow';
import {SearchField} from './SearchField';

const PLACE =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/|^UTC$/;

const spaced = (zone: string) => zone.replace(/_/g, ' ');
const cityOf = (zone: string) => spaced(zone.slice(zone.lastIndexOf('/') + 1));
const offsetOf = (zone: string) => moment.tz(zone).format('[UTC]Z');

function zonesMatching(search: string) {
  const wanted = deburr(spaced(search)).trim().toLowerCase();
  return moment.tz
    .names()
    .filter((zone) => PLACE.test(zone))
    .filter((zone) => spaced(zone).toLowerCase().includes(wanted));
}

function ZoneSheet(props: FieldProps<string> & {onClose: () => void}) {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const zones = useMemo(() => zonesMatching(search), [search]);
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
      <FlashList
        data={zones}
        keyExtractor={(zone) => zone}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        ListEmptyComponent={
          <EmptyState
            icon={mdiEarth}
            title={t('workplace.noZone')}
            message={t('workplace.noZoneHint')}
          />
        }
        renderItem={({item: zone}) => (
          <ListRow
            title={cityOf(zone)}
            subtitle={spaced(zone)}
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
  const [open, setOpen] = useState(false);
  const field = {...props, label: t('workplace.timeZone')};
  return (
    <>
      <PickerRow
        {...field}
        icon={mdiEarth}
        text={
          props.value && `${cityOf(props.value)} (${offsetOf(props.value)})`
        }
        onPress={() => setOpen(true)}
      />
      {open && <ZoneSheet {...field} onClose={() => setOpen(false)} />}
    </>
  );
}
