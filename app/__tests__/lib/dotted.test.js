import {dotted} from 'lib/dotted';

test('parts are joined, and empty ones left out', () => {
  expect(dotted('E007', null, '', 'Sales')).toBe('E007 · Sales');
});

test.each(['رزق الصفار', 'דנה לוי'])(
  '%s leaves the date beside it whole',
  (name) => {
    expect(dotted(name, '1 Jan 2027')).toBe(
      `\u200e\u2068${name}\u2069 · 1 Jan 2027`,
    );
  },
);
