/** Everyone who may have reports: those who may manage a record that does not exist. */
export const ANY_MANAGER = {managerFor: '00000000-0000-4000-8000-000000000000'};
