import {
  employee,
  message,
  routes,
  type Employee,
  type IssuedInvite,
  type RouteInput,
} from '@hrms/core';
import {pick} from 'es-toolkit';
import {useForm} from 'lib/forms/useForm';
import {currentLanguage} from 'lib/i18n';
import {useRef, useState} from 'react';
import {ApiError} from 'services/api/errors';
import {newId} from 'services/device/id';
import {useSaveEmployee} from 'store/employees';
import {useUnmailedInvite} from '../invite/useInviting';
import {
  conflictOf,
  differences,
  draftOf,
  inputOf,
  type Conflict,
  type Draft,
} from './draft';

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

const currentIn = (error: unknown) =>
  error instanceof ApiError
    ? employee.safeParse(error.body.current).data
    : undefined;

const isInvitedAnew = (before: Employee | undefined, after: Employee) =>
  before?.status !== after.status || before.email !== after.email;

export function useEmployeeForm({record, draft, onSaved}: FormStart) {
  const save = useSaveEmployee();
  const unmailedInvite = useUnmailedInvite();
  // Made here, so that a second try after a lost reply adds nobody twice.
  const [id] = useState(() => record?.id ?? newId());
  /** E6: the record that the edit is made on, which later reads do not replace. */
  const [base, setBase] = useState(record);
  const [conflict, setConflict] = useState<Conflict>();
  const another = useRef(false);

  async function add(body: Body) {
    const input = {...body, code: body.code ?? undefined};
    try {
      return await save({params: {id}, body: input});
    } catch (error) {
      const current = currentIn(error);
      if (!current) throw error;
      return save({params: {id}, body: {...input, version: current.version}});
    }
  }

  /** Sends only what was changed here, so that it can undo nothing else. */
  async function edit(
    before: Employee,
    body: Body,
    mine: Draft,
  ): Promise<Employee> {
    const changes = pick(body, differences(draftOf(before), mine));
    try {
      return await save({
        params: {id},
        body: {...changes, version: before.version},
      });
    } catch (error) {
      const current = currentIn(error);
      if (!current || current.version === before.version) throw error;
      const found = conflictOf(draftOf(before), mine, draftOf(current));
      // Such as an accepted invite, which the form does not show.
      if (found.taken.length + found.contested.length === 0)
        return edit(current, body, mine);
      found.taken.forEach((field) => form.change(field, found.theirs[field]));
      setBase(current);
      setConflict(found);
      throw error;
    }
  }

  const form = useForm({
    schema: routes.saveEmployee.body,
    defaults: draft,
    toInput: inputOf,
    check: ({code}) => ({
      code:
        base && !code.trim()
          ? message(currentLanguage(), 'required')
          : undefined,
    }),
    async submit(body, values): Promise<Saved> {
      const saved = await (base ? edit(base, body, values) : add(body));
      const invite = isInvitedAnew(base, saved)
        ? await unmailedInvite(saved)
        : undefined;
      return {employee: saved, invite, another: another.current};
    },
    onSaved,
  });

  return {
    id,
    base,
    form,
    conflict,
    closeConflict: () => setConflict(undefined),
    async saveAndAddAnother() {
      another.current = true;
      await form.submit();
      another.current = false;
    },
  };
}

export type Editing = ReturnType<typeof useEmployeeForm>;
