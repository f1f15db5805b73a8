import {setImmediate} from 'node:timers/promises';
import {expect, test} from 'vitest';
import {FairQueue} from '../../src/platform/http/fair-queue.ts';

const levels = (member, group, node) => ({member, group, node});

/** Calls are named `group/member`, and run until `finish` ends the oldest. */
function queueWith(limits) {
  const queue = new FairQueue({
    waiting: levels(99, 99, 99),
    maxWaitMs: 60_000,
    ...limits,
  });
  const started = [];
  const ends = [];
  return {
    started,
    send(name) {
      const [group, member] = name.split('/');
      const refusal = (cause, limit) => new Error(`${cause} ${limit}`);
      return queue.run({group, member, refusal}, () => {
        started.push(name);
        return new Promise((end) => ends.push(end));
      });
    },
    async finish(times = 1) {
      for (let done = 0; done < times; done++) {
        ends.shift()();
        await setImmediate();
      }
    },
  };
}

test('groups take turns, and so do the members of each', async () => {
  const {send, finish, started} = queueWith({running: levels(1, 1, 1)});
  ['a/1', 'a/1', 'a/1', 'a/1', 'a/2', 'b/1', 'b/1'].forEach(send);
  await finish(7);
  expect(started).toEqual(['a/1', 'a/1', 'b/1', 'a/2', 'b/1', 'a/1', 'a/1']);
});

test('a member or a group at its limit leaves the room to others', async () => {
  const {send, finish, started} = queueWith({running: levels(1, 2, 3)});
  ['a/1', 'a/1', 'a/2', 'a/3', 'b/1', 'c/1'].forEach(send);
  expect(started).toEqual(['a/1', 'a/2', 'b/1']);
  await finish(6);
  expect(started.slice(3).sort()).toEqual(['a/1', 'a/3', 'c/1']);
});

test('a refusal names the share that is full, and takes no room', async () => {
  const {send, finish, started} = queueWith({
    running: levels(1, 1, 1),
    waiting: levels(1, 2, 3),
  });
  ['a/1', 'a/1', 'a/2', 'b/1'].forEach(send);
  await expect(send('a/1')).rejects.toThrow('member 1');
  await expect(send('a/3')).rejects.toThrow('group 2');
  await expect(send('c/1')).rejects.toThrow('node 3');
  await finish(4);
  void send('c/1');
  expect(started).toEqual(['a/1', 'a/1', 'b/1', 'a/2', 'c/1']);
});

test('a call that has waited too long is refused, and never runs', async () => {
  const {send, finish, started} = queueWith({
    running: levels(1, 1, 1),
    maxWaitMs: 10,
  });
  void send('a/1');
  await expect(send('a/2')).rejects.toThrow('wait');
  await finish();
  void send('a/3');
  expect(started).toEqual(['a/1', 'a/3']);
});
