import {AppState} from 'react-native';
import {isOnline, watchConnection} from 'services/device/network';
import {device} from '../../support/device';
import {describeOnPhones} from '../../support/device/platforms';

function watch() {
  const heard = [];
  return {heard, stop: watchConnection((online) => heard.push(online))};
}

test('the network library is told to call no outside address', () => {
  expect(device.netInfoConfiguration.reachabilityShouldRun()).toBe(false);
});

describeOnPhones(() => {
  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('a connection of %s counts as online: %s', async (connected, online) => {
    device.setOnline(connected);
    expect(await isOnline()).toBe(online);
  });

  test('each change is told once, until the watching ends', () => {
    const {heard, stop} = watch();
    [true, false, false, true].forEach(device.setOnline);
    stop();
    device.setOnline(false);
    expect(heard).toEqual([true, false, true]);
  });

  test('a network lost in the background is noticed on returning', () => {
    const {heard, stop} = watch();
    const [, onAppState] = AppState.addEventListener.mock.lastCall;
    onAppState('background');
    device.online = false;
    onAppState('active');
    stop();
    expect(heard).toEqual([true, false]);
  });
});
