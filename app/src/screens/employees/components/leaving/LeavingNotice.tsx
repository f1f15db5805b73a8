import type {Employee} from '@hrms/core';
import {mdiAccountOffOutline, mdiCalendarClockOutline} from '@mdi/js';
import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {useSnackbar} from 'components/Snackbar';
import {sendChecked} from 'lib/forms/outcome';
import {useAction} from 'lib/useAction';
import {useFormat} from 'lib/useFormat';
import {useTranslation} from 'react-i18next';
import {readEmployee, useReactivate} from 'store/employees';

interface Props {
  person: Employee;
  lastDay: string;
  onChange: () => void;
  onRehire: () => void;
}

/** For someone who has left or will leave, with the way back. */
export function LeavingNotice({person, lastDay, onChange, onRehire}: Props) {
  const {t} = useTranslation();
  const tell = useSnackbar();
  const reactivate = useReactivate();
  const date = useFormat().date(lastDay);
  const callOff = useAction(async () => {
    const {id, version} = person;
    await sendChecked<Employee>(
      () => reactivate({params: {id}, body: {callOff: true, version}}),
      async () => {
        const record = await readEmployee(id);
        return record.lastDay ? undefined : record;
      },
    );
    tell(t('employees.leaving.calledOff', {name: person.name}));
  });
  if (!person.active) {
    return (
      <Notice
        tone="neutral"
        icon={mdiAccountOffOutline}
        message={t('employees.leaving.leftHint', {date})}>
        <Button
          variant="link"
          label={t('employees.rehire.action')}
          onPress={onRehire}
        />
      </Notice>
    );
  }
  return (
    <Notice
      tone="warning"
      icon={mdiCalendarClockOutline}
      title={t('employees.leaving.scheduled', {date})}
      message={t('employees.leaving.scheduledHint')}>
      <Button
        variant="link"
        label={t('employees.leaving.callOff')}
        busy={callOff.busy}
        onPress={callOff.run}
      />
      <Button
        variant="link"
        label={t('employees.leaving.change')}
        onPress={onChange}
      />
    </Notice>
  );
}
