import {expect, test} from 'vitest';
import {findGaps} from './support/hermes.js';

test.each([
  ['new Intl.RelativeTimeFormat()', ['a.ts: Intl.RelativeTimeFormat']],
  ['crypto.subtle', ['a.ts: crypto']],
  ['globalThis.crypto?.randomUUID()', ['a.ts: randomUUID']],
  ['document.title', ['a.ts: document']],
  ["typeof document === 'object' && document.title", []],
  ['new Intl.Collator().compare(new URL(self.a), setTimeout)', []],
])('the check for what Hermes lacks reads %s as %j', (code, gaps) => {
  expect(findGaps([{code, file: 'a.ts', library: null}])).toEqual(gaps);
});
