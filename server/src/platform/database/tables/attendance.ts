export type AttendanceTables = object;
