import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {useServer} from '../support/server.js';
import {openWorkplace, outcome} from './workplace.js';

const server = useServer();

test('a day takes 500 punches, and the next day starts afresh', async () => {
  const w = await openWorkplace(server);
  await w.work(Array(500).fill('2027-03-01 09:00'));
  expect(outcome(await w.punch('in', '2027-03-01 10:00'))).toEqual([
    422,
    'too_many_punches',
  ]);
  expect(outcome(await w.ask('2027-03-01', 'in', '08:00'))).toEqual([
    422,
    'too_many_punches',
  ]);
  expect((await w.punch('in', '2027-03-02 09:00')).status).toBe(201);
});

test('a day takes 50 correction requests, cancelled ones included', async () => {
  const w = await openWorkplace(server);
  w.at('2027-03-02 09:00');
  for (let count = 0; count < 50; count++) {
    const {body} = await w.ask('2027-03-01', 'in', '09:00');
    await w.employee.ok.post(`/corrections/${body.id}/cancel`);
  }
  expect(outcome(await w.ask('2027-03-01', 'in', '09:00'))).toEqual([
    422,
    'too_many_corrections',
  ]);
});

test('bulk approve takes 1,000 days', async () => {
  const {manager} = await openWorkplace(server);
  const approve = (length) =>
    manager.post('/attendance-days/bulk-approve', {
      ids: Array.from({length}, () => randomUUID()),
    });
  expect((await approve(1000)).body.skipped).toHaveLength(1000);
  expect((await approve(1001)).status).toBe(422);
});

test('the first and last months and dates that can be named get an answer', async () => {
  const w = await openWorkplace(server);
  for (const date of ['1900-01-01', '2199-12-31']) {
    const {id, status} = await w.day(date);
    expect(status).toBeNull();
    expect(outcome(await w.approve('attendance-days', id))).toEqual([
      409,
      'day_without_punches',
    ]);
    expect((await w.ask(date, 'in', '09:00')).status).toBe(422);
  }
});
