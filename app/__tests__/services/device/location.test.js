import {PermissionsAndroid} from 'react-native';
import {readLocation} from 'services/device/location';
import {device} from '../../support/device';
import {describeOn, describeOnPhones} from '../../support/device/platforms';

const noFix = (reason) => ({fix: null, reason});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describeOnPhones(() => {
  test('P8 the first punch asks for permission, and later ones do not', async () => {
    device.location.position = {lat: 40.4168, lng: -3.7038, accuracyM: 12};
    const fix = {lat: 40.4168, lng: -3.7038, accuracyM: 12, mocked: false};
    expect(await readLocation()).toEqual({fix, reason: null});
    expect(await readLocation()).toEqual({fix, reason: null});
    expect(device.location.questions).toBe(1);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('P7 an approximate location is taken with its accuracy, and nobody is asked for more', async () => {
    device.location.answer = 'approximate';
    expect((await readLocation()).fix.accuracyM).toBe(2000);
    expect((await readLocation()).fix.accuracyM).toBe(2000);
    expect(device.location.questions).toBe(1);
  });

  test('a permission blocked in the settings is reported without a question', async () => {
    device.location.permission = 'blocked';
    expect(await readLocation()).toEqual(noFix('blocked'));
    expect(device.location.questions).toBe(0);
  });

  test('a permission given in the settings holds on returning to the app', async () => {
    device.location.permission = 'blocked';
    await readLocation();
    device.location.permission = 'precise';
    expect((await readLocation()).fix).not.toBeNull();
  });

  test('a phone whose location is switched off says so', async () => {
    device.location.switchedOn = false;
    expect(await readLocation()).toEqual(noFix('off'));
  });

  test.each([
    ['a phone that never answers', {position: null}],
    ['a question that is left open', {answer: 'ignore'}],
  ])('P8 %s holds a punch up for 8 seconds and no longer', async (_, state) => {
    Object.assign(device.location, state);
    const done = jest.fn();
    void readLocation().then(done);
    await jest.advanceTimersByTimeAsync(7999);
    expect(done).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(done).toHaveBeenCalledWith(noFix('timeout'));
  });

  test.each([3, 4, -1])("the library's error %i means no fix", async (code) => {
    device.location.errorCode = code;
    expect(await readLocation()).toEqual(noFix('timeout'));
  });
});

describeOn('android', () => {
  test('after a first refusal, the next punch asks again', async () => {
    device.location.answer = 'deny';
    expect(await readLocation()).toEqual(noFix('denied'));
    device.location.answer = 'precise';
    expect((await readLocation()).fix).not.toBeNull();
  });

  test('P7 a mocked position is reported as mocked', async () => {
    device.location.position.mocked = true;
    expect((await readLocation()).fix.mocked).toBe(true);
  });

  test('a permission request that fails in the background does not stop the punch', async () => {
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockRejectedValueOnce(new Error('Not attached to an Activity'));
    expect(await readLocation()).toEqual(noFix('timeout'));
  });
});

describeOn('ios', () => {
  test('the first refusal is final', async () => {
    device.location.answer = 'deny';
    expect(await readLocation()).toEqual(noFix('blocked'));
  });

  test('no signal is not mistaken for location being switched off', async () => {
    device.location.errorCode = 2;
    expect(await readLocation()).toEqual(noFix('timeout'));
  });

  test('coordinates marked as invalid are not a fix', async () => {
    device.location.position = {lat: 0, lng: 0, accuracyM: -1};
    expect(await readLocation()).toEqual(noFix('timeout'));
  });
});
