import {resolve} from 'node:path';
import axe from 'axe-core';
import {expect} from 'vitest';

// Screens further down the stack stay in the page, hidden, so only what is visible counts.
const visible = (locator) => locator.filter({visible: true});

const byRole = (role) => (page, name) =>
  visible(page.getByRole(role, {name, exact: typeof name === 'string'}));

export const button = byRole('button');
export const heading = byRole('heading');

/** A menu entry, whose name may end in its badge's count. */
export const link = (page, name) =>
  byRole('link')(
    page,
    typeof name === 'string' ? new RegExp(`^${name}( ?\\d+\\+?)?$`) : name,
  );

/** A text, date or time input. A picker is a `button` named "Label: value". */
export const field = (page, label) =>
  visible(page.getByLabel(label, {exact: true}));

export const text = (page, words) => visible(page.getByText(words)).first();

/** Waits until the words are on screen. */
export const see = (page, words) => text(page, words).waitFor();

/** Fills in fields, given by their labels. */
export async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) {
    await field(page, label).fill(value);
  }
}

/** Waits for sheets to fade in. A spinner never finishes, so it is left out. */
const settled = (page) =>
  page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        (each) =>
          each.playState !== 'running' ||
          each.effect.getTiming().iterations === Infinity,
      ),
  );

/** Saves a picture as `e2e/output/NAME.png`, and has axe-core check the screen. */
export async function inspect(page, name) {
  await settled(page);
  await page.screenshot({
    path: resolve(import.meta.dirname, `../output/${name}.png`),
  });
  if (!(await page.evaluate(() => 'axe' in globalThis)))
    await page.evaluate(axe.source);
  const {violations} = await page.evaluate(() =>
    globalThis.axe.run({preload: false, resultTypes: ['violations']}),
  );
  const found = violations.flatMap(({id, nodes}) =>
    nodes.map(({html}) => `${id}: ${html.slice(0, 300)}`),
  );
  expect.soft(found, `Accessibility of ${name}`).toEqual([]);
}
