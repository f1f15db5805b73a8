import {expect} from 'vitest';
import {OFFICE} from '../../server/test/support/workweek.js';

export const AT_OFFICE = {
  latitude: OFFICE.lat,
  longitude: OFFICE.lng,
  accuracy: 10,
};

export const A_KILOMETRE_AWAY = {...AT_OFFICE, latitude: OFFICE.lat + 0.009};

const byRole = (role) => (page, name) =>
  page.getByRole(role, {name}).filter({visible: true});

export const tab = byRole('tab');
export const checkbox = byRole('checkbox');
export const group = byRole('group');

/** From now on, the paths of the API that a page calls, as `GET /home`. */
export function watchCalls(page) {
  const calls = [];
  page.on('request', (request) => {
    if (request.resourceType() !== 'xhr') return;
    calls.push(`${request.method()} ${new URL(request.url()).pathname}`);
  });
  return calls;
}

/** Waits until a page has fetched the code of its other screens, which ends in the service worker's registration. */
export async function preloaded(page) {
  await expect
    .poll(async () =>
      (await page.consoleMessages()).map((entry) => entry.text()).join('\n'),
    )
    .toContain('Service Worker registration blocked');
}
