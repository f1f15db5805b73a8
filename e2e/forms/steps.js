import {button, see} from '../support/page.js';

export const CONFLICT = 'Someone else saved first';
export const STALE = 'This record has changed since you opened it';
export const NO_ANSWER = /cannot be reached|did not answer|No answer came/;

export const tap =
  (...names) =>
  async (page) => {
    for (const name of names) await button(page, name).last().click();
  };

/** For a sheet that says nothing on success: it closes, and the list shows the result. */
export const closesOn = (words) => async (page) => {
  await page.getByRole('dialog').first().waitFor({state: 'detached'});
  await see(page, words);
};

export const itemsOf = async (client, path) =>
  (await client.ok.get(path)).items;
