import {button, fill} from '../support/page.js';
import {DESK, PHONE} from '../support/site.js';

export const LOOKS = [
  {width: PHONE, scheme: 'light'},
  {width: DESK, scheme: 'dark'},
];

/** The sheet on top. */
export const sheet = (page) => page.getByRole('dialog').last();

export const radio = (page, name) =>
  page.getByRole('radio', {name, exact: true});

export const tick = (page, name) =>
  page.getByRole('checkbox', {name, exact: true}).click();

/** From the list. */
export async function addPerson(page, name, email) {
  await button(page, 'Add employee').click();
  await fill(page, {Name: name, 'Work email': email});
  await button(page, 'Save and invite').click();
}

/** Opens an invite link in a browser of its own, and chooses a password there. */
export async function acceptInvite(site, link, password, look) {
  const page = await site.open(link, look);
  await fill(page, {'New password': password});
  await button(page, 'Accept invite').click();
  return page;
}
