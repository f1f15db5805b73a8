import {expect, test} from 'vitest';
import {foundTeam} from '../support/company.js';
import {useServer} from '../support/server.js';

const server = useServer();

test('E2 an empty code becomes the next free one', async () => {
  const {employee} = await foundTeam(server);
  expect(employee.employee.code).toBe('E002');
});
