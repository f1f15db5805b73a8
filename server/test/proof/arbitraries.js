import fc from 'fast-check';
import * as z from 'zod';

const ODD_TEXT = [
  '',
  ' ',
  '\u0000',
  'a\u0000b',
  '\ud800',
  '\u202e',
  '😀'.repeat(300),
  'ﷺ'.repeat(200),
  'İß',
  '王',
  'e\u0301',
  '%',
  '_',
  '\\',
  '"',
  "'",
  '" OR "',
  '*',
  "'; drop table employees; --",
  '{{name}}',
  '$t(invalid)',
  '<script>',
  '=1+1',
  '\r\nBcc: x@example.com',
  '__proto__',
  'constructor',
  'null',
  'x'.repeat(3000),
];
const DATES = [
  '2027-03-01',
  '2027-02-26',
  '2027-03-28',
  '2027-10-31',
  '2027-12-31',
  '2028-02-29',
  '2027-02-30',
  '1900-01-01',
  '2199-12-31',
  '0000-00-00',
  '9999-12-31',
];
const PATTERNED = [
  '2027-03',
  '1900-01',
  '2199-12',
  '2027-13',
  '00:00',
  '02:30',
  '09:00',
  '23:59',
  '24:00',
  'ida@example.com',
  "k.o'neil@example.com",
];
const WORDS = [
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'UTC',
  'eli',
  'søren strauss',
  'jonh',
  'utf-16le',
  'a long enough phrase',
  'WyJhIiwiYiJd',
  'WyJhIl0',
  'WyIiLCIiLCIiXQ',
];
const NUMBERS = [0, -0, -1, 0.1, 1e-320, 2 ** 31, 2 ** 53, 1e308, -1e308];

const nested = (depth) =>
  Array.from({length: depth}).reduce((inner) => [inner], 1);

const anything = fc.oneof(
  fc.constantFrom(
    null,
    true,
    [],
    {},
    nested(1000),
    ...NUMBERS,
    ...ODD_TEXT,
    ...DATES,
  ),
  fc.jsonValue({maxDepth: 2}),
);

function fitting(schema, ids) {
  if (schema.const !== undefined) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const options =
    schema.anyOf ??
    schema.oneOf ??
    (Array.isArray(schema.type) &&
      schema.type.map((type) => ({...schema, type})));
  if (options)
    return fc.oneof(...options.map((option) => fitting(option, ids)));
  const {minimum: min = -1e6, maximum: max = 1e6} = schema;
  switch (schema.type) {
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.properties ?? {}).map(([key, each]) => [
            key,
            mostlyFitting(each, ids),
          ]),
        ),
        {requiredKeys: schema.required ?? []},
      );
    case 'array':
      return fc.array(mostlyFitting(schema.items, ids), {maxLength: 4});
    case 'string':
      if (schema.format === 'uuid')
        return fc.oneof(
          {weight: 9, arbitrary: fc.constantFrom(...ids)},
          fc.uuid(),
        );
      if (schema.format === 'date' || schema.allOf)
        return fc.constantFrom(...DATES);
      if (schema.pattern) return fc.constantFrom(...PATTERNED, ...DATES);
      return fc.oneof(
        fc.constantFrom(...ODD_TEXT, ...WORDS),
        fc.string({unit: 'binary'}),
        fc.string(),
      );
    case 'integer':
      return fc.integer({min, max});
    case 'number':
      return fc.double({min, max, noNaN: true});
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

const mostlyFitting = (schema, ids) =>
  fc.oneof({weight: 12, arbitrary: fitting(schema, ids)}, anything);

/**
 * Values for a schema of the contract: mostly of its shape, so that they reach
 * the rules, with extremes, odd text and wrong types among them.
 */
export const valuesFor = (schema, ids) =>
  schema
    ? mostlyFitting(
        z.toJSONSchema(schema, {io: 'input', unrepresentable: 'any'}),
        ids,
      )
    : fc.constant(undefined);

const cell = fc.oneof(
  fc.constantFrom(
    ...ODD_TEXT,
    ...DATES,
    ...PATTERNED,
    'ADMIN',
    'admin',
    'left',
    '03/04/24',
    '45000',
    'Mon-Fri',
    'Mia Holm',
  ),
  fc.string(),
);
const HEADERS = [
  'Code',
  'Role',
  'Manager',
  'Join date',
  'Status',
  'Last day',
  'Work days',
  'Shift start',
  'Shift end',
  'Language',
  'Phone',
  'Name',
  '',
];

const sheetText = fc
  .tuple(
    fc.subarray(HEADERS),
    fc.array(fc.tuple(fc.nat(5), fc.array(cell, {maxLength: 8})), {
      maxLength: 6,
    }),
    fc.constantFrom(',', ';', '\t'),
  )
  .map(([headers, rows, mark]) =>
    [
      ['Name', 'Email', ...headers],
      ...rows.map(([n, cells]) => [
        `Person ${n}`,
        `p${n}@example.com`,
        ...cells,
      ]),
    ]
      .map((row) => row.join(mark))
      .join('\n'),
  );

/** Sheets of odd cells, noise, and real files that are cut off or have bytes changed. */
export const filesLike = (samples) =>
  fc.oneof(
    sheetText.map((text) => Buffer.from(text)),
    fc.uint8Array({maxLength: 300}),
    fc
      .tuple(
        fc.constantFrom(...samples),
        fc.array(fc.tuple(fc.nat(), fc.nat(255)), {maxLength: 4}),
        fc.option(fc.nat()),
      )
      .map(([sample, changes, cut]) => {
        const bytes = Buffer.from(sample);
        for (const [at, value] of changes) bytes[at % bytes.length] = value;
        return cut === null ? bytes : bytes.subarray(0, cut % bytes.length);
      }),
  );

export const socketMessages = fc.oneof(
  anything.map((value) => JSON.stringify(value)),
  anything.map((accessToken) => JSON.stringify({accessToken})),
  fc.string({unit: 'binary'}),
  fc.uint8Array({maxLength: 2000}),
);
