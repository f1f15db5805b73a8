import type {EditGuard} from '@hrms/core';
import type {Edit, Saving, Versioned} from './saving';

interface Calls<Body, Stored> {
  add: (input: {body: Body & {id: string}}) => Promise<Stored>;
  update: (input: {
    params: {id: string};
    body: Body & EditGuard;
  }) => Promise<Stored>;
  read: (id: string) => Promise<Stored>;
}

/** The `saving` of a form that adds a record, or edits the one that it is given. */
export function addOrEdit<
  Values,
  Body,
  Stored extends Versioned & {id: string},
>(
  record: Stored | undefined,
  {add, update, read}: Calls<Body, Stored>,
  edit: Pick<Edit<Values, Body, Stored>, 'valuesOf' | 'describe' | 'holds'>,
): Saving<Values, Body, Stored> {
  if (record) {
    const {id} = record;
    return {
      ...edit,
      kind: 'edit',
      record,
      read: () => read(id),
      send: ({body, guard}) =>
        update({params: {id}, body: {...body, ...guard}}),
    };
  }
  return {
    kind: 'once',
    send: ({id, body}) => add({body: {...body, id}}),
    findSaved: ({id}) => read(id),
    amend: ({id, version}, {body}) =>
      update({params: {id}, body: {...body, version, supersede: true}}),
  };
}
