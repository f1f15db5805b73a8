import {MAX_BULK, type Employee, type EmployeeFilters} from '@hrms/core';
import {useSnackbar} from 'components/Snackbar';
import {unionBy} from 'es-toolkit';
import {useAction} from 'lib/useAction';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {request} from 'services/api/client';

/** Who is ticked. It outlasts a search, so that people can be gathered from several. */
export function useSelection() {
  const {t} = useTranslation();
  const tell = useSnackbar();
  const [ticked, setTicked] = useState<Employee[]>();
  const people = ticked ?? [];
  const has = (id: string) => people.some((person) => person.id === id);

  function add(more: Employee[]) {
    const all = unionBy(people, more, ({id}) => id);
    if (all.length > MAX_BULK)
      tell(t('employees.bulk.limit', {limit: MAX_BULK}));
    setTicked(all.slice(0, MAX_BULK));
  }

  // The list holds only the pages scrolled so far, so the server is asked.
  const addAll = useAction(async (filter: Partial<EmployeeFilters>) => {
    const {items} = await request('listEmployees', {
      query: {...filter, limit: MAX_BULK},
    });
    add(items);
  });

  return {
    active: ticked !== undefined,
    people,
    has,
    addAll,
    toggle: (person: Employee) =>
      has(person.id)
        ? setTicked(people.filter(({id}) => id !== person.id))
        : add([person]),
    /** Also empties a selection that has begun. */
    begin: () => setTicked([]),
    end: () => setTicked(undefined),
  };
}

export type Selection = ReturnType<typeof useSelection>;
