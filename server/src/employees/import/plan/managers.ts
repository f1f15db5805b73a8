import {codeKeyOf, foldText} from '@hrms/core';
import {memoize} from 'es-toolkit';
import type {RecordRow} from '../../records/record';
import {pacedEach} from '../pace';
import {type Values, quote} from '../sheet';
import {bareEmail} from '../values/email';
import type {Draft, Fail} from './draft';

/** The same for "Lind, Ada" and "ada lind". */
const nameKeyOf = (name: string) =>
  foldText(name)
    .split(/[\s,]+/)
    .sort()
    .join(' ');

/** Everyone on record or in the file, by what a manager cell may call them. */
class Directory {
  private readonly emails = new Map<string, string>();
  private readonly codes = new Map<string, string>();
  private readonly names = new Map<string, Set<string>>();
  private readonly leavers = new Set<string>();
  private readonly unnamed: [id: string, name: string][] = [];

  add(id: string, {email, code, name, active}: Values) {
    if (email) this.emails.set(email, id);
    if (code) this.codes.set(codeKeyOf(code), id);
    if (name) this.unnamed.push([id, name]);
    if (active === false) this.leavers.add(id);
    if (active) this.leavers.delete(id);
  }

  /** Folding every name takes time, and most files name managers otherwise. */
  indexNames() {
    return pacedEach(this.unnamed.splice(0), ([id, name]) => {
      const key = nameKeyOf(name);
      this.names.set(key, (this.names.get(key) ?? new Set<string>()).add(id));
    });
  }

  byKey(text: string) {
    return (
      this.emails.get(bareEmail(text).toLowerCase().replace(/’/g, "'")) ??
      this.codes.get(codeKeyOf(text))
    );
  }

  /** Someone who has left is no rival to a namesake who has not. */
  private byName(name: string) {
    const ids = [...(this.names.get(nameKeyOf(name)) ?? [])];
    const current = ids.filter((id) => !this.leavers.has(id));
    return current.length > 0 ? current : ids;
  }

  /** By name alone, or as in "Ada Lind (E007)" and "E007 - Ada Lind". */
  search(text: string) {
    const named = this.byName(text);
    if (named.length > 0) return named;
    const words = text.split(/[\s()[\]]+/).filter(Boolean);
    for (const key of [words.at(-1) ?? '', words[0] ?? '']) {
      const id = this.byKey(key);
      const rest = words.filter((word) => word !== key && word !== '-');
      if (id && this.names.get(nameKeyOf(rest.join(' ')))?.has(id)) return [id];
    }
    return [];
  }
}

/** Finds whom each manager cell names, anywhere in the file or on record (I5). */
export async function findManagers(
  drafts: Draft[],
  records: Map<string, RecordRow>,
  fail: Fail,
) {
  const directory = new Directory();
  await pacedEach(records.values(), ({id, email, code, name, status}) =>
    directory.add(id, {email, code, name, active: status !== 'inactive'}),
  );
  await pacedEach(drafts, ({id, values, clashes}) => {
    if (!clashes) directory.add(id, values);
  });

  const byName: [Draft, string][] = [];
  await pacedEach(drafts, (draft) => {
    const {manager} = draft.values;
    draft.managerId = manager && directory.byKey(manager);
    if (manager && !draft.managerId) byName.push([draft, manager]);
  });
  if (byName.length > 0) await directory.indexNames();

  const search = memoize((text: string) => directory.search(text));
  await pacedEach(byName, ([draft, text]) => {
    const ids = search(text);
    if (ids.length === 1) return void (draft.managerId = ids[0]);
    fail(draft, {
      code: ids.length > 0 ? 'row_several_managers' : 'row_unknown_manager',
      field: 'managerId',
      params: {value: quote(text)},
    });
  });
}
