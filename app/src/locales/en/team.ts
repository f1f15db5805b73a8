export const team = {
  search: 'Search the team',
  empty: 'Nobody here yet',
  emptyHint: 'People show here once they report to you and have joined.',
  noMatchHint: 'Try another search, or switch the filter off.',
  pick: 'Choose a person',
  pickHint: 'Their day shows here.',
};
