import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {refusal, statusesOf, uploadBy, useLeaveTeam} from '../leave/support.js';
import {foundCompany} from '../support/company.js';

const team = useLeaveTeam();

const FIRST_ID = '00000000-0000-4000-8000-000000000000';
const LAST_ID = 'ffffffff-ffff-4fff-8fff-ffffffffffff';

/** Each gives a body that differs with its number, from 1 to 4. */
const REQUESTS = {
  '/leave-requests': (number) => ({
    leaveTypeId: team.annual.id,
    startDate: `2027-03-0${number}`,
    endDate: `2027-03-0${number}`,
    reason: 'Dentist',
  }),
  '/corrections': (number) => ({
    date: `2026-12-0${number}`,
    type: 'in',
    time: '09:00',
    reason: 'Forgot',
  }),
};
const SETTINGS = {
  '/leave-types': (number) => ({name: `Type ${number}`, yearlyQuota: 5}),
  '/holidays': (number) => ({date: `2026-12-2${number}`, name: 'Closed'}),
};

const idsOf = async (client, path) =>
  (await client.ok.get(path)).items.map(({id}) => id);

describe.each(Object.entries({...REQUESTS, ...SETTINGS}))(
  'a create under %s',
  (path, bodyOf) => {
    const sender = () => (path in REQUESTS ? team.employee : team.admin);
    const send = (id, number = 1) =>
      sender().post(path, {...bodyOf(number), id});
    const stored = async () => ({
      ids: await idsOf(sender(), path),
      inbox: await idsOf(team.manager, '/notifications'),
    });

    test("takes the client's id, and a repeat stores nothing", async () => {
      const id = randomUUID();
      expect((await sender().get(`${path}/${id}`)).status).toBe(404);
      const {body} = await send(id);
      const before = await stored();
      expect(await send(id)).toMatchObject({status: 201, body: {...body, id}});
      expect(await stored()).toEqual(before);
      expect(await sender().ok.get(`${path}/${id}`)).toMatchObject(body);
    });

    test('with other content is refused, and gives what was saved', async () => {
      const {body: current} = await send(randomUUID());
      const before = await stored();
      expect(await send(current.id, 2)).toMatchObject({
        status: 409,
        body: {code: 'already_saved', current},
      });
      expect(await stored()).toEqual(before);
    });

    test('is stored once in a race', async () => {
      const [id, before] = [randomUUID(), await stored()];
      expect(await statusesOf([send(id), send(id), send(id)])).toEqual([
        201, 201, 201,
      ]);
      expect((await stored()).ids).toEqual([...before.ids, id]);
    });
  },
);

describe.each(Object.entries(REQUESTS))(
  'a request under %s',
  (path, bodyOf) => {
    test("with someone else's id shows nothing of theirs, also in a race", async () => {
      const sent = {...bodyOf(1), id: randomUUID()};
      const replies = await Promise.all(
        [team.employee, team.manager].map((by) => by.post(path, sent)),
      );
      expect(await statusesOf(replies)).toEqual([201, 409]);
      for (const {body} of replies.filter(({status}) => status === 409))
        expect(Object.keys(body).sort()).toEqual(['code', 'fields', 'message']);
    });

    test('that an admin made for one person is not passed off as made for another', async () => {
      const sent = {...bodyOf(1), id: randomUUID()};
      await team.admin.ok.post(path, {...sent, employeeId: team.employee.id});
      expect(await team.admin.post(path, sent)).toMatchObject(
        refusal(409, 'already_saved'),
      );
    });

    test('keeps its place in the lists and the queue, whatever its id', async () => {
      const ids = [LAST_ID, randomUUID(), FIRST_ID];
      for (const [index, id] of ids.entries())
        await team.employee.ok.post(path, {...bodyOf(index + 1), id});
      const queue =
        path === '/corrections' ? '/approvals/corrections' : '/approvals/leave';
      const {nextCursor} = await team.manager.ok.get(`${queue}?limit=1`);
      expect(
        await idsOf(team.manager, `${queue}?cursor=${nextCursor}`),
      ).toEqual(ids.slice(1));
      expect(await idsOf(team.admin, queue)).toEqual(ids);
      expect(await idsOf(team.employee, path)).toEqual(ids.toReversed());
    });
  },
);

test('leave with an attachment can be sent again', async () => {
  const fields = {
    id: randomUUID(),
    attachmentFileId: await uploadBy(team.employee),
  };
  const first = await team.pending('2027-03-01', '2027-03-02', fields);
  expect(await team.pending('2027-03-01', '2027-03-02', fields)).toEqual(first);
  expect(await team.balance()).toMatchObject({pending: 2});
});

test('a correction cannot take the id of a punch', async () => {
  const {id} = await team.employee.ok.post('/punches', {type: 'in'});
  const sent = {
    id,
    date: '2026-12-14',
    type: 'out',
    time: '10:00',
    reason: 'Forgot',
  };
  expect(await team.employee.post('/corrections', sent)).toMatchObject(
    refusal(409, 'id_taken'),
  );
});

test('leave types are listed as they were added, whatever their ids', async () => {
  await team.addType({name: 'Sick', id: FIRST_ID});
  expect(await idsOf(team.employee, '/leave-types')).toEqual([
    team.annual.id,
    FIRST_ID,
  ]);
});

test("another organisation's id is free, and shows nothing", async () => {
  const stranger = await foundCompany(team.server);
  const sent = {id: team.annual.id, name: 'Theirs', yearlyQuota: 1};
  expect(await stranger.ok.post('/leave-types', sent)).toMatchObject(sent);
  expect(await team.admin.ok.get(`/leave-types/${sent.id}`)).toEqual(
    team.annual,
  );
});
