import {expect, test} from 'vitest';
import {message} from '../src/messages/message.ts';

test('a date in a sentence is spelled out, in either language', () => {
  const dates = {from: '2027-03-02', to: '2027-12-31'};
  expect(message('en', 'leave_overlap', dates)).toContain(
    'from 2 March 2027 to 31 December 2027.',
  );
  expect(message('es', 'leave_overlap', dates)).toContain('2 de marzo de 2027');
});

test('what someone typed is quoted as it was', () => {
  expect(message('en', 'row_bad_date', {value: '2027-02-30'})).toContain(
    '“2027-02-30”',
  );
});
