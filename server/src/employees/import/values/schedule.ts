import {type Language, cleanLine, foldText} from '@hrms/core';
import {memoize} from 'es-toolkit';

/** From Sunday. A name may be cut to two letters or more. */
const WEEKDAYS: Record<Language, string[]> = {
  en: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' '),
  es: 'domingo lunes martes miércoles jueves viernes sábado'.split(' '),
};
const SPANISH_INITIALS = 'dlmxjvs';

function dayOf(word: string) {
  if (/^[0-7]$/.test(word)) return +word % 7;
  if (word.length === 1) return SPANISH_INITIALS.indexOf(word);
  const inEach = Object.values(WEEKDAYS).map((names) =>
    names.findIndex((name) => foldText(name).startsWith(word)),
  );
  return Math.max(...inEach);
}

/** `Mon-Fri`, `lunes a viernes`, `Sat, Sun` or `1 2 3`, where 1 is Monday. */
export const workDaysOf = memoize((cell: string) => {
  const parts = foldText(cleanLine(cell))
    .replace(/\./g, '')
    .replace(/ ?[-–—] ?| (?:to|through|a) /g, '-')
    .replace(/^de | (?:and|y) /g, ' ')
    .match(/[^\s,;/|&]+/g);
  const days = new Set<number>();
  for (const part of parts ?? []) {
    const named = part.split('-').map(dayOf);
    const [first = -1, last = first] = named;
    if (named.includes(-1)) return undefined;
    for (const day of named) days.add(day);
    if (named.length > 2) continue;
    for (let day = first; day !== last; day = (day + 1) % 7) days.add(day);
  }
  return days.size > 0 ? [...days].sort() : undefined;
});

export const workDaysText = (days: number[], language: Language) =>
  [1, 2, 3, 4, 5, 6, 0]
    .filter((day) => days.includes(day))
    .map((day) => WEEKDAYS[language][day]?.slice(0, 3))
    .join(', ');

const CLOCK = /^(\d\d?)(?:[:.h]?(\d\d))?(?::\d\d)? ?(?:h|([ap])\.? ?m\.?)?$/i;

/** `9:00`, `09:00:00`, `9.30`, `0930` or `5:30 pm`, as `HH:mm`. */
export function clockTimeOf(cell: string) {
  const [, hour, minute = '00', half] = CLOCK.exec(cleanLine(cell)) ?? [];
  if (!hour || +hour > (half ? 12 : 24) || +minute > 59) return undefined;
  const hours = half ? (+hour % 12) + (/p/i.test(half) ? 12 : 0) : +hour % 24;
  return `${String(hours).padStart(2, '0')}:${minute}`;
}
