import {routes, type Employee, type IssuedInvite} from '@hrms/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField} from 'components/fields/DateField';
import {FormSheet} from 'components/sheets/FormSheet';
import {Sheet} from 'components/sheets/Sheet';
import {useSnackbar} from 'components/Snackbar';
import {Text} from 'components/Text';
import {savedIf} from 'lib/forms/outcome';
import {useForm} from 'lib/forms/useForm';
import {useFormat} from 'lib/useFormat';
import {readEmployee, useReactivate} from 'store/employees';
import {rejoinDate} from '../form/draft';
import {handOverContent} from '../invite/HandOver';
import {useUnmailedInvite} from '../invite/useInviting';

interface Props {
  person: Employee;
  onClose: () => void;
  onDone: () => void;
}

/** The same record, from a new join date (E10). */
export function RehireSheet({person, onClose, onDone}: Props) {
  const {t} = useTranslation();
  const tell = useSnackbar();
  const reactivate = useReactivate();
  const unmailedInvite = useUnmailedInvite();
  const [invite, setInvite] = useState<IssuedInvite>();
  const {id, name} = person;
  const [opened] = useState(person);
  // Once someone else has rehired them, this would call off a new last day.
  const {version} = person.active ? opened : person;
  const form = useForm({
    schema: routes.reactivateEmployee.body,
    defaults: {joinDate: rejoinDate(person, useFormat().today())},
    saving: {
      kind: 'once',
      send: ({body}) => reactivate({params: {id}, body: {...body, version}}),
      findSaved: ({body}) =>
        savedIf(
          readEmployee(id),
          ({active, joinDate}) => active && joinDate === body.joinDate,
        ),
    },
    async onSaved(rehired: Employee) {
      const issued = await unmailedInvite(rehired);
      if (issued) return setInvite(issued);
      tell(t('employees.rehire.done', {name}));
      onDone();
    },
  });
  if (invite)
    return <Sheet {...handOverContent({person, invite})} onClose={onDone} />;
  return (
    <FormSheet
      title={t('employees.rehire.title', {name})}
      form={form}
      submitLabel={t('employees.rehire.action')}
      onClose={onClose}>
      <Text variant="large">{t('employees.rehire.message')}</Text>
      <DateField
        {...form.field('joinDate')}
        label={t('employees.rehire.joinDate')}
      />
    </FormSheet>
  );
}
