import {routes, type Employee} from '@hrms/core';
import {isEqual} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'components/Divider';
import {FormSheet} from 'components/sheets/FormSheet';
import {useSnackbar} from 'components/Snackbar';
import {useForm} from 'lib/forms/useForm';
import {useFormat} from 'lib/useFormat';
import {ApiError} from 'services/api/errors';
import {
  readEmployee,
  useDeactivate,
  useLeavingPreview,
  type EmployeeDetail,
} from 'store/employees';
import {Consequences} from './Consequences';
import {
  LastDayField,
  leavingInput,
  SuccessorField,
  type Leaving,
} from './LeavingFields';

const schema = routes.deactivateEmployee.body;

const valuesOf = ({lastDay, successor}: Employee): Leaving => ({
  lastDay,
  successor: successor === null ? 'nobody' : (successor ?? 'ownManager'),
});

interface Props {
  person: EmployeeDetail;
  onClose: () => void;
}

/** When, who takes over, and what follows. Nothing can be confirmed before that is on screen (E9). */
export function DeactivateSheet({person, onClose}: Props) {
  const {t} = useTranslation();
  const tell = useSnackbar();
  const format = useFormat();
  const deactivate = useDeactivate();
  const {id, name} = person;
  const [scheduled] = useState(person.lastDay !== null);

  /** No last day means "Now" here, so one that was called off cannot be offered as a choice. */
  async function read(): Promise<Employee> {
    const record = await readEmployee(id);
    if (!scheduled || record.lastDay) return record;
    const message = t('employees.leaving.calledOffMeanwhile');
    throw new ApiError(409, {code: 'called_off', message});
  }

  const form = useForm({
    schema,
    defaults: valuesOf(person),
    toInput: leavingInput,
    saving: {
      kind: 'edit',
      record: person as Employee,
      valuesOf,
      read,
      send: ({body, base}) =>
        deactivate({params: {id}, body: {...body, version: base.version}}),
      holds: (record, {lastDay, reassignTo}) =>
        record.active
          ? isEqual(leavingInput(valuesOf(record)), {lastDay, reassignTo})
          : !lastDay || record.lastDay === lastDay,
      decides: () => ['lastDay'],
      describe: ({lastDay, successor}) => ({
        lastDay: [
          t('employees.field.lastDay'),
          lastDay ? format.date(lastDay) : t('employees.leaving.now'),
        ],
        successor: [
          t('employees.leaving.successor'),
          typeof successor === 'string'
            ? t(`employees.leaving.${successor}`)
            : successor.name,
        ],
      }),
    },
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
    <FormSheet
      title={t('employees.leaving.title', {name})}
      form={form}
      variant="danger"
      disabled={body && !known && !form.unsure}
      submitLabel={t(
        known?.immediate === false
          ? 'employees.leaving.schedule'
          : 'employees.leaving.action',
      )}
      onClose={onClose}>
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
    </FormSheet>
  );
}
