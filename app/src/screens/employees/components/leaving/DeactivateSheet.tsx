import {routes, type RouteReply} from '@hrms/core';
import {SubmitButton} from 'components/fields/SubmitButton';
import {Divider} from 'components/Divider';
import {Sheet} from 'components/sheets/Sheet';
import {useSnackbar} from 'components/Snackbar';
import {useForm} from 'lib/forms/useForm';
import {useTranslation} from 'react-i18next';
import {useDeactivate, useLeavingPreview} from 'store/employees';
import {Consequences} from './Consequences';
import {
  LastDayField,
  LEAVING_NOW,
  leavingInput,
  SuccessorField,
} from './LeavingFields';

const schema = routes.deactivateEmployee.body;

interface Props {
  person: RouteReply<'getEmployee'>;
  onClose: () => void;
}

/** E9: when, who takes over, and what follows. Nothing can be confirmed before that is on screen. */
export function DeactivateSheet({person, onClose}: Props) {
  const {t} = useTranslation();
  const tell = useSnackbar();
  const deactivate = useDeactivate();
  const {id, name} = person;
  const form = useForm({
    schema,
    defaults: {...LEAVING_NOW, lastDay: person.lastDay},
    guard: false,
    toInput: leavingInput,
    submit: (body) => deactivate({params: {id}, body}),
    onSaved({active}) {
      onClose();
      tell(
        active
          ? t('employees.history.action.deactivation_scheduled')
          : t('employees.leaving.done', {name}),
      );
    },
  });
  const body = schema.safeParse(leavingInput(form.values)).data;
  const preview = useLeavingPreview(body ? {params: {id}, body} : null);
  const known = preview.error ? undefined : preview.data;
  return (
    <Sheet
      title={t('employees.leaving.title', {name})}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          variant="danger"
          disabled={body && !known}
          label={t(
            known?.immediate === false
              ? 'employees.leaving.schedule'
              : 'employees.leaving.action',
          )}
        />
      }>
      <LastDayField {...form.field('lastDay')} onSubmit={undefined} />
      {person.reportCount > 0 && (
        <SuccessorField
          {...form.field('successor', 'reassignTo')}
          managerName={person.managerName}
          filter={{successorFor: id}}
        />
      )}
      <Divider />
      <Consequences employeeId={id} preview={preview} onLeave={onClose} />
    </Sheet>
  );
}
