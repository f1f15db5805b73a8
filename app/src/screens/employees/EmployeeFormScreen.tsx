import type {Employee} from '@hrms/core';
import {useSnackbar} from 'components/Snackbar';
import {Loading} from 'components/States';
import {Screen} from 'layouts/Screen';
import {useFormat} from 'lib/useFormat';
import type {ScreenProps} from 'navigation/routes';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useEmployee} from 'store/employees';
import {useMe} from 'store/session/hooks';
import {useWidth} from 'theme/useWidth';
import {blankDraft, draftOf, nextDraft} from './components/form/draft';
import {EmployeeForm} from './components/form/EmployeeForm';
import type {Saved} from './components/form/useEmployeeForm';
import {HandOverSheet} from './components/invite/HandOver';

type Props = ScreenProps<'EmployeeForm'>;

export default function EmployeeFormScreen({route, navigation}: Props) {
  const id = route.params?.id;
  const {t} = useTranslation();
  const {desk} = useWidth();
  const tell = useSnackbar();
  const today = useFormat().today();
  const blank = blankDraft(today, useMe().language);
  const record = useEmployee(id ? {params: {id}} : null);
  const [round, setRound] = useState({number: 0, draft: blank});
  const [handOver, setHandOver] = useState<Saved>();
  const [rehired, setRehired] = useState<string>();

  function showRecord(shown: string) {
    if (shown === id) navigation.goBack();
    else if (desk)
      navigation.popTo('Employees', {selected: shown}, {merge: true});
    else navigation.replace('Employee', {id: shown});
  }

  // Only once the form is gone, so that nobody is asked about what was typed in it.
  const onRehired = useEffectEvent(showRecord);
  useEffect(() => {
    if (rehired) onRehired(rehired);
  }, [rehired]);

  function moveOn({employee, another}: Saved) {
    setHandOver(undefined);
    if (!another) return showRecord(employee.id);
    setRound({number: round.number + 1, draft: nextDraft(blank, employee)});
  }

  function report({name, invite}: Employee) {
    if (id) return t('common.saved');
    const mailed = invite?.state === 'queued' || invite?.state === 'sent';
    return t(`employees.form.${mailed ? 'addedAndInvited' : 'added'}`, {name});
  }

  function onSaved(saved: Saved) {
    if (saved.invite) return setHandOver(saved);
    tell(report(saved.employee));
    moveOn(saved);
  }

  const ready = !id || (record.data && (record.fresh || record.error));
  if (!ready || rehired) {
    return (
      <Screen
        title={t(id ? 'employees.form.edit' : 'employees.form.add')}
        query={record}>
        {() => <Loading />}
      </Screen>
    );
  }
  return (
    <>
      <EmployeeForm
        key={id ?? round.number}
        record={record.data}
        draft={record.data ? draftOf(record.data) : round.draft}
        onSaved={onSaved}
        // A rehire takes the place of an add, but not of an edit to someone else.
        onRehired={id ? undefined : setRehired}
      />
      {handOver?.invite && (
        <HandOverSheet
          person={handOver.employee}
          invite={handOver.invite}
          onClose={() => moveOn(handOver)}
        />
      )}
    </>
  );
}
