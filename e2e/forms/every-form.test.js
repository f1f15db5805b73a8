import {readdirSync, readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {routes} from '@hrms/core';
import {expect, test} from 'vitest';
import {mondayTeam} from '../../server/test/support/workweek.js';
import {button, field, see} from '../support/page.js';
import {useSite} from '../support/site.js';
import {FORMS_LEFT_OUT, ROUTES_LEFT_OUT, ROWS} from './table.js';

const site = useSite();

const SOURCE = resolve(import.meta.dirname, '../../app/src');

const sources = readdirSync(SOURCE, {recursive: true})
  .filter((name) => /\.tsx?$/.test(name))
  .map((name) => ({name, text: readFileSync(resolve(SOURCE, name), 'utf8')}));

const sorted = (names) => [...new Set(names)].sort();

test('every form has a row, or a reason for having none', () => {
  const callers = sources.filter(({name}) => name !== 'lib/forms/useForm.ts');
  const forms = callers.flatMap(({name, text}) =>
    [...text.matchAll(/\buseForm\s*[(<]/g)].map(
      (_, index) => name + (index > 0 ? `#${index + 1}` : ''),
    ),
  );
  const walked = ROWS.flatMap(({form}) => form ?? []);
  expect(sorted([...walked, ...Object.keys(FORMS_LEFT_OUT)])).toEqual(
    sorted(forms),
  );
});

test('every route that the app writes to has a row, or a reason for having none', () => {
  const called = Object.keys(routes).filter(
    (name) =>
      routes[name].method !== 'GET' &&
      sources.some(({text}) => text.includes(`'${name}'`)),
  );
  const walked = ROWS.map(({route}) => route);
  expect(sorted([...walked, ...Object.keys(ROUTES_LEFT_OUT)])).toEqual(
    sorted(called),
  );
});

/** Matches a request's method and path, as in `POST /punches`. */
function lineOf({route}) {
  const {method, path} = routes[route];
  return new RegExp(`^${method} ${path.replace(/:\w+/g, '[^/]+')}$`);
}

/** A button can have the name of a field, as "Department" has among the bulk actions. */
const input = (page, label) =>
  field(page, label).and(page.locator('input, textarea'));

/** A new company, and the row's form in it, filled in and not yet sent. */
async function openForm(row, through) {
  const world = {site, ...(await mondayTeam(site.server))};
  Object.assign(world, await row.given?.(world));
  const page = await site.open(
    typeof row.at === 'string' ? row.at : row.at(world),
    {as: world[row.as], through},
  );
  await row.open?.(page, world);
  for (const [label, text] of Object.entries(row.type ?? {}))
    await input(page, label).fill(text);
  return {world, page};
}

/** The last button of a name is that of the sheet on top. */
async function press(page, names) {
  for (const name of [names].flat()) await button(page, name).last().click();
}

const send = (page, row) =>
  row.send ? row.send(page) : press(page, row.press);

const expectTold = (page, told) =>
  typeof told === 'function' ? told(page) : see(page, told);

/** Holds back the next call to the row's route until `change` is done, so that no live update can forestall it. */
async function overtake(page, row, change) {
  let changed;
  await page.route('**/*', async (route) => {
    const request = route.request();
    const line = `${request.method()} ${new URL(request.url()).pathname}`;
    if (!changed && lineOf(row).test(line)) {
      changed = change();
      await Promise.allSettled([changed]);
    }
    await route.continue();
  });
  await send(page, row);
  await expect.poll(() => changed !== undefined).toBe(true);
  await changed;
}

for (const row of ROWS) {
  test(`${row.name}: with its reply lost, it is saved once and says so`, async () => {
    const proxy = await site.proxy();
    const {world, page} = await openForm(row, proxy);
    await Promise.all([proxy.dropReply(lineOf(row)), send(page, row)]);
    if (row.again) {
      await expectTold(page, row.again.told);
      await press(page, row.again.press ?? row.press);
    }
    await expectTold(page, row.told);
    expect(await row.read(world, page)).toMatchObject(row.stored);
  });

  // Every row has one, or says why nothing can change under it.
  const {meanwhile} = row;
  if (typeof meanwhile === 'string') continue;

  test(`${row.name}: with its record changed meanwhile, it says what is stored`, async () => {
    const {world, page} = await openForm(row);
    await overtake(page, row, () => meanwhile.change(world));
    await expectTold(page, meanwhile.told);
    expect(await row.read(world, page)).toMatchObject(meanwhile.stored);
    for (const [label, text] of Object.entries(
      meanwhile.closes ? {} : (row.type ?? {}),
    ))
      expect(await input(page, label).inputValue(), label).toBe(text);
    if (!meanwhile.merged) return;
    await press(page, 'Save my changes');
    await expectTold(page, row.told);
    expect(await row.read(world, page)).toMatchObject(meanwhile.merged);
  });
}
