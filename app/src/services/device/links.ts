import {Linking} from 'react-native';
import {mailUrl, phoneUrl} from './contactUrls';

/** False where no app takes the link, as on a tablet that cannot call. */
const succeeds = (opening: Promise<unknown>): Promise<boolean> =>
  opening.then(
    () => true,
    () => false,
  );

export const callPhone = (phone: string) =>
  succeeds(Linking.openURL(phoneUrl(phone)));

export const writeMail = (address: string) =>
  succeeds(Linking.openURL(mailUrl(address)));

export const canOpenSettings: boolean = true;

/** Opens this app's page in the phone's settings, where its permissions are. */
export const openSettings = () => succeeds(Linking.openSettings());
