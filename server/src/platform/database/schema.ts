import type {AttendanceTables} from './tables/attendance';
import type {LeaveTables} from './tables/leave';
import type {PeopleTables} from './tables/people';

export interface Schema extends PeopleTables, AttendanceTables, LeaveTables {
  migrations: {name: string};
}

/** The tables whose every row belongs to one organisation. */
export type OwnedTable = {
  [Table in keyof Schema]: Schema[Table] extends {orgId: string}
    ? Table
    : never;
}[keyof Schema];
