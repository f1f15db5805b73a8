export const imports = {
  title: 'Import employees',
  hint: 'Add or update many people at once',
  step: 'Step {{number}} of {{steps}}',
  next: 'Continue',
  another: 'Import another file',
  unsure:
    'No answer came. The import was applied whole or not at all, so it is safe to try again.',
  changedSinceTry:
    'Your earlier try may have been applied, and records have changed. The new preview shows what is left to import.',
  noMail:
    'No mail server is set up. After the import, select people in the list to hand their invites over.',
  work: {
    sending: 'Sending the file…',
    reading: 'Reading and checking the rows…',
    applying: 'Saving the records…',
  },
  kind: {
    created: 'New',
    updated: 'Changed',
    unchanged: 'Unchanged',
    failed: 'Errors',
  },
  pick: {
    title: 'Choose a spreadsheet',
    choose: 'Choose a file',
    any: 'Use the file that you have',
    anyHint:
      'XLSX or CSV, from another HR product or your own, with a name and a work email for each person. Up to {{rows}} rows and {{megabytes}} MB.',
    match: 'Add and update in one go',
    matchHint:
      'People are matched by code, or else by email. Empty cells leave a record as it is.',
    safe: 'See everything first',
    safeHint: 'Nothing is saved, and nobody is mailed, until you say so.',
    template: 'No file yet?',
    templateHint:
      'Start from a template. Only the name and the email are needed.',
    xlsx: 'Excel template',
    csv: 'CSV template',
  },
  columns: {
    title: 'Check the columns',
    found_one: '{{total}} row found. Under each column are its first values.',
    found_other:
      '{{total}} rows found. Under each column are its first values.',
    ignore: 'Do not import',
    empty: 'Empty',
    sheet: 'Sheet',
    encoding: 'Text encoding',
    encodingHint: 'Change it if accents or letters look wrong above.',
  },
  dates: {
    title: 'Day or month first?',
    why: 'The dates in this file can be read in two ways. Your answer holds for all of them.',
    question: 'What does {{value}} mean?',
    dmy: 'Day first',
    mdy: 'Month first',
    impossible: 'No such date',
  },
  preview: {
    title: 'Review and import',
    apply_one: 'Import {{total}} person',
    apply_other: 'Import {{total}} people',
    nothing: 'The records already match this file. There is nothing to import.',
    failed_one:
      '{{total}} row has errors. Correct the file, or leave that row out.',
    failed_other:
      '{{total}} rows have errors. Correct the file, or leave those rows out.',
    skip: 'Leave out the rows with errors',
    download: 'Download rows with errors',
    deactivated_one: '{{total}} person will be deactivated.',
    deactivated_other: '{{total}} people will be deactivated.',
    newAdmins_one: '{{total}} person will become an admin.',
    newAdmins_other: '{{total}} people will become admins.',
    invite_one: 'Mail an invite to {{total}} person',
    invite_other: 'Mail invites to {{total}} people',
    inviteHint: 'You can also send them later, from the employee list.',
    ignored: 'Not imported: {{names}}',
    row: 'Row {{row}}',
    follows: 'Follows from other rows',
    more: 'Show more',
    rest: 'And {{total}} more.',
  },
  done: {
    title: 'Import complete',
    see: 'See employees',
    invited_one: '{{total}} invite is on its way.',
    invited_other: '{{total}} invites are on their way.',
    inviteLater:
      'Nobody has been invited yet. When you are ready, invite them all from the menu of the employee list.',
    skipped_one: '{{total}} row was left out. Correct it, and import it next.',
    skipped_other:
      '{{total}} rows were left out. Correct them, and import them next.',
  },
  export: {
    xlsx: 'Export to Excel',
    csv: 'Export as CSV',
    everyone: 'Everyone, leavers included',
    filtered: 'The people in the current search and filters',
    preparing: 'Preparing the file…',
    ready: 'The export is ready',
  },
};
