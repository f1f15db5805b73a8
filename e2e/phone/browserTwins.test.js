import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {createServer} from 'node:http';
import {build} from 'esbuild';
import {chromium} from 'playwright-core';
import {afterAll, afterEach, beforeAll, beforeEach, expect, test} from 'vitest';
import {findChromium} from '../support/site.js';
import {inApp} from './support/project.js';

const payslip = Buffer.from('%PDF-1.7 March');
const expired = {code: 'unauthenticated', message: 'Sign in again.'};
let browser, server, origin, context, page;

async function bundleTwins() {
  const {outputFiles} = await build({
    stdin: {
      contents: ['files', 'location', 'network', 'share']
        .map((name) => `export * from './${name}';`)
        .join(''),
      resolveDir: inApp('src/services/device'),
    },
    resolveExtensions: ['.web.ts', '.ts'],
    bundle: true,
    globalName: 'device',
    write: false,
  });
  return outputFiles[0].text;
}

beforeAll(async () => {
  const script = await bundleTwins();
  const answers = {
    '/device.js': (_, reply) => reply.end(script),
    '/stalled': (_, reply) => reply.write('%PDF'),
    '/payslip': ({headers}, reply) =>
      headers.authorization === 'Bearer fresh'
        ? reply.end(payslip)
        : reply.writeHead(401).end(JSON.stringify(expired)),
  };
  const home = (_, reply) =>
    reply.end('<!doctype html><body><script src="/device.js"></script>');
  server = createServer((request, reply) =>
    (answers[request.url] ?? home)(request, reply),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  origin = `http://127.0.0.1:${server.address().port}`;
  browser = await chromium.launch({
    executablePath: findChromium(),
  });
});

afterAll(async () => {
  await browser.close();
  server.close();
});

beforeEach(async () => {
  context = await browser.newContext();
  page = await context.newPage();
  await page.goto(origin);
});
afterEach(() => context.close());

/** Calls a picker, gives its dialog a file, and leaves the outcome in `picked`. */
async function pick(picker, file) {
  const opened = page.waitForEvent('filechooser');
  await page.evaluate(
    (name) => void (window.picked = window.device[name]('library')),
    picker,
  );
  const chooser = await opened;
  await (file
    ? chooser.setFiles(file)
    : chooser.element().dispatchEvent('cancel'));
}

const download = (url, token, timeoutMs = 30_000) =>
  page.evaluate((request) => window.device.downloadAndShare(request), {
    url,
    headers: {authorization: `Bearer ${token}`},
    fileName: 'Nómina 03/2026.pdf',
    mime: 'application/pdf',
    timeoutMs,
  });

test('the browser gives its position, or says that it is blocked', async () => {
  await context.grantPermissions([]);
  const read = () => page.evaluate(() => window.device.readLocation());
  expect(await read()).toEqual({fix: null, reason: 'blocked'});
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({latitude: 40.4, longitude: -3.7, accuracy: 25});
  expect((await read()).fix).toEqual({
    lat: 40.4,
    lng: -3.7,
    accuracyM: 25,
    mocked: false,
  });
});

test('a picked PDF goes into a form unchanged', async () => {
  await pick('pickPdf', {
    name: 'Baja médica.pdf',
    mimeType: 'application/pdf',
    buffer: payslip,
  });
  const part = await page.evaluate(async () => {
    const form = new FormData();
    window.device.appendFile(form, 'file', await window.picked);
    const file = form.get('file');
    return [file.name, file.type, await file.text()];
  });
  expect(part).toEqual(['Baja médica.pdf', 'application/pdf', String(payslip)]);
});

test('a cancelled picker gives nothing, and leaves nothing in the page', async () => {
  await pick('pickSpreadsheet', null);
  expect(await page.evaluate(() => window.picked)).toBeNull();
  expect(await page.locator('input').count()).toBe(0);
});

test('F1 a PNG of over 5 MB is scaled and sent as JPEG, on white', async () => {
  // Noise, which no format compresses well, above a clear strip.
  const png = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 2000,
      height: 1000,
    });
    const noise = new ImageData(2000, 900);
    noise.data.forEach((_, at) => (noise.data[at] = Math.random() * 256));
    canvas.getContext('2d').putImageData(noise, 0, 0);
    return canvas.toDataURL().split(',')[1];
  });
  const buffer = Buffer.from(png, 'base64');
  expect(buffer.length).toBeGreaterThan(5 * 1024 * 1024);
  await pick('pickPhoto', {name: 'scan.png', mimeType: 'image/png', buffer});
  const {sizeBytes, ...photo} = await page.evaluate(async () => {
    const {content, ...file} = await window.picked;
    const image = await createImageBitmap(content);
    const corner = new OffscreenCanvas(1, 1).getContext('2d');
    corner.drawImage(image, 0, 1 - image.height);
    return {
      ...file,
      size: [image.width, image.height],
      corner: [...corner.getImageData(0, 0, 1, 1).data],
    };
  });
  expect(photo).toEqual({
    name: 'scan.jpg',
    mime: 'image/jpeg',
    size: [1600, 800],
    corner: [255, 255, 255, 255],
  });
  expect(sizeBytes).toBeLessThan(5 * 1024 * 1024);
});

test('a photo that is none is reported', async () => {
  await pick('pickPhoto', {
    name: 'scan.jpg',
    mimeType: 'image/jpeg',
    buffer: payslip,
  });
  expect(
    await page.evaluate(() => window.picked.catch(({problem}) => problem)),
  ).toBe('unreadable');
});

test('only the payslip itself is saved: no refusal, and no half of a file', async () => {
  const saved = page.waitForEvent('download');
  expect(await download('/payslip', 'old')).toEqual({
    outcome: 'refused',
    status: 401,
    body: expired,
  });
  expect(await download('/stalled', 'fresh', 200)).toEqual({
    outcome: 'unreachable',
  });
  expect(await download('/payslip', 'fresh')).toEqual({outcome: 'delivered'});
  const file = await saved;
  expect(file.suggestedFilename()).toBe('Nómina 03 2026.pdf');
  expect(readFileSync(await file.path())).toEqual(payslip);
});

test('a browser without a share sheet copies the text', async () => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const result = await page.evaluate(async () => {
    delete Navigator.prototype.canShare;
    return [
      await window.device.shareText('ABCD-EFGH'),
      await navigator.clipboard.readText(),
    ];
  });
  expect(result).toEqual(['copied', 'ABCD-EFGH']);
});

test('losing and finding the network is told', async () => {
  await page.evaluate(() => {
    window.heard = [];
    window.device.watchConnection((online) => window.heard.push(online));
  });
  const heard = () => page.evaluate(() => window.heard);
  await context.setOffline(true);
  await expect.poll(heard).toEqual([true, false]);
  await context.setOffline(false);
  await expect.poll(heard).toEqual([true, false, true]);
});
