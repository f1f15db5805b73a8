import Clipboard from 'react-native/Libraries/Components/Clipboard/Clipboard';
import {copyText, shareText} from 'services/device/share';
import {device} from '../../support/device';
import {describeOnPhones} from '../../support/device/platforms';

const invite = 'Join us: https://hr.example.com/invite#ABCD-EFGH';

describeOnPhones(() => {
  test('an invite goes to the share sheet as text', async () => {
    expect(await shareText(invite)).toBe('shared');
    expect(device.shared).toMatchObject([{message: invite}]);
  });

  test('closing the share sheet is no error', async () => {
    device.dismissesShareSheet = true;
    expect(await shareText(invite)).toBe('cancelled');
  });

  test('an invite is copied', async () => {
    // React Native warns, once, that its clipboard will move to a package.
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    Clipboard.setString.mockClear();
    await copyText(invite);
    warn.mockRestore();
    expect(Clipboard.setString).toHaveBeenCalledWith(invite);
  });
});
