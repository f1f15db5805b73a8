import {CONFLICT, STALE, closesOn, itemsOf, tap} from '../steps.js';

const DEPOT = {name: 'Depot', lat: 52.4, lng: 13.1, radiusM: 200};

const inSettings = {
  route: 'updateOrganisation',
  as: 'admin',
  at: 'settings',
  told: /^Saved$/,
  read: ({admin}) => admin.ok.get('/organisation'),
};

const changingSettings =
  (fields) =>
  ({admin}) =>
    admin.ok.patch('/organisation', fields);

const widenOffice = changingSettings({
  geofence: {lat: 52.52, lng: 13.405, radiusM: 500},
});

/** The rows of a list that is added to, edited and deleted from in a sheet. */
function listRows({
  noun,
  form,
  routes,
  path,
  list,
  record,
  type,
  theirs,
  taken,
  none,
}) {
  const shared = {
    as: 'admin',
    at: path,
    read: ({admin}) => itemsOf(admin, list),
  };
  const add = ({admin}) => admin.ok.post(`/${path}`, record);
  const existing = {
    ...shared,
    given: async (world) => ({added: await add(world)}),
    open: tap(new RegExp(record.name)),
  };
  const change = ({admin, added}) =>
    admin.ok.put(`/${path}/${added.id}`, {...added, ...theirs});
  return [
    {
      ...shared,
      name: `Add a ${noun}`,
      form,
      route: `add${routes}`,
      open: tap(`Add ${noun}`),
      type,
      press: 'Save',
      told: closesOn(record.name),
      stored: [record],
      meanwhile: {change: add, told: taken, stored: [record]},
    },
    {
      ...existing,
      name: `Edit a ${noun}`,
      route: `update${routes}`,
      type: {Name: 'Renamed'},
      press: 'Save',
      told: closesOn('Renamed'),
      stored: [{name: 'Renamed', version: 2}],
      meanwhile: {
        change,
        told: CONFLICT,
        stored: [{...record, ...theirs}],
        merged: [{...theirs, name: 'Renamed'}],
      },
    },
    {
      ...existing,
      name: `Delete a ${noun}`,
      route: `remove${routes}`,
      press: ['Delete', 'Delete'],
      told: closesOn(none),
      stored: [],
      meanwhile: {change, told: STALE, stored: [theirs]},
    },
  ];
}

export const settingRows = [
  {
    ...inSettings,
    name: 'Settings',
    form: 'screens/settings/SettingsScreen.tsx',
    type: {'Shift starts': '08:00'},
    press: 'Save',
    stored: {shiftStart: '08:00', version: 2},
    meanwhile: {
      change: changingSettings({workDays: [1, 2, 3, 4, 5, 6]}),
      told: CONFLICT,
      stored: {shiftStart: '09:00'},
      merged: {shiftStart: '08:00', workDays: [1, 2, 3, 4, 5, 6]},
    },
  },
  {
    ...inSettings,
    name: 'Add an office',
    form: 'screens/settings/components/StoredOfficeSheet.tsx',
    open: tap('Add office'),
    type: {'Office name': 'Depot', Latitude: '52.4', Longitude: '13.1'},
    press: 'Save location',
    stored: {offices: [{name: 'Main office'}, DEPOT]},
    meanwhile: {
      change: widenOffice,
      told: STALE,
      stored: {offices: [{radiusM: 500}]},
    },
  },
  {
    ...inSettings,
    name: 'Edit an office',
    open: tap(/^Main office/),
    type: {'Office name': 'Yard'},
    press: 'Save location',
    stored: {offices: [{name: 'Yard'}]},
    meanwhile: {
      change: widenOffice,
      told: CONFLICT,
      stored: {offices: [{name: 'Main office', radiusM: 500}]},
      merged: {offices: [{name: 'Yard', radiusM: 500}]},
    },
  },
  {
    ...inSettings,
    name: 'Remove an office',
    press: ['Remove Main office', 'Remove'],
    told: 'With no office',
    stored: {offices: []},
    meanwhile: {
      change: widenOffice,
      told: STALE,
      stored: {offices: [{radiusM: 500}]},
    },
  },
  ...listRows({
    noun: 'holiday',
    form: 'screens/holidays/components/HolidaySheet.tsx',
    routes: 'Holiday',
    path: 'holidays',
    list: '/holidays',
    record: {name: 'May Day', date: '2027-05-01'},
    type: {Name: 'May Day', Date: '2027-05-01'},
    theirs: {date: '2027-05-03'},
    taken: 'This date is already a holiday',
    none: 'No holidays in 2027',
  }),
  ...listRows({
    noun: 'leave type',
    form: 'screens/leave/components/LeaveTypeSheet.tsx',
    routes: 'LeaveType',
    path: 'leave-types',
    list: '/leave-types?archived=true',
    record: {name: 'Study', yearlyQuota: 5},
    type: {Name: 'Study', 'Days a year': '5'},
    theirs: {yearlyQuota: 8},
    taken: 'A leave type with this name exists already',
    none: 'No leave types yet',
  }),
];
