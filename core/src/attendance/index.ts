export * from './corrections';
export * from './geofence';
export * from './placement';
export * from './status';
export * from './tally';
export * from './team';
export * from './timesheet';
export * from './work-day';
