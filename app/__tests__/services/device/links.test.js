import {Linking} from 'react-native';
import {callPhone, openSettings, writeMail} from 'services/device/links';
import {describeOnPhones} from '../../support/device/platforms';

describeOnPhones(() => {
  beforeEach(() => Linking.openURL.mockResolvedValue(true));

  test.each([
    ['+34 (91) 555-01.00', 'tel:+34915550100'],
    ['(555) 010 0199 ext. 12', 'tel:5550100199'],
    ['Mobile: +91 98765 43210', 'tel:+919876543210'],
    ['*21*5550100#', 'tel:215550100'],
  ])('%s is dialled as %s', async (phone, url) => {
    expect(await callPhone(phone)).toBe(true);
    expect(Linking.openURL).toHaveBeenLastCalledWith(url);
  });

  test.each([
    ['ana+hr@example.com', 'mailto:ana%2Bhr@example.com'],
    ['a?bcc=b&body=c@example.com', 'mailto:a%3Fbcc%3Db%26body%3Dc@example.com'],
  ])('a mail to %s has that one recipient', async (address, url) => {
    await writeMail(address);
    expect(Linking.openURL).toHaveBeenLastCalledWith(url);
  });

  test('a tablet that cannot call says so', async () => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
    expect(await callPhone('5550100')).toBe(false);
  });

  test("the app's settings open", async () => {
    Linking.openSettings.mockReset().mockResolvedValue();
    expect(await openSettings()).toBe(true);
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
