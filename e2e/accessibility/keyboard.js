import {expect} from 'vitest';

const MOST_TABS = 80;

const hasFocus = (locator) =>
  locator.evaluate((element) => element.contains(document.activeElement));

/** A control has a ring of its own; a field's is on the box around it. */
const showsFocus = (locator) =>
  locator.evaluate((element) => {
    if (!element.matches('input, textarea')) {
      return getComputedStyle(element).outlineStyle !== 'none';
    }
    return parseFloat(getComputedStyle(element.parentElement).outlineWidth) > 0;
  });

export async function expectFocusOn(locator) {
  await expect.poll(() => hasFocus(locator)).toBe(true);
}

/** Presses Tab until the control has the focus, which must show. */
async function tabTo(locator) {
  await locator.waitFor();
  for (let tabs = 0; !(await hasFocus(locator)); tabs++) {
    if (tabs === MOST_TABS) throw new Error(`Tab never reaches ${locator}`);
    await locator.page().keyboard.press('Tab');
  }
  await expect.poll(() => showsFocus(locator)).toBe(true);
}

export async function press(locator, key = 'Enter') {
  await tabTo(locator);
  await locator.page().keyboard.press(key);
}

export async function type(locator, words) {
  await tabTo(locator);
  await locator.page().keyboard.type(words);
}

/** Goes round a sheet in both directions, and never leaves it. */
export async function expectFocusHeld(sheet) {
  await expectFocusOn(sheet);
  const stops = await sheet
    .locator('button, input, textarea, [tabindex]')
    .count();
  for (const key of ['Tab', 'Shift+Tab']) {
    for (let step = 0; step <= stops; step++) {
      await sheet.page().keyboard.press(key);
      await expectFocusOn(sheet);
    }
  }
}
