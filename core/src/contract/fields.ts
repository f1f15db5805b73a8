import * as z from 'zod';
import {isTimeZone} from '../calendar/zones';
import {cleanLine, cleanParagraph} from '../employees/text';
import {LANGUAGES} from '../messages/message';

export const MEGABYTE = 1024 * 1024;

export const id = z.guid('required').toLowerCase();
export const byId = z.object({id});
export const instant = z.iso.datetime();
export const year = z.int().min(1900).max(2199);
export const date = z.iso.date('bad_date').regex(/^(19|20|21)/, 'bad_date');
export const month = z
  .string()
  .regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/, 'bad_month');
export const clockTime = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'bad_time');
export const timeZone = z.string().max(64).refine(isTimeZone, 'bad_time_zone');
export const language = z.enum(LANGUAGES);
export const role = z.enum(['employee', 'manager', 'admin']);
export type Role = z.infer<typeof role>;

// Half a surrogate pair is no character, and no database stores it unchanged.
const UNSTORABLE = /[^\n\x20-\x7e\xa0-\ud7ff\ue000-\u{10ffff}]/u;

const text = (clean: (text: string) => string, max: number) =>
  z
    .string()
    .overwrite(clean)
    .max(max)
    .refine((value) => !UNSTORABLE.test(value), 'control_characters');

export const line = (max: number) => text(cleanLine, max);
export const paragraph = (max: number) => text(cleanParagraph, max);
export const filled = (field: z.ZodString) => field.min(1, 'required');

/** Text that may be left out (unchanged), or cleared with null or "". */
export const clearable = (field: z.ZodString) =>
  field
    .nullable()
    .overwrite((value) => value || null)
    .optional();

const ATOM = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+";
const LABEL = '[a-z0-9]+(?:-+[a-z0-9]+)*';

export const email = z
  .string()
  // Phone keyboards turn the apostrophe in k.o'neil@ into a curly one.
  .overwrite((value) => cleanLine(value).toLowerCase().replace(/’/g, "'"))
  .min(1, 'required')
  .max(254, {abort: true})
  .regex(
    new RegExp(`^${ATOM}(?:\\.${ATOM})*@(?:${LABEL}\\.)+${LABEL}$`),
    'bad_email',
  );

export const newPassword = z.string().min(10).max(256);

export const scheduleFields = {
  workDays: z
    .array(z.int().min(0).max(6))
    .min(1)
    .max(7)
    .overwrite((days) => [...new Set(days)].sort()),
  shiftStart: clockTime,
  shiftEnd: clockTime,
};

/** For `.check()` on any object that has the schedule's fields. */
export const shiftHasLength = z.refine<{
  shiftStart?: string;
  shiftEnd?: string;
}>(({shiftStart, shiftEnd}) => !shiftStart || shiftStart !== shiftEnd, {
  error: 'empty_shift',
  path: ['shiftEnd'],
});

export const schedule = z.object(scheduleFields).check(shiftHasLength);
export type Schedule = z.infer<typeof schedule>;

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** In a query string, where everything arrives as text. */
export const queryYear = z.coerce.number<number>().pipe(year);
export const queryFlag = z.union([z.boolean(), z.stringbool()]).default(false);
export const sheetFormat = z.enum(['csv', 'xlsx']).default('csv');

/** On an edit: the version that was read. Another's newer change is then kept (E6). */
export const guarded = {version: z.int().optional()};
export const guardedEdit = {
  ...guarded,
  /** Raises the version even if nothing changes, so that an earlier edit still on its way is refused. */
  supersede: z.boolean().optional(),
};
export type EditGuard = z.infer<z.ZodObject<typeof guardedEdit>>;
export const guardedQuery = z.object({
  version: z.coerce.number<number>().int().optional(),
});

/** On a create: an id made by the client, so that sending it again stores nothing. */
export const repeatable = {id: id.optional()};

export const paging = {
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
  cursor: z.string().max(4000).optional(),
};

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({items: z.array(item), nextCursor: z.string().nullable()});

/** A list whose first page also says how many rows there are. */
export const countedListOf = <Item extends z.ZodType>(item: Item) =>
  listOf(item).extend({total: z.int().optional()});

export const personRef = z.object({id, name: z.string(), code: z.string()});
export type PersonRef = z.infer<typeof personRef>;

export const refusal = z.looseObject({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  retryAfterSeconds: z
    .number()
    .optional()
    .describe(
      'On a 429 that only means busy: nothing was done, and the call can be sent again',
    ),
});
export type RefusalBody = z.infer<typeof refusal>;
