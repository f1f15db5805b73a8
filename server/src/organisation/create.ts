import type {Geofence, Language, WorkingHours} from '@hrms/core';
import type {Tx} from '../platform/database/scope';
import {toJson} from '../platform/database/tables/columns';
import {withGeofence} from './offices';

type Settings = WorkingHours & {name: string; geofence?: Geofence | null};

export const insertOrganisation = (
  {db, now, language}: {db: Tx; now: number; language: Language},
  {name, geofence, ...hours}: Settings,
) =>
  db.insert('organisations', [
    {
      name,
      hours: toJson({initial: hours, changes: []}),
      offices: toJson(withGeofence([], geofence, language)),
      version: 1,
      dueAt: null,
      createdAt: now,
    },
  ]);
