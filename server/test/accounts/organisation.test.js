import {expect, test} from 'vitest';
import {foundCompany} from '../support/company.js';
import {openLive} from '../support/live.js';
import {useServer} from '../support/server.js';

const server = useServer();
const geofence = {lat: 52.52, lng: 13.405, radiusM: 200};

test('P7 the geofence is the first office', async () => {
  const admin = await foundCompany(server, {geofence});
  expect((await admin.ok.get('/organisation')).offices).toMatchObject([
    {name: 'Main office', ...geofence},
  ]);

  const offices = [
    {name: 'Depot', lat: 1, lng: 2, radiusM: 50},
    {name: 'Shop', ...geofence},
  ];
  expect((await admin.ok.patch('/organisation', {offices})).geofence).toEqual({
    lat: 1,
    lng: 2,
    radiusM: 50,
  });
  expect(
    (await admin.ok.patch('/organisation', {geofence})).offices,
  ).toMatchObject([{name: 'Depot', ...geofence}, offices[1]]);
  expect(await admin.ok.patch('/organisation', {geofence: null})).toMatchObject(
    {geofence: null, offices: []},
  );
});

test('P13 a new time zone shows at once, and holds from the next day', async () => {
  server.setClock('2027-03-01T10:00:00Z');
  const admin = await foundCompany(server);
  const live = await openLive(admin);
  expect(
    await admin.ok.patch('/organisation', {timeZone: 'Asia/Tokyo'}),
  ).toMatchObject({
    timeZone: 'Asia/Tokyo',
    currentTimeZone: 'Europe/Berlin',
    changesFrom: '2027-03-02',
  });
  await expect
    .poll(() => live.messages.map(({kind}) => kind))
    .toContain('organisation_changed');
  live.close();

  server.setClock('2027-03-01T23:00:00Z');
  expect(await admin.ok.get('/organisation')).toMatchObject({
    currentTimeZone: 'Asia/Tokyo',
    changesFrom: null,
  });
});

test('a shift of no length is refused, also when only one end is sent', async () => {
  const admin = await foundCompany(server);
  const {status, body} = await admin.patch('/organisation', {
    shiftEnd: '09:00',
  });
  expect([status, Object.keys(body.fields)]).toEqual([422, ['shiftEnd']]);
});
