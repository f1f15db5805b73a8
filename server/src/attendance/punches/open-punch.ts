import {closableDay} from '@hrms/core';
import type {Scope} from '../../platform/context';
import type {Person} from '../../platform/people';
import {readSituation} from '../days/day-store';

/** E9: the "in" that a person can still close, if they have one. */
export async function findOpenIn(scope: Scope, person: Person) {
  const day = closableDay(await readSituation(scope, person));
  return day && {date: day.date, closableUntil: day.closesAt};
}
