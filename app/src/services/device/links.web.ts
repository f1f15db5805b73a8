import {mailUrl, phoneUrl} from './contactUrls';

/** A browser does not tell whether any program took the link. */
async function open(url: string): Promise<boolean> {
  window.location.assign(url);
  return true;
}

export const callPhone = (phone: string) => open(phoneUrl(phone));

export const writeMail = (address: string) => open(mailUrl(address));

/** No page may open the browser's own settings. */
export const canOpenSettings: boolean = false;

export const openSettings = async (): Promise<boolean> => false;
