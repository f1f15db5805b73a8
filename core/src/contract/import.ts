import * as z from 'zod';
import {employeeFilters} from './employees';
import {MEGABYTE, queryFlag, sheetFormat} from './fields';
import type {RouteTable} from './route';

export const IMPORT_LIMITS = {
  megabytes: 20,
  unpackedMegabytes: 150,
  rows: 50_000,
  columns: 200,
  /** Deactivations, last days to come, rehires and demotions in one import. */
  turns: 5000,
  /** How many errors, and rows of each kind, a reply lists. */
  listedErrors: 1000,
  listedRows: 200,
};

/** What a column can hold. `inactive` is a yes or no that means "has left". */
export const IMPORT_FIELDS = [
  'code',
  'name',
  'firstName',
  'middleName',
  'lastName',
  'email',
  'role',
  'manager',
  'joinDate',
  'department',
  'jobTitle',
  'phone',
  'address',
  'language',
  'status',
  'inactive',
  'lastDay',
  'workDays',
  'shiftStart',
  'shiftEnd',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** These may be spread over several columns, which are joined. */
export const JOINED_FIELDS: string[] = ['lastName', 'address'];

const columnUse = z.enum([...IMPORT_FIELDS, 'ignore']);
export type ColumnUse = z.infer<typeof columnUse>;

const dateOrder = z.enum(['dmy', 'mdy']);
export type DateOrder = z.infer<typeof dateOrder>;

const chosenColumns = z
  .string()
  .max(12_000)
  .transform((text): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      return text;
    }
  })
  .pipe(z.record(z.string(), columnUse, 'import_bad_columns'));

const readingOptions = z.object({
  dateOrder: dateOrder.optional(),
  /** A WHATWG label, such as `windows-1250`. */
  encoding: z.string().max(40).optional(),
  sheet: z.string().max(100).optional(),
  /** JSON: a field, or `ignore`, for each header whose use is set by hand. */
  columns: chosenColumns.optional(),
});
export type ReadingOptions = z.output<typeof readingOptions>;

/** How a file was read. Refusals that a choice can settle carry it too. */
export const importLayout = z.object({
  /** Null for a workbook. */
  encoding: z.string().nullable(),
  sheet: z.string().nullable(),
  sheets: z.array(z.string()),
  rowCount: z.int(),
  columns: z.array(
    z.object({
      header: z.string(),
      use: columnUse,
      samples: z.array(z.string()),
    }),
  ),
});
export type ImportLayout = z.infer<typeof importLayout>;

/** With `ambiguous_dates`: a cell, and the date that it is in each order. */
export const dateExample = z.object({
  value: z.string(),
  dmy: z.string().nullable(),
  mdy: z.string().nullable(),
});
export type DateExample = z.infer<typeof dateExample>;

const rowError = z.object({
  row: z.int(),
  column: z.string().nullable(),
  message: z.string(),
});
export type RowError = z.infer<typeof rowError>;

const value = z.string().nullable();

const rowOutcome = z.object({
  /** Null for someone outside the file whose role or manager follows from it. */
  row: z.int().nullable(),
  outcome: z.enum(['created', 'updated', 'unchanged']),
  name: z.string(),
  email: z.string(),
  changes: z.array(z.object({field: z.string(), from: value, to: value})),
});
export type RowOutcome = z.infer<typeof rowOutcome>;

export const importReport = z.object({
  committed: z.boolean(),
  /** Stands for what the import would do. Send it with `commit` as `previewed`. */
  fingerprint: z.string(),
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** Rows with at least one error. */
  failed: z.int(),
  /** New and rehired people, who are invited if the admin says so. */
  invitable: z.int(),
  invited: z.int(),
  /** Among the updated. */
  deactivated: z.int(),
  /** People who become admins. */
  newAdmins: z.int(),
  errorCount: z.int(),
  errors: z.array(rowError),
  rows: z.array(rowOutcome),
  ignoredColumns: z.array(z.string()),
  ...importLayout.shape,
});
export type ImportReport = z.infer<typeof importReport>;

const ofFile = {
  method: 'POST',
  access: 'admin',
  upload: IMPORT_LIMITS.megabytes * MEGABYTE,
} as const;

const toFile = {method: 'GET', access: 'admin', reply: 'file'} as const;

export const importRoutes = {
  importEmployees: {
    ...ofFile,
    path: '/employees/import',
    queue: 'sheet',
    summary:
      'Preview a CSV or XLSX file of employees, or apply it whole with `commit`',
    query: readingOptions.extend({
      commit: queryFlag,
      invite: queryFlag,
      skipErrors: queryFlag,
      /** A preview's `fingerprint`. An import that would do anything else is refused with 409. */
      previewed: z.string().max(100).optional(),
    }),
    reply: importReport,
  },
  downloadImportErrors: {
    ...ofFile,
    path: '/employees/import/errors',
    queue: 'sheet',
    summary: "The file's rows that have errors, each with its causes",
    query: readingOptions.extend({format: sheetFormat}),
    reply: 'file',
  },
  downloadImportTemplate: {
    ...toFile,
    path: '/employees/import/template',
    summary: 'An empty sheet with the columns that an import reads',
    query: z.object({format: sheetFormat}),
  },
  exportEmployees: {
    ...toFile,
    path: '/employees/export',
    queue: 'sheet',
    summary: 'The employees that fit a filter, as a sheet that imports again',
    query: employeeFilters.extend({format: sheetFormat}),
  },
} as const satisfies RouteTable;
