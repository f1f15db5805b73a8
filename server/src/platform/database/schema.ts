import type {AttendanceTables} from './tables/attendance';
import type {CodeTables} from './tables/codes';
import type {FileTables} from './tables/files';
import type {LeaveTables} from './tables/leave';
import type {MailTables} from './tables/mail';
import type {NotificationTables} from './tables/notifications';
import type {PeopleTables} from './tables/people';
import type {SignInTables} from './tables/sign-ins';

export interface Schema
  extends
    PeopleTables,
    SignInTables,
    CodeTables,
    MailTables,
    NotificationTables,
    AttendanceTables,
    LeaveTables,
    FileTables {
  migrations: {name: string};
}

/** The tables whose every row belongs to one organisation. */
export type OwnedTable = {
  [Table in keyof Schema]: Schema[Table] extends {orgId: string}
    ? Table
    : never;
}[keyof Schema];
