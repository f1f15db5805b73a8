import {expect, onTestFinished, test, vi} from 'vitest';
import {sweepExpired} from '../../src/accounts/sweep.ts';
import {createClient} from '../support/client.js';
import {PASSWORD, foundCompany} from '../support/company.js';
import {openLive} from '../support/live.js';
import {useServer} from '../support/server.js';

const DAY = 24 * 60;

const server = useServer();
const refresh = ({refreshToken}) =>
  server.guest.post('/auth/refresh', {refreshToken});
const renew = async (signIn) => (await refresh(signIn)).body;
const use = async ({accessToken, employee}) =>
  (await createClient(server.url, {accessToken, employee}).get('/me')).status;
const later = (minutes) => server.setClock(Date.now() + minutes * 60_000);

test('A5 refreshes that arrive together get one successor, and each a working access token', async () => {
  const first = await foundCompany(server);
  const [one, other] = await Promise.all([renew(first), renew(first)]);
  expect(one.refreshToken).not.toBe(first.refreshToken);
  expect(other.refreshToken).toBe(one.refreshToken);
  expect([await use(one), await use(other)]).toEqual([200, 200]);
});

test('A5 a refresh whose reply was lost can be repeated, however late', async () => {
  const first = await foundCompany(server);
  const lost = await renew(first);
  // The access token that was held all along shows nothing about the reply.
  expect(await use(first)).toBe(200);
  for (const minutes of [3, 59 * DAY, 59 * DAY]) {
    later(minutes);
    while (await sweepExpired(server.database));
    expect((await renew(first)).refreshToken).toBe(lost.refreshToken);
  }
  expect(await use(await renew(lost))).toBe(200);
});

test('A5 a late use of an earlier access token does not spend the token that came with it', async () => {
  const second = await renew(await foundCompany(server));
  await renew(second);
  expect(await use(second)).toBe(200);
  later(3);
  expect((await refresh(second)).status).toBe(200);
});

const SPENDINGS = {
  "its successor's access token": (next) => use(next).then(() => next),
  'its successor': renew,
};

test.each(Object.keys(SPENDINGS))(
  'A5 a token is spent by a use of %s, and ends its sign-in if shown over a minute later',
  async (way) => {
    const first = await foundCompany(server);
    const {email} = first.employee;
    const elsewhere = await server.guest.ok.post('/auth/login', {
      email,
      password: PASSWORD,
    });
    const live = await openLive(first);
    const newest = await SPENDINGS[way](await renew(first));
    expect((await refresh(first)).status).toBe(401);
    expect(await use(newest)).toBe(200);

    later(1.1);
    expect((await refresh(first)).status).toBe(401);
    expect(await use(newest)).toBe(401);
    expect((await refresh(newest)).status).toBe(401);
    expect(await live.closed).toBe(4401);
    expect(await use(elsewhere)).toBe(200);
  },
);

test('A5 only the first use of a refreshed access token writes', async () => {
  const next = await renew(await foundCompany(server));
  await use(next);
  const write = vi.spyOn(server.database, 'write');
  onTestFinished(() => write.mockRestore());
  expect(await use(next)).toBe(200);
  expect(write).not.toHaveBeenCalled();
});

test.each([1, 365])(
  'P23 an access token from a clock %i days ahead is refused afterwards, and its sign-in goes on',
  async (days) => {
    later(days * DAY);
    const ahead = await foundCompany(server);
    later(-days * DAY);
    expect(await use(ahead)).toBe(401);
    const right = await renew(ahead);
    expect(await use(right)).toBe(200);
    later(61 * DAY);
    expect((await refresh(right)).status).toBe(401);
  },
);
