import fc from 'fast-check';
import {safeFileName} from 'services/device/fileNames';
import {newId} from 'services/device/id';

test('ids are version 4 UUIDs, and do not repeat', () => {
  const ids = Array.from({length: 10_000}, newId);
  const uuid =
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;
  expect(ids.filter((id) => !uuid.test(id))).toEqual([]);
  expect(new Set(ids).size).toBe(ids.length);
});

test.each([
  ['José Núñez 2026-03.pdf', 'José Núñez 2026-03.pdf'],
  ['.pdf', 'file.pdf'],
  ['..', 'file'],
  ['note\u202Efdp.exe', 'note fdp.exe'],
  ['two\r\nlines.csv', 'two lines.csv'],
])('the file name %j is saved as %j', (name, safe) => {
  expect(safeFileName(name)).toBe(safe);
});

test('any text makes one visible path segment that fits a file system and a URL', () => {
  const unit = fc.oneof(
    fc.string({unit: 'binary', maxLength: 3}),
    fc.constantFrom('/', '\\', '.', '..', ' ', '\0', '\ud83d', '.pdf'),
  );
  fc.assert(
    fc.property(fc.string({unit, maxLength: 200, size: 'max'}), (name) => {
      const safe = safeFileName(name);
      expect(safe).toMatch(/^[^./\\\0][^/\\\0]*$/);
      expect(Buffer.byteLength(safe)).toBeLessThanOrEqual(255);
      expect(() => encodeURIComponent(safe)).not.toThrow();
    }),
    {seed: 9},
  );
});
