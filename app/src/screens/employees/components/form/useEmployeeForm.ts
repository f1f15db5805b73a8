import {
  routes,
  type EditGuard,
  type Employee,
  type IssuedInvite,
  type RouteInput,
} from '@hrms/core';
import {mapValues, pickBy} from 'es-toolkit';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useEmployeeText} from 'components/people/useEmployeeText';
import type {Described, Saving} from 'lib/forms/saving';
import {useForm} from 'lib/forms/useForm';
import {coreText} from 'lib/i18n';
import {readEmployee, useSaveEmployee} from 'store/employees';
import {useUnmailedInvite} from '../invite/useInviting';
import {draftOf, inputOf, textOf, type Draft, type DraftField} from './draft';

type Body = RouteInput<'saveEmployee'>['body'];

export interface Saved {
  employee: Employee;
  /** To hand over, where no mail carries it. */
  invite: IssuedInvite | undefined;
  another: boolean;
}

export interface FormStart {
  /** Left out for a new person. */
  record: Employee | undefined;
  draft: Draft;
  onSaved: (saved: Saved) => void;
}

const isInvitedAnew = (before: Employee | undefined, after: Employee) =>
  before?.status !== after.status || before.email !== after.email;

function useSaving(record?: Employee): Saving<Draft, Body, Employee> {
  const {t} = useTranslation();
  const save = useSaveEmployee();
  const wording = useEmployeeText();
  const put = (id: string, body: Body, guard?: EditGuard) =>
    save({
      params: {id},
      body: {...body, code: body.code ?? undefined, ...guard},
    });
  if (!record) {
    return {
      kind: 'once',
      send: ({id, body}) => put(id, body),
      findSaved: ({id}) => readEmployee(id),
      amend: ({id, version}, {body}) =>
        put(id, body, {version, supersede: true}),
    };
  }
  return {
    kind: 'edit',
    record,
    valuesOf: draftOf,
    read: () => readEmployee(record.id),
    send: ({body, base, guard, changed}) =>
      put(
        base.id,
        pickBy(body, (_value, field) => changed.includes(field as DraftField)),
        guard,
      ),
    // The last day is not sent: switching Active off makes it today.
    holds: (_record, _body, missing) =>
      missing.every((field) => field === 'lastDay'),
    decides: ({base, mine, theirs}) =>
      base.active && !mine.active && theirs.active ? ['active', 'lastDay'] : [],
    describe: (draft, own) =>
      mapValues(draft, (_value, field): Described => [
        wording.label(field),
        field === 'lastDay' && own && !draft.active
          ? t('employees.leaving.now')
          : wording.valueIfSet(field, textOf(draft, field)),
      ]),
  };
}

export function useEmployeeForm({record, draft, onSaved}: FormStart) {
  const unmailedInvite = useUnmailedInvite();
  const another = useRef(false);

  async function finish(employee: Employee): Promise<void> {
    const invite = isInvitedAnew(form.base, employee)
      ? await unmailedInvite(employee)
      : undefined;
    onSaved({employee, invite, another: another.current});
  }

  const form = useForm({
    schema: routes.saveEmployee.body,
    defaults: draft,
    toInput: inputOf,
    check: ({code}) => ({
      code: record && !code.trim() ? coreText('required') : undefined,
    }),
    saving: useSaving(record),
    onSaved: finish,
  });

  return {
    id: record?.id ?? form.id,
    base: form.base,
    form,
    async saveAndAddAnother() {
      another.current = true;
      await form.submit();
      another.current = false;
    },
  };
}

export type Editing = ReturnType<typeof useEmployeeForm>;
