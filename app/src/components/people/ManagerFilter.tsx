import {mdiAccountFilterOutline, mdiFilterRemoveOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMe} from 'store/session/hooks';
import {PersonSheet, type Person} from '../fields/PersonField';
import {IconButton} from '../IconButton';

/** Those who could manage a record that does not exist are all managers and admins. */
const NOBODY = '00000000-0000-4000-8000-000000000000';

interface Props {
  value: Person | null;
  onChange: (manager: Person | null) => void;
}

/** A header action that lets an admin narrow a list to one manager's reports. */
export function ManagerFilter({value, onChange}: Props) {
  const {t} = useTranslation();
  const [choosing, setChoosing] = useState(false);
  if (useMe().role !== 'admin') return null;
  return (
    <>
      <IconButton
        icon={value ? mdiFilterRemoveOutline : mdiAccountFilterOutline}
        label={t(value ? 'approvals.allManagers' : 'approvals.byManager')}
        onPress={() => (value ? onChange(null) : setChoosing(true))}
      />
      {choosing && (
        <PersonSheet
          title={t('approvals.byManager')}
          filter={{managerFor: NOBODY}}
          onPick={({id, name}) => onChange({id, name})}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
