export const team = {
  search: 'Search the team',
  empty: 'Nobody here yet',
  emptyHint: 'Your people show here once they have accepted their invite.',
  noMatchHint: 'Try another search, or switch the filter off.',
  pick: 'Choose a person',
  pickHint: 'Their day shows here.',
};
