import {chunk, range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {addEmployee, foundCompany} from '../../server/test/support/company.js';
import {button, heading} from '../support/page.js';
import {wheelTo} from '../support/scroll.js';
import {useSite} from '../support/site.js';

const site = useSite({mail: false});

const nameOf = (index) => `Worker ${String(index).padStart(3, '0')}`;

test('far down a list, a return reads only the pages in view, and the others as they come near', async () => {
  const admin = await foundCompany(site);
  const people = [];
  for (const batch of chunk(range(400), 20)) {
    const add = (index) => addEmployee(admin, {name: nameOf(index)});
    people.push(...(await Promise.all(batch.map(add))));
  }
  const page = await site.open('employees', {as: admin});
  // With no push, only the return can bring the rows up to date.
  await page.routeWebSocket('**/live', () => {});
  await page.reload();
  const row = button(page, /Worker 375/);
  await wheelTo(page, row, 700);
  const {y} = await row.boundingBox();
  await row.click();
  await heading(page, 'Worker 375').waitFor();
  for (const index of [376, 230]) {
    await admin.ok.post(`/employees/${people[index].id}/deactivate`, {});
  }

  const reads = [];
  page.on('request', (request) => {
    if (new URL(request.url()).pathname === '/employees') reads.push(request);
  });
  await button(page, 'Back').click();
  await button(page, /Worker 376.*Deactivated/).waitFor();
  expect((await row.boundingBox()).y).toBeCloseTo(y, -1);
  expect(reads.length).toBeLessThanOrEqual(4);

  await wheelTo(page, button(page, /Worker 230/), -500);
  await button(page, /Worker 230.*Deactivated/).waitFor();
});
