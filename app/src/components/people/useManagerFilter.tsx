import {mdiAccountFilterOutline, mdiFilterRemoveOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ANYONE, useMay} from 'store/session/hooks';
import {PersonSheet, type Person} from '../fields/PersonField';
import {IconButton} from '../IconButton';
import {ANY_MANAGER} from './managers';

/** Lets an admin narrow a list to one manager's reports. Spread `header` onto the screen. */
export function useManagerFilter() {
  const {t} = useTranslation();
  const [manager, setManager] = useState<Person>();
  const [choosing, setChoosing] = useState(false);
  const actions = useMay('employee.read', ANYONE) && (
    <>
      <IconButton
        icon={manager ? mdiFilterRemoveOutline : mdiAccountFilterOutline}
        label={t(manager ? 'approvals.allManagers' : 'approvals.byManager')}
        onPress={() => (manager ? setManager(undefined) : setChoosing(true))}
      />
      {choosing && (
        <PersonSheet
          title={t('approvals.byManager')}
          filter={ANY_MANAGER}
          onPick={setManager}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
  const subtitle = manager && t('approvals.teamOf', {name: manager.name});
  return {managerId: manager?.id, header: {subtitle, actions}};
}
