import {
  routes,
  type BulkChange,
  type BulkResult,
  type Employee,
  type Schedule,
} from '@hrms/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from 'components/Button';
import {PersonField, type Person} from 'components/fields/PersonField';
import {SubmitButton} from 'components/fields/SubmitButton';
import {Notice} from 'components/Notice';
import {ANY_MANAGER} from 'components/people/managers';
import {FormSheet} from 'components/sheets/FormSheet';
import {Sheet} from 'components/sheets/Sheet';
import {useSnackbar} from 'components/Snackbar';
import {Text} from 'components/Text';
import {mayHaveArrived, sendRepeatable} from 'lib/forms/outcome';
import {useForm} from 'lib/forms/useForm';
import {ApiError} from 'services/api/errors';
import {LONG_TIMEOUT_MS} from 'services/api/http';
import {useChangeEmployees, useSuggestions} from 'store/employees';
import {useMe} from 'store/session/hooks';
import {
  LastDayField,
  LEAVING_NOW,
  leavingInput,
  ReplacedLastDays,
  SuccessorField,
} from '../leaving/LeavingFields';
import {OwnScheduleField} from '../OwnScheduleField';
import {SuggestField} from '../SuggestField';
import {BulkOutcome} from './BulkOutcome';

const NAMES_SHOWN = 3;

const defaults = {
  ...LEAVING_NOW,
  manager: null as Person | null,
  department: '',
  schedule: null as Schedule | null,
};

interface Props {
  action: BulkChange['action'];
  people: Employee[];
  onClose: () => void;
  onDone: () => void;
}

/** An empty field empties everyone's, and the button says so. */
function submitKind(action: Props['action'], values: typeof defaults) {
  if (action === 'manager' && !values.manager) return 'noManager';
  if (action === 'department' && !values.department.trim())
    return 'noDepartment';
  return action === 'schedule' && !values.schedule ? 'noSchedule' : action;
}

/** The outcome after a second round, for those whom the first skipped as changed. */
const together = (first: BulkResult, second: BulkResult): BulkResult => ({
  ...second,
  done: [...first.done, ...second.done],
  skipped: [
    ...first.skipped.filter(({current}) => !current),
    ...second.skipped,
  ],
});

/** Asks what to set for several people, and then says how it went. */
export function BulkSheet({action, people, onClose, onDone}: Props) {
  const {t} = useTranslation();
  const tell = useSnackbar();
  const me = useMe();
  const change = useChangeEmployees();
  const departments = useSuggestions().data?.departments;
  const [result, setResult] = useState<BulkResult>();
  /** Those who were skipped for a newer change, which the outcome has shown. */
  const overtaken = result?.skipped.flatMap(({current}) => current ?? []) ?? [];
  const chosen = overtaken.length > 0 ? overtaken : people;
  const form = useForm({
    schema: routes.changeEmployees.body,
    defaults,
    // The schema keeps only what the action takes.
    toInput: (values) => ({
      ...values,
      ...leavingInput(values),
      action,
      ids: chosen.map(({id}) => id),
      // An invite overwrites nobody's edit.
      versions:
        action === 'invite'
          ? undefined
          : Object.fromEntries(chosen.map(({id, version}) => [id, version])),
      managerId: values.manager?.id ?? null,
    }),
    saving: {
      kind: 'repeatable',
      send({body}) {
        const send = () => change({body}, {timeoutMs: LONG_TIMEOUT_MS});
        if (action !== 'invite') return sendRepeatable(send);
        // A repeat would mail everyone again, so that is the admin's choice.
        return send().catch((error: unknown) => {
          if (!mayHaveArrived(error)) throw error;
          const message = t('employees.bulk.inviteUnknown');
          throw new ApiError(0, {code: 'unknown', message});
        });
      },
    },
    onSaved(latest) {
      const reply = result ? together(result, latest) : latest;
      if (reply.skipped.length + reply.invites.length > 0)
        return setResult(reply);
      tell(t('employees.bulk.done', {count: reply.done.length}));
      onDone();
    },
  });

  const title = t(`employees.bulk.title.${action}`, {count: people.length});
  if (result) {
    const done = <Button grow label={t('common.done')} onPress={onDone} />;
    return (
      <Sheet
        title={title}
        onClose={onDone}
        footer={
          overtaken.length > 0 ? (
            <SubmitButton
              form={form}
              variant="dangerOutline"
              label={t('employees.bulk.overwrite', {count: overtaken.length})}>
              {done}
            </SubmitButton>
          ) : (
            done
          )
        }>
        <BulkOutcome action={action} result={result} />
      </Sheet>
    );
  }

  const names = people
    .slice(0, NAMES_SHOWN)
    .map(({name}) => name)
    .join(', ');
  const count = people.length - NAMES_SHOWN;
  const kind = submitKind(action, form.values);
  return (
    <FormSheet
      title={title}
      form={form}
      variant={
        action === 'deactivate'
          ? 'danger'
          : kind === action
            ? 'main'
            : 'dangerOutline'
      }
      submitLabel={t(`employees.bulk.submit.${kind}`)}
      onClose={onClose}>
      <Text color="muted">
        {count > 0 ? t('employees.bulk.others', {names, count}) : names}
      </Text>
      {action === 'invite' && (
        <Text variant="large">{t('employees.bulk.inviteHint')}</Text>
      )}
      {action === 'manager' && (
        <PersonField
          {...form.field('manager', 'managerId')}
          optional
          label={t('employees.field.managerId')}
          filter={ANY_MANAGER}
        />
      )}
      {action === 'department' && (
        <SuggestField
          {...form.field('department')}
          autoFocus
          label={t('employees.field.department')}
          inUse={departments}
          // A stray Enter must not empty everyone's.
          onSubmit={() => kind === action && form.submit()}
        />
      )}
      {action === 'schedule' && (
        <OwnScheduleField {...form.field('schedule')} />
      )}
      {action === 'deactivate' && (
        <>
          {people.some(({id}) => id === me.id) && (
            <Notice tone="warning" message={t('employees.bulk.self')} />
          )}
          <ReplacedLastDays people={people} />
          <Text>{t('employees.bulk.deactivateHint')}</Text>
          <LastDayField {...form.field('lastDay')} onSubmit={undefined} />
          <SuccessorField
            {...form.field('successor', 'reassignTo')}
            filter={ANY_MANAGER}
          />
        </>
      )}
    </FormSheet>
  );
}
