import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {request} from 'services/api/client';
import {PASSWORD, uniqueEmail} from '../../../../server/test/support/company';
import {fill, openApp, press, see, useServer} from '../../support/app';
import {device} from '../../support/device';
import {requests} from '../../support/network';

const server = useServer();

beforeEach(() => openApp({server, at: 'create-organisation'}));
afterEach(() => jest.restoreAllMocks());

const fillNames = () =>
  fill({
    'Organisation name': 'Birch',
    'Your name': 'Noor Birch',
    'Work email': uniqueEmail(),
    Password: PASSWORD,
  });

async function created() {
  await press('Create organisation');
  await screen.findByRole('link', {name: 'Home'});
  return request('getOrganisation', {});
}

test('A1 with location denied, the office is typed, with a comma or a minus sign', async () => {
  device.location.answer = 'deny';
  await fillNames();
  await press(/^Office location/);
  await press('Use my current position');
  await see(/type the coordinates/);
  await fill({Latitude: '91', Longitude: 'west'});
  await press('Save location');
  await see(/90/);
  await see('Enter a number.');
  await fill({
    Latitude: '40,4168',
    Longitude: '-3.7038',
    'Radius in metres': '1500',
  });
  await press('Save location');
  await see('1500 m around 40.4168, -3.7038');
  expect((await created()).geofence).toEqual({
    lat: 40.4168,
    lng: -3.7038,
    radiusM: 1500,
  });
});

test("a night shift is set with the phone's own time pickers", async () => {
  await fillNames();
  await press(/^Shift starts/);
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  fireEvent(picker, 'valueChange', {}, new Date(2001, 0, 10, 22, 15));
  await press('Done');
  await see('This shift ends on the next morning.');

  const android = jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({onValueChange}) =>
      onValueChange({}, new Date(2001, 0, 10, 6, 0)),
    );
  await press(/^Shift ends/);
  android.restore();
  expect(await created()).toMatchObject({
    shiftStart: '22:15',
    shiftEnd: '06:00',
  });
});

test('each empty field is asked for, and nothing is sent', async () => {
  await press('Create organisation');
  expect(await see('Fill this in.')).toHaveLength(4);
  expect(requests).not.toContain('POST /auth/organisations');
});

test('a double tap creates one organisation', async () => {
  await fillNames();
  await server.setDelay(200);
  const button = screen.getByRole('button', {name: 'Create organisation'});
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByRole('link', {name: 'Home'});
  expect(
    requests.filter((line) => line === 'POST /auth/organisations'),
  ).toHaveLength(1);
});
