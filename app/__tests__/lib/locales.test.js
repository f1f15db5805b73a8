import {flattenObject, mapValues} from 'es-toolkit';
import * as en from 'locales/en/index';
import * as es from 'locales/es/index';

const placeholders = (texts) =>
  mapValues(flattenObject({...texts}), (text) =>
    [...new Set(text.match(/{{\w+/g))].sort(),
  );

test('every Spanish text has the placeholders of its English one', () => {
  expect(placeholders(es)).toEqual(placeholders(en));
});
