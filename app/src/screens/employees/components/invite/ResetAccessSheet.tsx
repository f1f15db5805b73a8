import {routes, type Employee, type IssuedInvite} from '@hrms/core';
import {SubmitButton} from 'components/fields/SubmitButton';
import {Sheet} from 'components/sheets/Sheet';
import {Text} from 'components/Text';
import {useForm} from 'lib/forms/useForm';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useResetAccess} from 'store/employees';
import {handOverContent} from './HandOver';

/** E7: asks first, and then shows the new invite. */
export function ResetAccessSheet({
  person,
  onClose,
}: {
  person: Employee;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const resetAccess = useResetAccess();
  const [invite, setInvite] = useState<IssuedInvite>();
  const form = useForm({
    schema: routes.resetAccess.params,
    defaults: {id: person.id},
    guard: false,
    submit: (params) => resetAccess({params}),
    onSaved: setInvite,
  });
  if (invite)
    return <Sheet {...handOverContent({person, invite})} onClose={onClose} />;
  return (
    <Sheet
      title={t('employees.reset.title', {name: person.name})}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          variant="danger"
          label={t('employees.reset.action')}
        />
      }>
      <Text variant="large">{t('employees.reset.message')}</Text>
    </Sheet>
  );
}
