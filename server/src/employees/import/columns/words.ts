import {type Language, type Role, foldText} from '@hrms/core';
import {memoize} from 'es-toolkit';

/** Only the letters and digits, without case or accents. */
export const squeeze = (text: string) =>
  foldText(text).replace(/[^\p{L}\p{N}]/gu, '');

/** Reads a cell that holds one of a few known words, whatever its spelling. */
function vocabulary<Value>(...entries: [Value, string][]) {
  const values = new Map(
    entries.flatMap(([value, words]) =>
      words.split(',').map((word) => [squeeze(word), value] as const),
    ),
  );
  return memoize((cell: string) => values.get(squeeze(cell)));
}

export const roleOf = vocabulary<Role>(
  [
    'employee',
    `employee, staff, member, team member, user, worker, standard, ess, empleado,
    empleada, trabajador, trabajadora, colaborador, usuario, mitarbeiter`,
  ],
  [
    'manager',
    `manager, line manager, supervisor, team lead, team leader, approver,
    responsable, gerente, jefe, jefa, supervisora, encargado, encargada`,
  ],
  ['admin', 'admin, administrator, administrador, administradora'],
);

const YES = 'yes, y, true, 1, x, sí, s, verdadero, ja, wahr, oui, vrai';
const NO = 'no, n, false, 0, falso, nein, falsch, non, faux';

export const flagOf = vocabulary([true, YES], [false, NO]);

export const isActiveOf = vocabulary(
  [
    true,
    `${YES}, active, invited, enabled, current, employed, hired, working, new,
    pending, onboarding, offboarding, probation, probationary, confirmed, notice,
    notice period, on notice, leave, on leave, leave of absence, maternity leave,
    parental leave, full time, part time, full time permanent, full time contract,
    full time probation, part time contract, part time internship, permanent,
    regular, temporary, seasonal, casual, contract, contractor, freelance, intern,
    trainee, apprentice, activo, activa, invitado, invitada, alta, de alta,
    vigente, en activo, en prueba, excedencia, de permiso, aktiv, actif`,
  ],
  [
    false,
    `${NO}, inactive, not active, left, leaver, terminated, resigned, dismissed,
    retired, deceased, former, former employee, ex employee, exited, separated,
    departed, offboarded, deactivated, disabled, archived, suspended, deleted,
    inactivo, inactiva, baja, de baja, dado de baja, dada de baja, desactivado,
    desactivada, despedido, despedida, cesado, cesada, jubilado, jubilada,
    inaktiv, ausgeschieden, inactif`,
  ],
);

/** A language that the product does not speak leaves the choice as it is. */
export const languageOf = (cell: string): Language | undefined =>
  /^(en|ingl)/i.test(cell)
    ? 'en'
    : /^(es\b|es_|espa|spa|castell)/i.test(cell)
      ? 'es'
      : undefined;

/** What an export writes. Each of them is read back above. */
export const EXPORTED_WORDS = {
  en: {
    employee: 'Employee',
    manager: 'Manager',
    admin: 'Admin',
    invited: 'Invited',
    active: 'Active',
    inactive: 'Inactive',
  },
  es: {
    employee: 'Empleado',
    manager: 'Responsable',
    admin: 'Administrador',
    invited: 'Invitado',
    active: 'Activo',
    inactive: 'Inactivo',
  },
} satisfies Record<Language, object>;
