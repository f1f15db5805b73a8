import {
  routes,
  type EditGuard,
  type Employee,
  type IssuedInvite,
  type RouteInput,
} from '@hrms/core';
import {mapValues, pickBy} from 'es-toolkit';
import {useRef} from 'react';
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
      amend: ({id, version}, {body}) => put(id, body, {version}),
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
    describe: (draft) =>
      mapValues(draft, (_value, field): Described => [
        wording.label(field),
        wording.valueIfSet(field, textOf(draft, field)),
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
