import {once} from 'node:events';
import {writeFileSync} from 'node:fs';
import {createServer} from 'node:http';
import {downloadAndShare, wipeDownloads} from 'services/device/files';
import {device} from '../../support/device';
import {describeOnPhones} from '../../support/device/platforms';

const payslip = Buffer.from('%PDF-1.7 March');
const expired = {code: 'unauthenticated', message: 'La sesión ha caducado.'};

const answers = {
  '/payslip': ({headers}, reply) =>
    headers.authorization === 'Bearer fresh'
      ? reply.end(payslip)
      : reply.writeHead(401).end(JSON.stringify(expired)),
  '/proxy-error': (_, reply) =>
    reply.writeHead(502).end('<h1>Bad gateway</h1>'),
  '/stalled': (_, reply) => reply.write('%PDF'),
  '/cut-off': (_, reply) => reply.write('%PDF', () => reply.destroy()),
};
const server = createServer((request, reply) =>
  answers[request.url](request, reply),
);

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

const download = (path, changes) =>
  downloadAndShare({
    url: `http://127.0.0.1:${server.address().port}${path}`,
    headers: {authorization: 'Bearer fresh'},
    fileName: 'Payslip March.pdf',
    mime: 'application/pdf',
    timeoutMs: 15_000,
    ...changes,
  });

function expectNothingSharedOrKept() {
  expect(device.shared).toEqual([]);
  expect(device.cachedFiles()).toEqual([]);
}

describeOnPhones(() => {
  test('a payslip is downloaded and handed to the share sheet', async () => {
    expect(await download('/payslip')).toEqual({outcome: 'delivered'});
    expect(device.shared).toMatchObject([
      {type: 'application/pdf', bytes: payslip},
    ]);
    expect(device.cachedFiles()).toEqual(['Payslip March.pdf']);
  });

  test('closing the share sheet is no error', async () => {
    device.dismissesShareSheet = true;
    expect(await download('/payslip')).toEqual({outcome: 'delivered'});
  });

  test('an expired token is reported, not shared, and a fresh one gets the payslip', async () => {
    const headers = {authorization: 'Bearer old'};
    expect(await download('/payslip', {headers})).toEqual({
      outcome: 'refused',
      status: 401,
      body: expired,
    });
    expectNothingSharedOrKept();
    await download('/payslip');
    expect(device.shared).toMatchObject([{bytes: payslip}]);
  });

  test("a proxy's error page is a refusal without a message", async () => {
    expect(await download('/proxy-error')).toEqual({
      outcome: 'refused',
      status: 502,
      body: null,
    });
    expectNothingSharedOrKept();
  });

  test.each([
    ['stalls', '/stalled', 100],
    ['is cut off', '/cut-off', 15_000],
  ])(
    'a download that %s shares no half of a file',
    async (_, path, timeoutMs) => {
      expect(await download(path, {timeoutMs})).toEqual({
        outcome: 'unreachable',
      });
      expectNothingSharedOrKept();
    },
  );

  test('without a network the server is unreachable', async () => {
    device.setOnline(false);
    expect(await download('/payslip')).toEqual({outcome: 'unreachable'});
    expectNothingSharedOrKept();
  });

  test.each([
    ['Nómina #3 al 100%.pdf', 'Nómina #3 al 100%.pdf'],
    ['../../databases/AsyncStorage', 'databases AsyncStorage'],
    [`${'給'.repeat(300)}.pdf`, `${'給'.repeat(60)}.pdf`],
  ])(
    'a name that someone typed is safe to save under (%#)',
    async (fileName, saved) => {
      await download('/payslip', {fileName});
      expect(device.shared).toMatchObject([{bytes: payslip}]);
      expect(device.cachedFiles()).toEqual([saved]);
    },
  );

  test("A7 signing out removes downloaded payslips, and leaves the system's own cache", async () => {
    writeFileSync(`${device.folder('cache/http-cache')}/journal`, '');
    await Promise.all([download('/payslip'), download('/payslip')]);
    expect(device.cachedFiles()).toHaveLength(3);
    await wipeDownloads();
    expect(device.cachedFiles()).toEqual(['journal']);
  });
});
