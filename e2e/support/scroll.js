import {expect} from 'vitest';

const anyOnScreen = (elements) =>
  elements.some((element) => {
    const {top, bottom} = element.getBoundingClientRect();
    return bottom > 0 && top < innerHeight;
  });

/** Turns the wheel over a list, by `step` pixels at a time, until the row is in view. */
export async function wheelTo(page, row, step) {
  await page.mouse.move(page.viewportSize().width / 3, 500);
  const turn = async () => {
    await page.mouse.wheel(0, step);
    await page.evaluate(() => new Promise(requestAnimationFrame));
    return row.evaluateAll(anyOnScreen);
  };
  await expect.poll(turn, {interval: 20, timeout: 90_000}).toBe(true);
  await row.scrollIntoViewIfNeeded();
}
