// The migrations of release 0.1.0, as plain SQL. People's databases were made by
// them, so this file imports nothing and is never changed.

const WORDS = {
  sqlite: {
    text: 'text',
    int: 'integer',
    real: 'real',
    blob: 'blob',
    strict: 'strict',
    clustered: 'strict, without rowid',
    employeesKey: 'primary key (entry), unique',
  },
  postgres: {
    text: 'text collate "C"',
    int: 'bigint',
    real: 'double precision',
    blob: 'bytea',
    strict: '',
    clustered: '',
    employeesKey: 'primary key',
  },
};

const OF_EMPLOYEE =
  'foreign key ("orgId", "employeeId") references employees ("orgId", id)';

const UNINDEX_OLD = `
  insert into trigrams (trigrams, rowid, words)
    select 'delete', old.entry, old."searchText"
    where old.entry not in (select entry from unindexed);
  delete from unindexed where entry = old.entry;`;
const QUEUE_NEW = 'insert into unindexed values (new.entry);';

/**
 * Triggers keep the index in step with `employees`, whatever writes there. FTS5
 * writes a segment at every savepoint, which costs more than the record itself,
 * so rows enter it in batches; until then, every search checks them directly.
 */
const SQLITE_SEARCH = [
  `create virtual table trigrams using fts5 (words, content = '',
    tokenize = 'trigram case_sensitive 1', detail = none, columnsize = 0)`,
  'create table unindexed (entry integer primary key) strict',

  `create trigger employees_added after insert on employees begin ${QUEUE_NEW} end`,
  `create trigger employees_changed after update of "searchText" on employees
    begin ${UNINDEX_OLD} ${QUEUE_NEW} end`,
  `create trigger employees_removed after delete on employees begin ${UNINDEX_OLD} end`,
  `create trigger batch_full after insert on unindexed
    when (select count(*) from unindexed) >= 32 begin
    insert into trigrams (rowid, words)
      select entry, "searchText" from unindexed cross join employees using (entry);
    delete from unindexed;
  end`,

  // A word too short for a trigram is looked for in this index alone.
  'drop index employees_name',
  `create index employees_name on employees
    ("orgId", "sortKey", id, "searchText", status, role, department)`,
];

/** Without the extension, or the right to create it, a search reads every record. */
const POSTGRES_SEARCH = [
  `do $$ begin
    create extension if not exists pg_trgm;
    create index employees_search on employees using gin ("searchText" gin_trgm_ops)
      with (gin_pending_list_limit = 128);
  exception when insufficient_privilege or feature_not_supported
    or undefined_file or undefined_object then null;
  end $$`,
];

