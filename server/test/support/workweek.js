import {foundTeam} from './company.js';

/** Berlin, in the week of Monday 1 March 2027, for the tests of the attendance screens. */

export const OFFICE = {lat: 52.52, lng: 13.405, radiusM: 200};
export const MONDAY = '2027-03-01';
export const TUESDAY = '2027-03-02';
export const WEDNESDAY = '2027-03-03';

export const turnClock = (server, date, time) =>
  server.setClock(`${date}T${time}:00+01:00`);

/** A team with an office, founded before work on Monday. */
export async function mondayTeam(server, overrides) {
  await turnClock(server, MONDAY, '08:00');
  return foundTeam(server, {geofence: OFFICE, ...overrides});
}

export const punch = (person, type, {lat, lng} = OFFICE) =>
  person.ok.post('/punches', {type, lat, lng, accuracyM: 10});

/** Punches in at the first time, out at the second, and so on. */
export async function work(server, person, date, times, place) {
  for (const [index, time] of times.entries()) {
    await turnClock(server, date, time);
    await punch(person, index % 2 ? 'out' : 'in', place);
  }
}

export const punchesOf = async (person) =>
  (await person.ok.get('/punches')).items;
