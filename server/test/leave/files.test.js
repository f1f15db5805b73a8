import {randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import {MAX_FILE_BYTES} from '@hrms/core';
import {expect, test} from 'vitest';
import {sweepUploads} from '../../src/files/store.ts';
import {upload} from '../support/client.js';
import {foundCompany, hire} from '../support/company.js';
import {JPEG, PNG, pdf, pdfOfSize} from '../support/files.js';
import {refusal, statusesOf, uploadBy, useLeaveTeam} from './support.js';

const team = useLeaveTeam();

const send = (content, name) =>
  team.employee.post('/files', upload(content, name));
const attach = (attachmentFileId) =>
  team.apply('2027-03-01', '2027-03-01', {attachmentFileId});
const addPayslip = async (content, fields) =>
  team.admin.post('/payslips', {
    employeeId: team.employee.id,
    year: 2026,
    month: 3,
    fileId: await uploadBy(team.admin, content),
    ...fields,
  });

async function storedFileIds() {
  const rows = await team.server.database.reader.kysely
    .selectFrom('files')
    .select('id')
    .where('orgId', '=', team.admin.employee.orgId)
    .execute();
  return rows.map(({id}) => id);
}

/** The statuses for the owner, their manager, an admin, a colleague and another organisation. */
async function whoCanRead(path) {
  const {admin, manager, employee, server} = team;
  const readers = [
    employee,
    manager,
    admin,
    await hire(admin),
    await foundCompany(server),
  ];
  return Promise.all(
    readers.map(async (reader) => (await reader.get(path)).status),
  );
}

test('F1 a file is judged by its content, not by its name', async () => {
  for (const [content, mime] of [
    [pdf(), 'application/pdf'],
    [JPEG, 'image/jpeg'],
    [PNG, 'image/png'],
  ]) {
    expect(await send(content, 'notes.txt')).toMatchObject({
      status: 201,
      body: {mime, sizeBytes: content.length},
    });
  }
  for (const content of [
    '',
    'plain text',
    '<html></html>',
    'GIF89a\0\0\0\0',
    PNG.subarray(0, 9),
    'PK\x03\x04',
  ]) {
    expect(await send(content, 'scan.pdf')).toMatchObject(
      refusal(415, 'file_wrong_type'),
    );
  }
});

test('F1 5 MB is 5 × 1024 × 1024 bytes', async () => {
  expect(await send(pdfOfSize(5_242_880))).toMatchObject({status: 201});
  expect(await send(pdfOfSize(5_242_881))).toMatchObject(
    refusal(413, 'file_too_large'),
  );
});

test('F1 a file is refused, not cut short, when its excess arrives on its own', async () => {
  async function* body() {
    yield Buffer.from(
      '--edge\r\ncontent-disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n',
    );
    yield pdfOfSize(MAX_FILE_BYTES);
    // A slow network, which lets the server read all that has come so far.
    await setTimeout(500);
    yield Buffer.from('more\r\n--edge--\r\n');
  }
  const {status} = await fetch(`${team.server.url}/files`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${team.employee.accessToken}`,
      'content-type': 'multipart/form-data; boundary=edge',
    },
    body: body(),
    duplex: 'half',
  });
  expect(status).toBe(413);
  expect(await storedFileIds()).toEqual([]);
});

test('F2 a request attaches only what its sender uploaded', async () => {
  for (const fileId of [await uploadBy(team.admin), randomUUID()]) {
    expect(await attach(fileId)).toMatchObject(refusal(422, 'file_unknown'));
  }
  expect(
    await addPayslip(pdf(), {fileId: await uploadBy(team.employee)}),
  ).toMatchObject(refusal(422, 'file_unknown'));
});

test('F2 an attachment is read by its owner and by those who may decide', async () => {
  const {body: request} = await attach(await uploadBy(team.employee, PNG));
  const path = `/leave-requests/${request.id}/attachment`;
  const {body, headers} = await team.manager.get(path);
  expect([body, headers.get('content-type'), request.attachmentMime]).toEqual([
    PNG,
    'image/png',
    'image/png',
  ]);
  expect(await whoCanRead(path)).toEqual([200, 200, 200, 403, 404]);
  expect(
    await team.employee.get(`/files/${request.attachmentFileId}`),
  ).toMatchObject({status: 404});
});

test('a request without an attachment has none to download', async () => {
  const {body} = await attach(null);
  expect(
    await team.employee.get(`/leave-requests/${body.id}/attachment`),
  ).toMatchObject({status: 404});
});

test('F1 a payslip downloads as the same bytes, as a PDF with a name that ends in .pdf', async () => {
  const {body: payslip} = await addPayslip(pdf('March'));
  const {body, headers} = await team.employee.get(
    `/payslips/${payslip.id}/file`,
  );
  expect(body).toEqual(pdf('March'));
  expect(headers.get('content-type')).toBe('application/pdf');
  expect(headers.get('content-disposition')).toMatch(/payslip-2026-03\.pdf"?$/);
  expect((await team.employee.ok.get('/notifications')).items).toMatchObject([
    {kind: 'payslip_uploaded', refId: payslip.id, date: '2026-03-01'},
  ]);
});

test('F1 a payslip is a PDF', async () => {
  expect(await addPayslip(PNG)).toMatchObject(refusal(415, 'payslip_not_pdf'));
});

test('F2 a payslip is read by its employee and the admins, and not by the manager', async () => {
  const {body} = await addPayslip(pdf());
  for (const path of [
    `/payslips/${body.id}/file`,
    `/payslips?employeeId=${body.employeeId}`,
  ]) {
    expect(await whoCanRead(path)).toEqual([200, 403, 200, 403, 404]);
  }
  expect((await team.manager.ok.get('/payslips')).items).toEqual([]);
});

test('a second payslip for a month needs confirming, and then the old file goes', async () => {
  const {body: first} = await addPayslip(pdf('first'));
  const download = () => team.employee.ok.get(`/payslips/${first.id}/file`);
  expect(await addPayslip(pdf('second'))).toMatchObject(
    refusal(409, 'payslip_exists'),
  );
  expect(await download()).toEqual(pdf('first'));

  const {body: replaced} = await addPayslip(pdf('third'), {replace: true});
  expect(await download()).toEqual(pdf('third'));
  expect((await team.employee.ok.get('/payslips')).items).toEqual([replaced]);
  expect(await storedFileIds()).not.toContain(first.fileId);
});

test('a replaced file stays while another payslip has it', async () => {
  const {body: march} = await addPayslip(pdf('same'));
  const {body: april} = await addPayslip(pdf(), {
    month: 4,
    fileId: march.fileId,
  });
  await addPayslip(pdf('new'), {replace: true});
  await addPayslip(pdf(), {month: 4, fileId: march.fileId, replace: true});
  expect(await team.employee.ok.get(`/payslips/${april.id}/file`)).toEqual(
    pdf('same'),
  );
});

test('of two racing payslips for one month, the second must be confirmed', async () => {
  expect(await statusesOf([addPayslip(pdf()), addPayslip(pdf())])).toEqual([
    201, 409,
  ]);
});

test('payslips are listed from the latest month', async () => {
  for (const [year, month] of [
    [2026, 9],
    [2025, 12],
    [2026, 10],
  ])
    await addPayslip(pdf(), {year, month});
  const page = await team.employee.ok.get('/payslips?limit=2');
  const rest = await team.employee.ok.get(
    `/payslips?cursor=${page.nextCursor}`,
  );
  expect([...page.items, ...rest.items].map(({month}) => month)).toEqual([
    10, 9, 12,
  ]);
});

test("E9 an admin can upload a leaver's last payslip", async () => {
  await team.admin.ok.post(`/employees/${team.employee.id}/deactivate`, {});
  expect(await addPayslip(pdf())).toMatchObject({status: 201});
});

test('unattached uploads are limited to 100 MB a person, and are cleared after a day', async () => {
  const {body: kept} = await attach(await uploadBy(team.employee));
  const large = pdfOfSize(MAX_FILE_BYTES);
  for (let count = 0; count < 20; count++) await uploadBy(team.employee, large);
  expect(await send(pdf())).toMatchObject(refusal(429, 'too_many_uploads'));

  await sweepUploads(team.server.database);
  expect(await storedFileIds()).toHaveLength(21);
  team.server.setClock('2026-12-15T10:00:00Z');
  await sweepUploads(team.server.database);
  expect(await storedFileIds()).toEqual([kept.attachmentFileId]);
  expect(await send(pdf())).toMatchObject({status: 201});
});

test('F3 the attachment of a cancelled request is its owner’s alone', async () => {
  const {body: request} = await attach(await uploadBy(team.employee));
  const path = `/leave-requests/${request.id}`;
  await team.employee.ok.post(`${path}/cancel`);
  expect(await whoCanRead(`${path}/attachment`)).toEqual([
    200, 403, 403, 403, 404,
  ]);
  expect(await team.manager.ok.get(path)).toMatchObject({
    attachmentFileId: null,
  });
});

test('F3 one person uploads 250 MB a year, and payslips do not count', async () => {
  const {admin, employee, server} = team;
  const large = pdfOfSize(MAX_FILE_BYTES);
  const spend = (person) =>
    server.database.write(({store}) =>
      store.kysely
        .insertInto('uploadTotals')
        .values({
          orgId: person.employee.orgId,
          ownerId: person.id,
          year: 2026,
          bytes: 48 * MAX_FILE_BYTES,
        })
        .execute(),
    );
  const attachAndCancel = async (by) => {
    const reply = await team.apply('2027-03-01', '2027-03-01', {
      by,
      attachmentFileId: await uploadBy(by, large),
    });
    if (reply.status === 201)
      await by.ok.post(`/leave-requests/${reply.body.id}/cancel`);
    return reply;
  };
  const full = refusal(413, 'upload_quota');

  await spend(employee);
  await attachAndCancel(employee);
  await uploadBy(employee, large);
  expect(await send(pdf())).toMatchObject(full);
  expect(await storedFileIds()).toHaveLength(2);

  await spend(admin);
  await attachAndCancel(admin);
  expect(await attachAndCancel(admin)).toMatchObject({status: 201});
  expect(await addPayslip(large)).toMatchObject({status: 201});
  expect(await attachAndCancel(admin)).toMatchObject(full);

  server.setClock('2027-01-01T09:00:00Z');
  expect(await send(pdf())).toMatchObject({status: 201});
});

test('F3 an admin deletes a payslip, with its file and its notice', async () => {
  const {admin, manager, employee} = team;
  const {body: payslip} = await addPayslip(pdf('For someone else'));
  const path = `/payslips/${payslip.id}`;
  expect(
    await statusesOf([employee.delete(path), manager.delete(path)]),
  ).toEqual([403, 403]);
  expect(await admin.delete(path)).toMatchObject({status: 204});

  expect(await employee.get(`${path}/file`)).toMatchObject({status: 404});
  expect((await employee.ok.get('/payslips')).items).toEqual([]);
  expect((await employee.ok.get('/notifications')).items).toEqual([]);
  expect(await storedFileIds()).toEqual([]);
  expect(await admin.delete(path)).toMatchObject({status: 404});
});

test('a payslip that was replaced meanwhile is neither deleted nor replaced unseen', async () => {
  const {body: seen} = await addPayslip(pdf('First'));
  const {body: current} = await addPayslip(pdf('Second'), {replace: true});
  const stale = {status: 409, body: {current}};
  expect(
    await team.admin.delete(`/payslips/${seen.id}?version=${seen.version}`),
  ).toMatchObject(stale);
  expect(
    await addPayslip(pdf('Third'), {replace: true, version: seen.version}),
  ).toMatchObject(stale);
  expect(await team.employee.ok.get(`/payslips/${seen.id}/file`)).toEqual(
    pdf('Second'),
  );
});

test('a payslip that took the place of a deleted one is not replaced unseen', async () => {
  const {body: seen} = await addPayslip(pdf('First'));
  await team.admin.ok.delete(`/payslips/${seen.id}`);
  const {body: current} = await addPayslip(pdf('Corrected'));
  const replacing = {replace: true, replacesId: seen.id, version: seen.version};
  expect(await addPayslip(pdf('Third'), replacing)).toMatchObject({
    status: 409,
    body: {current},
  });
});

test('a payslip that is sent again is stored and announced once', async () => {
  const fileId = await uploadBy(team.admin);
  const first = await addPayslip(pdf(), {fileId});
  expect(await addPayslip(pdf(), {fileId})).toMatchObject({
    status: 201,
    body: first.body,
  });
  expect((await team.employee.ok.get('/notifications')).items).toHaveLength(1);
});
