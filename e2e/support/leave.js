import {readFileSync} from 'node:fs';
import {foundTeam} from '../../server/test/support/company.js';
import {button} from './page.js';

/** A team with annual leave, on Monday 1 March 2027. */
export async function foundLeaveTeam(site, type = {}) {
  await site.server.setClock('2027-03-01T08:00:00Z');
  const team = await foundTeam(site);
  const annual = await team.admin.ok.post('/leave-types', {
    name: 'Annual leave',
    yearlyQuota: 12,
    allowHalfDay: true,
    ...type,
  });
  const ask = (startDate, endDate) =>
    team.employee.ok.post('/leave-requests', {
      leaveTypeId: annual.id,
      startDate,
      endDate,
      reason: 'Family visit',
    });
  return {...team, annual, ask};
}

/** Taps days of March in the range picker, in either language. */
export async function pickDays(page, ...days) {
  await button(page, /^(Dates|Fechas):/).click();
  for (const day of days) {
    await page
      .getByRole('checkbox', {name: new RegExp(`, ${day} (March|de marzo)`)})
      .click();
  }
  await button(page, /^(Done|Listo)$/).click();
}

export async function chooseFile(page, label, name, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, label).click(),
  ]);
  await chooser.setFiles({name, buffer, mimeType: ''});
}

/** Presses a button, and gives what the browser then saves. */
export async function downloadFrom(page, label) {
  const [saved] = await Promise.all([
    page.waitForEvent('download'),
    button(page, label).click(),
  ]);
  return {
    name: saved.suggestedFilename(),
    bytes: readFileSync(await saved.path()),
  };
}
