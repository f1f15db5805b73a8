import {createClient} from '../../server/test/support/client.js';
import {PASSWORD} from '../../server/test/support/company.js';
import {fill, link} from './page.js';

export const NEW_PASSWORD = 'walnut harbour violin';

export async function signIn(page, email, password = PASSWORD) {
  await fill(page, {'Work email': email, Password: password});
  await page.keyboard.press('Enter');
}

export const atHome = (page, home = 'Home') =>
  link(page, home)
    .waitFor()
    .then(() => page.locator('h1:visible').waitFor());

/** 200 where the password fits one organisation, and 409 where it fits several. */
export const signInStatus = async ({url}, email, password = PASSWORD) =>
  (await createClient(url).post('/auth/login', {email, password})).status;

export const fillOrganisation = (page, email) =>
  fill(page, {
    'Organisation name': 'Birch & Daughters',
    'Your name': 'Noor Birch',
    'Work email': email,
    Password: PASSWORD,
  });
