import {beforeEach} from 'vitest';
import {upload} from '../support/client.js';
import {foundTeam} from '../support/company.js';
import {pdf} from '../support/files.js';
import {useServer} from '../support/server.js';

export const uploadBy = async (client, content = pdf()) =>
  (await client.ok.post('/files', upload(content))).id;

/**
 * For each test, a new team with 12 days of annual leave a year. It is Monday
 * 14 December 2026; 1 March 2027 is a Monday too.
 */
export function useLeaveTeam() {
  const server = useServer();
  const team = {server};

  team.addType = (fields) =>
    team.admin.ok.post('/leave-types', {
      name: 'Annual',
      yearlyQuota: 12,
      ...fields,
    });
  team.addHoliday = (date, fields) =>
    team.admin.ok.post('/holidays', {date, name: 'Founders Day', ...fields});
  team.apply = (startDate, endDate, {by = team.employee, ...fields} = {}) =>
    by.post('/leave-requests', {
      leaveTypeId: team.annual.id,
      startDate,
      endDate,
      reason: 'Family visit',
      ...fields,
    });
  team.pending = async (...request) => {
    const {status, body} = await team.apply(...request);
    if (status !== 201) throw new Error(JSON.stringify(body));
    return body;
  };
  team.decide = ({id}, decision = {status: 'approved'}, by = team.manager) =>
    by.post(`/leave-requests/${id}/decision`, decision);
  team.approved = async (...request) =>
    (await team.decide(await team.pending(...request))).body;
  team.reread = ({id}) => team.admin.ok.get(`/leave-requests/${id}`);
  team.balance = async (year = 2027, {id} = team.employee) =>
    (await team.admin.ok.get(`/leave-balances?year=${year}&employeeId=${id}`))
      .items[0];

  beforeEach(async () => {
    server.setClock('2026-12-14T09:00:00Z');
    Object.assign(team, await foundTeam(server));
    team.annual = await team.addType({allowHalfDay: true});
  });
  return team;
}

export const refusal = (status, code) => ({status, body: {code}});

export const statusesOf = async (calls) =>
  (await Promise.all(calls)).map(({status}) => status).sort();
