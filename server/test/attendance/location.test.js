import {expect, test} from 'vitest';
import {useServer} from '../support/server.js';
import {BERLIN_OFFICE, northOf, openWorkplace} from './workplace.js';

const server = useServer();

test('P7 a punch is off-site beyond the radius plus its accuracy', async () => {
  const w = await openWorkplace(server, {geofence: BERLIN_OFFICE});
  const near = {...northOf(BERLIN_OFFICE, 240), accuracyM: 50};
  const far = {...northOf(BERLIN_OFFICE, 1000), accuracyM: 10};
  expect((await w.punch('in', '2027-03-01 09:00', near)).body.offSite).toBe(
    false,
  );
  await w.punch('out', '2027-03-01 17:00', far);
  const [seen] = (await w.manager.ok.get('/approvals/attendance')).items;
  expect(seen.flags).toEqual(['off_site']);
  expect(seen.punches[1]).toMatchObject({
    ...far,
    offSite: true,
    distanceM: 1000,
  });
});

test('P7 in at one office and out at another 12 km away is not flagged', async () => {
  const w = await openWorkplace(server);
  const depot = northOf(BERLIN_OFFICE, 12_000);
  await w.admin.ok.patch('/organisation', {
    offices: [
      {name: 'Head office', ...BERLIN_OFFICE},
      {name: 'Depot', ...depot, radiusM: 100},
    ],
  });
  await w.punch('in', '2027-03-01 09:00', northOf(BERLIN_OFFICE, 0));
  await w.punch('out', '2027-03-01 17:00', depot);
  expect(await w.day('2027-03-01')).toMatchObject({
    flags: [],
    punches: [{officeName: 'Head office'}, {officeName: 'Depot'}],
  });
});

test('P7 a poor or mocked fix is flagged, but is not off-site', async () => {
  const w = await openWorkplace(server, {geofence: BERLIN_OFFICE});
  const here = northOf(BERLIN_OFFICE, 0);
  await w.punch('in', '2027-03-01 09:00', {...here, accuracyM: 201});
  await w.punch('out', '2027-03-01 17:00', {
    ...here,
    accuracyM: 200,
    mocked: true,
  });
  expect(await w.day('2027-03-01')).toMatchObject({
    flags: ['low_accuracy', 'mocked'],
    punches: [
      {offSite: false, lowAccuracy: true, mocked: false},
      {offSite: false, lowAccuracy: false, mocked: true},
    ],
  });
});

test('P7 with no office nothing is flagged', async () => {
  const w = await openWorkplace(server);
  await w.punch('in', '2027-03-01 09:00', {lat: null, lng: null});
  await w.punch('out', '2027-03-01 17:00', {lat: 0, lng: 0, accuracyM: 5000});
  expect((await w.day('2027-03-01')).flags).toEqual([]);
});

test('P8 a punch without a location is stored off-site, and a correction never is', async () => {
  const w = await openWorkplace(server, {geofence: BERLIN_OFFICE});
  await w.punch('in', '2027-03-01 09:00');
  w.at('2027-03-02 09:00');
  await w.correct('2027-03-01', 'out', '18:00');
  expect((await w.day('2027-03-01')).punches).toMatchObject([
    {lat: null, lng: null, offSite: true},
    {source: 'correction', offSite: false},
  ]);
});

test.each([
  [{lat: 91, lng: 0}, 'lat'],
  [{lat: 0, lng: -181}, 'lng'],
  [{lat: 10}, 'lng'],
  [{lat: 0, lng: 0, accuracyM: -1}, 'accuracyM'],
  [{type: 'break'}, 'type'],
])('a punch with %j is refused, and stores nothing', async (bad, field) => {
  const w = await openWorkplace(server);
  const {status, body} = await w.punch('in', '2027-03-01 09:00', bad);
  expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  expect((await w.employee.ok.get('/punches')).items).toEqual([]);
});
