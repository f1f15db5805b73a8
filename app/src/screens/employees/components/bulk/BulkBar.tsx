import type {BulkChange, Employee} from '@hrms/core';
import {
  mdiAccountOffOutline,
  mdiAccountTieOutline,
  mdiClockOutline,
  mdiDomain,
  mdiEmailFastOutline,
} from '@mdi/js';
import {Column} from 'components/Flex';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {space} from 'theme/tokens';
import {ActionTiles} from '../ActionTiles';
import {BulkSheet} from './BulkSheet';

const actions = [
  {action: 'invite', icon: mdiEmailFastOutline},
  {action: 'manager', icon: mdiAccountTieOutline},
  {action: 'department', icon: mdiDomain},
  {action: 'schedule', icon: mdiClockOutline},
  {action: 'deactivate', icon: mdiAccountOffOutline},
] as const;

/** What can be done to the ticked people. */
export function BulkBar({
  people,
  onDone,
}: {
  people: Employee[];
  onDone: () => void;
}) {
  const {t} = useTranslation();
  const [chosen, setChosen] = useState<BulkChange['action']>();
  return (
    <Bar>
      <ActionTiles
        disabled={people.length === 0}
        actions={actions.map(({action, icon}) => ({
          icon,
          label: t(`employees.bulk.action.${action}`),
          danger: action === 'deactivate',
          onPress: () => setChosen(action),
        }))}
      />
      {chosen && (
        <BulkSheet
          action={chosen}
          people={people}
          onClose={() => setChosen(undefined)}
          onDone={onDone}
        />
      )}
    </Bar>
  );
}

// The tiles bring their own padding, and five must fit the narrowest phone.
const Bar = styled(Column)`
  margin: ${space(-2)} ${space(-3)};
`;
