import {routes} from '@hrms/core';
import regions from '@vvo/tzdb/raw-time-zones.json';
import {searchZones} from 'lib/zoneSearch';

jest.mock('lib/countryName', () => jest.requireActual('lib/countryName.web'));

const zonesOf = (search) => searchZones(search, 'en').map(({zone}) => zone);

test.each([
  ['Delhi', 'Asia/Kolkata', 'Delhi'],
  ['New Delhi', 'Asia/Kolkata', 'Delhi'],
  ['mumbai', 'Asia/Kolkata', 'Mumbai'],
  ['Beijing', 'Asia/Shanghai', 'Beijing'],
  [' san  francisco ', 'America/Los_Angeles', 'San Francisco'],
  ['Barcelona', 'Europe/Madrid', 'Barcelona'],
  ['koln', 'Europe/Berlin', 'Köln'],
  ['Bogotá', 'America/Bogota', 'Bogota'],
  ['America/New_York', 'America/New_York', 'New York'],
  ['Melbourne', 'Australia/Melbourne', 'Melbourne'],
  ['India', 'Asia/Kolkata', 'Kolkata'],
  ['Alemania', 'Europe/Berlin', 'Berlin'],
  ['japon', 'Asia/Tokyo', 'Tokyo'],
  ['utc', 'UTC', 'UTC'],
])('"%s" finds %s first, shown as %s', (search, zone, city) => {
  expect(searchZones(search, 'en')[0]).toMatchObject({zone, city});
});

test.each(['Spain', 'España', 'espana'])(
  '"%s" finds both of its zones first',
  (search) => {
    expect(zonesOf(search).slice(0, 2)).toEqual([
      'Atlantic/Canary',
      'Europe/Madrid',
    ]);
  },
);

test('a place that is none finds nothing', () => {
  expect(zonesOf('Atlantis (*')).toEqual([]);
});

test("a country is shown in the reader's language", () => {
  expect(searchZones('Berlin', 'es')[0].country).toBe('Alemania');
});

test('a phone finds and shows countries in English', () => {
  jest.dontMock('lib/countryName');
  jest.resetModules();
  expect(require('lib/zoneSearch').searchZones('germany', 'es')).toMatchObject([
    {zone: 'Europe/Berlin', country: 'Germany'},
  ]);
});

test("every country's zones are offered, and the server's contract accepts each", () => {
  const offered = zonesOf('');
  const {timeZone} = routes.createOrganisation.body.shape;
  expect(offered).toEqual(
    expect.arrayContaining(regions.map(({name}) => name)),
  );
  expect(offered.filter((zone) => !timeZone.safeParse(zone).success)).toEqual(
    [],
  );
});