export function firstRelease(dialect: keyof typeof WORDS) {
  const {text, int, real, blob, strict, clustered, employeesKey} =
    WORDS[dialect];
  return {
    '001-people': [
      `create table organisations ("orgId" ${text} not null, name ${text} not null,
      hours ${text} not null, offices ${text} not null, version ${int} not null, "dueAt" ${int},
      "createdAt" ${int} not null, primary key ("orgId")) ${strict}`,
      `create index organisations_due on organisations ("dueAt") where "dueAt" is not null`,
      // The search index refers to rows by `entry`, since VACUUM may change a rowid.
      `create table employees ("orgId" ${text} not null, id ${text} not null, name ${text} not null,
      email ${text} not null, code ${text} not null, "codeKey" ${text} not null,
      "codePattern" ${text}, "codeNumber" ${int}, "sortKey" ${text} not null,
      "searchText" ${text} not null, role ${text} not null, status ${text} not null,
      "managerId" ${text}, department ${text}, "jobTitle" ${text}, phone ${text}, address ${text},
      language ${text} not null, "joinDate" ${text} not null, "lastDay" ${text}, handover ${text},
      "pastPeriods" ${text} not null, schedules ${text} not null, "acceptedAt" ${int},
      "correctedAt" ${int}, "passwordHash" ${text}, "inviteState" ${text} not null,
      "inviteError" ${text}, "inviteExpiresAt" ${int}, version ${int} not null,
      "createdAt" ${int} not null, entry ${int}, ${employeesKey} ("orgId", id)) ${strict}`,
      // Email first, because sign-in comes before the organisation is known.
      `create unique index employees_email on employees (email, "orgId")`,
      `create unique index employees_code on employees ("orgId", "codeKey")`,
      `create index employees_pattern on employees ("orgId", "codePattern", "codeNumber")`,
      `create index employees_leaving on employees ("orgId", "lastDay") where handover is not null`,
      `create index employees_name on employees ("orgId", "sortKey", id)`,
      `create index employees_manager on employees ("orgId", "managerId", "sortKey", id)`,
      // Without `status`, SQLite would look for the active admins among everyone.
      `create index employees_role on employees ("orgId", role, "sortKey", id, status)`,
      `create table history ("orgId" ${text} not null, "employeeId" ${text} not null,
      id ${text} not null, at ${int} not null, "actorId" ${text}, action ${text} not null,
      changes ${text} not null, primary key ("orgId", "employeeId", id), ${OF_EMPLOYEE})
      ${clustered}`,
      `create table notifications ("orgId" ${text} not null, "employeeId" ${text} not null,
      id ${text} not null, kind ${text} not null, "refId" ${text} not null,
      "actorName" ${text} not null, date ${text} not null, read ${int} not null,
      "createdAt" ${int} not null, primary key ("orgId", "employeeId", id), ${OF_EMPLOYEE})
      ${clustered}`,
      `create index notifications_unread on notifications ("orgId", "employeeId") where read = 0`,
    ],
    '002-accounts': [
      `create table tokens (hash ${text} not null, "orgId" ${text} not null, kind ${text} not null,
      "employeeId" ${text} not null, "signInId" ${text} not null, salt ${text}, "usedAt" ${int},
      "expiresAt" ${int} not null, primary key (hash), ${OF_EMPLOYEE}) ${clustered}`,
      `create index tokens_person on tokens ("orgId", "employeeId")`,
      `create index tokens_expiry on tokens ("expiresAt")`,
      `create table codes (hash ${text} not null, "orgId" ${text} not null, kind ${text} not null,
      "employeeId" ${text} not null, "expiresAt" ${int} not null, primary key (hash),
      ${OF_EMPLOYEE}) ${clustered}`,
      `create index codes_person on codes ("orgId", "employeeId")`,
      `create table mails ("orgId" ${text} not null, "employeeId" ${text} not null,
      id ${text} not null, kind ${text} not null, recipient ${text} not null,
      attempts ${int} not null, "dueAt" ${int} not null, "expiresAt" ${int} not null,
      primary key ("orgId", "employeeId", id), ${OF_EMPLOYEE}) ${clustered}`,
      `create index mails_due on mails ("dueAt")`,
      `create table devices ("orgId" ${text} not null, "employeeId" ${text} not null,
      "signInId" ${text} not null, token ${text} not null,
      primary key ("orgId", "employeeId", "signInId"), ${OF_EMPLOYEE}) ${strict}`,
      `create table attempts (key ${text} not null, count ${int} not null,
      "expiresAt" ${int} not null, primary key (key)) ${clustered}`,
    ],
    '003-search': dialect === 'sqlite' ? SQLITE_SEARCH : POSTGRES_SEARCH,
    '004-attendance': [
      `create table days ("orgId" ${text} not null, "employeeId" ${text} not null,
      date ${text} not null, "startedAt" ${int} not null, "endsAt" ${int} not null,
      "closesAt" ${int} not null, "incompleteAt" ${int}, decision ${text}, "decidedBy" ${text},
      comment ${text}, punches ${text} not null, primary key ("orgId", "employeeId", date),
      ${OF_EMPLOYEE}) ${clustered}`,
      // What waits for a decision. Without that column, SQLite would read the rows instead.
      `create index days_queue on days ("orgId", "startedAt", "employeeId", date, "closesAt",
      decision) where decision is null`,
      `create index days_undecided on days ("orgId", "employeeId", decision, "closesAt", "startedAt")
      where decision is null`,
      `create table corrections ("orgId" ${text} not null, id ${text} not null,
      "employeeId" ${text} not null, "requestedBy" ${text} not null, reason ${text} not null,
      status ${text} not null, "decidedBy" ${text}, "decidedAt" ${int}, comment ${text},
      "createdAt" ${int} not null, date ${text} not null, type ${text} not null,
      time ${text} not null, "nextDay" ${int} not null, at ${int} not null,
      primary key ("orgId", id), ${OF_EMPLOYEE}) ${strict}`,
      `create index corrections_person on corrections ("orgId", "employeeId", id)`,
      `create index "corrections_personStatus" on corrections ("orgId", "employeeId", status, id)`,
      `create index corrections_status on corrections ("orgId", status, id, "employeeId")`,
      `create unique index corrections_pending on corrections ("orgId", "employeeId", date, type)
      where status = 'pending'`,
    ],
    '005-leave': [
      `create table holidays ("orgId" ${text} not null, id ${text} not null, date ${text} not null,
      name ${text} not null, optional ${int} not null, primary key ("orgId", id)) ${strict}`,
      `create unique index holidays_date on holidays ("orgId", date)`,
      `create table "leaveTypes" ("orgId" ${text} not null, id ${text} not null,
      name ${text} not null, "yearlyQuota" ${real} not null, "pastQuotas" ${text},
      "allowHalfDay" ${int} not null, "requiresAttachment" ${int} not null,
      archived ${int} not null, primary key ("orgId", id)) ${strict}`,
      `create table "leaveRequests" ("orgId" ${text} not null, id ${text} not null,
      "employeeId" ${text} not null, "requestedBy" ${text} not null, reason ${text} not null,
      status ${text} not null, "decidedBy" ${text}, "decidedAt" ${int}, comment ${text},
      "createdAt" ${int} not null, "leaveTypeId" ${text} not null, "startDate" ${text} not null,
      "endDate" ${text} not null, "halfDay" ${int} not null, days ${real} not null,
      "attachmentFileId" ${text}, primary key ("orgId", id), ${OF_EMPLOYEE}) ${strict}`,
      `create index "leaveRequests_person" on "leaveRequests" ("orgId", "employeeId", id)`,
      `create index "leaveRequests_personStatus" on "leaveRequests" ("orgId", "employeeId", status,
      id)`,
      `create index "leaveRequests_status" on "leaveRequests" ("orgId", status, id, "employeeId")`,
      // Partial, or SQLite would also take it for one person's dates.
      `create index "leaveRequests_dates" on "leaveRequests" ("orgId", "endDate", "startDate")
      where status in ('pending', 'approved')`,
      `create index "leaveRequests_type" on "leaveRequests" ("orgId", "leaveTypeId")`,
      `create table "leaveDays" ("orgId" ${text} not null, "employeeId" ${text} not null,
      date ${text} not null, "requestId" ${text} not null, "leaveTypeId" ${text} not null,
      amount ${real} not null, approved ${int} not null, primary key ("orgId", "employeeId", date),
      ${OF_EMPLOYEE}) ${clustered}`,
      `create index "leaveDays_date" on "leaveDays" ("orgId", date)`,
      // The data is last, so that SQLite reads the other columns without passing over it.
      `create table files ("orgId" ${text} not null, id ${text} not null, "ownerId" ${text} not null,
      mime ${text} not null, "sizeBytes" ${int} not null, uses ${int} not null,
      "createdAt" ${int} not null, data ${blob} not null, primary key ("orgId", id)) ${strict}`,
      `create index files_unused on files ("orgId", "ownerId") where uses = 0`,
      `create table payslips ("orgId" ${text} not null, id ${text} not null,
      "employeeId" ${text} not null, period ${text} not null, "fileId" ${text} not null,
      "uploadedAt" ${int} not null, primary key ("orgId", id), ${OF_EMPLOYEE}) ${strict}`,
      `create unique index payslips_month on payslips ("orgId", "employeeId", period)`,
    ],
    '006-counts': [
      `create index employees_groups on employees ("orgId", department, "jobTitle", status, role)`,
      `drop index days_undecided`,
      `create index days_undecided on days ("orgId", "employeeId", decision, "closesAt", "startedAt",
      "incompleteAt", date) where decision is null`,
      // No punch adds to this one.
      `create index days_troubled on days ("orgId", "employeeId", date, decision, "incompleteAt")
      where decision = 'rejected' or (decision = 'approved' and "incompleteAt" is not null)`,
      `create index "leaveDays_pending" on "leaveDays" ("orgId", "employeeId", date, "requestId",
      approved) where approved = 0`,
    ],
  };
}
