import {expect, test} from 'vitest';
import {Tx} from '../../src/platform/database/scope.ts';
import {newId} from '../../src/platform/ids.ts';
import {refusal, statusesOf, useLeaveTeam} from './support.js';

const team = useLeaveTeam();

const storeCopies = ({id}, length) =>
  team.server.database.write(async (transaction) => {
    const db = new Tx(transaction, team.admin.employee.orgId);
    const row = await db
      .from('leaveRequests')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    await db.insert(
      'leaveRequests',
      Array.from({length}, () => ({...row, id: newId(), serial: newId()})),
    );
  });

test('a person makes at most 1,000 leave requests in a year, cancelled ones included', async () => {
  const {admin, manager, employee, apply} = team;
  const first = await team.pending('2027-03-01', '2027-03-01');
  await employee.ok.post(`/leave-requests/${first.id}/cancel`);
  await storeCopies(first, 998);
  const racing = ['2027-03-02', '2027-03-03', '2027-03-04'].map((date) =>
    apply(date, date),
  );
  expect(await statusesOf(racing)).toEqual([201, 429, 429]);

  const inbox = await manager.ok.get('/notifications');
  const reply = await apply('2027-03-05', '2027-03-05');
  expect(reply).toMatchObject(refusal(429, 'too_many_leave_requests'));
  expect(reply.body.message).toContain('within 365 days');
  expect(await manager.ok.get('/notifications')).toEqual(inbox);
  expect(await team.balance()).toMatchObject({pending: 1});

  const forThem = {by: admin, employeeId: employee.id};
  expect((await apply('2027-03-05', '2027-03-05', forThem)).status).toBe(201);
});
