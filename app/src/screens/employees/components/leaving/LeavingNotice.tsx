import type {Employee} from '@hrms/core';
import {mdiAccountOffOutline, mdiCalendarClockOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {ActionButton} from 'components/ActionButton';
import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {savedIf, sendChecked} from 'lib/forms/outcome';
import {useFormat} from 'lib/useFormat';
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
  const reactivate = useReactivate();
  const date = useFormat().date(lastDay);
  const {id, name, version} = person;
  const callOff = () =>
    sendChecked<Employee>(
      () => reactivate({params: {id}, body: {callOff: true, version}}),
      () => savedIf(readEmployee(id), (record) => !record.lastDay),
    );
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
      <ActionButton
        variant="link"
        label={t('employees.leaving.callOff')}
        work={callOff}
        done={t('employees.leaving.calledOff', {name})}
      />
      <Button
        variant="link"
        label={t('employees.leaving.change')}
        onPress={onChange}
      />
    </Notice>
  );
}
