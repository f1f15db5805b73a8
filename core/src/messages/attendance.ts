export const attendanceMessages = {};
