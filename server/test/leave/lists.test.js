import {expect, test} from 'vitest';
import {allPages} from '../attendance/workplace.js';
import {useLeaveTeam} from './support.js';

const team = useLeaveTeam();

test.each(['/holidays?year=2027', '/leave-types?archived=false'])(
  '%s comes whole, or in pages of the limit given',
  async (path) => {
    for (const date of ['2027-05-01', '2027-01-01', '2027-12-25'])
      await team.addHoliday(date);
    for (const name of ['Sick', 'Study']) await team.addType({name});
    const {employee} = team;
    const {items, nextCursor} = await employee.ok.get(path);
    expect([items.length, nextCursor]).toEqual([3, null]);
    expect((await employee.ok.get(`${path}&limit=2`)).items).toHaveLength(2);
    expect(await allPages(employee, `${path}&limit=2`)).toEqual(items);
  },
);
