import {routes, type Employee, type IssuedInvite} from '@hrms/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FormSheet} from 'components/sheets/FormSheet';
import {Sheet} from 'components/sheets/Sheet';
import {Text} from 'components/Text';
import {useForm} from 'lib/forms/useForm';
import {readEmployee, useInvite, useResetAccess} from 'store/employees';
import {handOverContent} from './HandOver';

/** Asks first, and then shows the new invite (E7). */
export function ResetAccessSheet({
  person,
  onClose,
}: {
  person: Employee;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const resetAccess = useResetAccess();
  const issue = useInvite();
  const [invite, setInvite] = useState<IssuedInvite>();
  const form = useForm({
    schema: routes.resetAccess.params,
    defaults: {id: person.id},
    saving: {
      kind: 'once',
      send: ({body: params}) => resetAccess({params}),
      // The code was in the lost reply, so there has to be a new one.
      findSaved: async ({body: params}) =>
        (await readEmployee(params.id)).status === 'invited'
          ? issue({params})
          : undefined,
    },
    onSaved: setInvite,
  });
  if (invite)
    return <Sheet {...handOverContent({person, invite})} onClose={onClose} />;
  return (
    <FormSheet
      title={t('employees.reset.title', {name: person.name})}
      form={form}
      variant="danger"
      submitLabel={t('employees.reset.action')}
      onClose={onClose}>
      <Text variant="large">{t('employees.reset.message')}</Text>
    </FormSheet>
  );
}
