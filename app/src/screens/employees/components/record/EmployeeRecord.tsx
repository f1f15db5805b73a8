import {mdiPencilOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from 'components/IconButton';
import {Screen} from 'layouts/Screen';
import {useAppNavigation} from 'navigation/routes';
import {useEmployee, type EmployeeDetail} from 'store/employees';
import {ANYONE, useMay} from 'store/session/hooks';
import {InviteNotice} from '../invite/InviteNotice';
import {ResetAccessSheet} from '../invite/ResetAccessSheet';
import {DeactivateSheet} from '../leaving/DeactivateSheet';
import {LeavingNotice} from '../leaving/LeavingNotice';
import {RehireSheet} from '../leaving/RehireSheet';
import {ChangeHistory} from './ChangeHistory';
import {Details} from './Details';
import {Identity} from './Identity';
import {Manage} from './Manage';
import {Managers, Reports} from './Relations';

interface Props {
  id: string;
  /** Opens another person's record. */
  onOpen: (id: string) => void;
  onDeleted: () => void;
}

function Content({
  person,
  onOpen,
  onDeleted,
}: Props & {person: EmployeeDetail}) {
  const [sheet, setSheet] = useState<'reset' | 'deactivate' | 'rehire'>();
  const close = () => setSheet(undefined);
  const {actions, lastDay, invite} = person;
  const opensOthers = useMay('employee.read', ANYONE);
  return (
    <>
      <Identity person={person} />
      {lastDay && actions.includes('reactivate') && (
        <LeavingNotice
          person={person}
          lastDay={lastDay}
          onChange={() => setSheet('deactivate')}
          onRehire={() => setSheet('rehire')}
        />
      )}
      {invite && actions.includes('invite') && (
        <InviteNotice person={person} invite={invite} />
      )}
      <Details person={person} />
      <Managers
        chain={person.managers}
        onOpen={opensOthers ? onOpen : undefined}
      />
      {opensOthers && person.reportCount > 0 && (
        <Reports person={person} onOpen={onOpen} />
      )}
      <Manage
        person={person}
        onReset={() => setSheet('reset')}
        onDeactivate={() => setSheet('deactivate')}
        onDeleted={onDeleted}
      />
      {actions.includes('history') && <ChangeHistory id={person.id} />}
      {sheet === 'reset' && (
        <ResetAccessSheet person={person} onClose={close} />
      )}
      {sheet === 'deactivate' && (
        <DeactivateSheet person={person} onClose={close} />
      )}
      {sheet === 'rehire' && (
        <RehireSheet person={person} onClose={close} onDone={close} />
      )}
    </>
  );
}

/** One person's record: a screen of its own on a phone, and the right-hand pane at desk width. */
export function EmployeeRecord(props: Props) {
  const {id} = props;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const record = useEmployee({params: {id}});
  return (
    <Screen
      title={record.data?.name ?? t('employees.record.title')}
      query={record}
      actions={
        record.data?.actions.includes('edit') && (
          <IconButton
            icon={mdiPencilOutline}
            label={t('common.edit')}
            onPress={() => navigation.push('EmployeeForm', {id})}
          />
        )
      }>
      {(person) => <Content {...props} person={person} />}
    </Screen>
  );
}
