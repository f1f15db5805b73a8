import * as z from 'zod';
import {
  date,
  filled,
  guardedEdit,
  id,
  instant,
  latitude,
  line,
  longitude,
  scheduleFields,
  shiftHasLength,
  timeZone,
} from './fields';
import type {RouteTable} from './route';

export const geofence = z.object({
  lat: latitude,
  lng: longitude,
  radiusM: z.int().min(10).max(100_000),
});
export type Geofence = z.infer<typeof geofence>;

/** One that is sent without an `id` keeps its id by its name (L7). */
export const office = geofence.extend({
  id: id.optional(),
  name: filled(line(100)),
});
export type SentOffice = z.infer<typeof office>;

const storedOffice = office.extend({id});
export type Office = z.infer<typeof storedOffice>;

export const organisationFields = {
  name: filled(line(200)),
  timeZone,
  ...scheduleFields,
  geofence: geofence.nullish(),
};

const organisation = z.object({
  ...organisationFields,
  id,
  geofence: geofence.nullable(),
  offices: z.array(storedOffice),
  /** Set while the zone and schedule shown here wait for that date (P13). */
  changesFrom: date.nullable(),
  /** The zone whose clocks the organisation follows today. */
  currentTimeZone: z.string(),
  /** Whether the server has a mail server to send invites through. */
  mailEnabled: z.boolean(),
  createdAt: instant,
  /** Rises when the name, hours or offices change. */
  version: z.int(),
});
export type Organisation = z.infer<typeof organisation>;

export const organisationRoutes = {
  getOrganisation: {
    method: 'GET',
    path: '/organisation',
    summary: "The caller's organisation",
    access: 'signed_in',
    reply: organisation,
  },
  updateOrganisation: {
    method: 'PATCH',
    path: '/organisation',
    summary: 'Change the name, time zone, schedule or offices',
    access: 'admin',
    queue: 'bulk',
    body: z
      .object({...organisationFields, offices: z.array(office).max(500)})
      .partial()
      .extend(guardedEdit)
      .check(shiftHasLength),
    reply: organisation,
  },
} as const satisfies RouteTable;
