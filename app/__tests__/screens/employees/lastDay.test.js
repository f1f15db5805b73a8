import {screen, waitFor} from '@testing-library/react-native';
import {addEmployee} from '../../../../server/test/support/company';
import {mondayTeam} from '../../../../server/test/support/workweek';
import {openApp, press, see, useServer} from '../../support/app';

const server = useServer();

const LAST_DAY = '2027-03-19';
const CONTESTED = /Last day: you both changed it/;
const REPLACES = 'This replaces the last day set for Mia Holm, 19 Mar 2027.';

/** Mia Holm, who has a report, and what another admin does to her record. */
async function leavingManager() {
  const {admin, manager} = await mondayTeam(server);
  const path = `/employees/${manager.id}`;
  return {
    admin,
    manager,
    path,
    open: () => openApp({as: admin, at: path.slice(1)}),
    read: () => admin.ok.get(path),
    schedule: (more) =>
      admin.ok.post(`${path}/deactivate`, {lastDay: LAST_DAY, ...more}),
  };
}

test('E6 an edit that deactivates asks about a last day set meanwhile, and theirs keeps the person active', async () => {
  const {open, read, schedule} = await leavingManager();
  await open();
  await press('Edit');
  await press('Active', 'switch');
  await schedule();
  await press('Save and deactivate');
  await see(CONTESTED);
  expect(screen.getByRole('radio', {name: /^Now/})).toBeChecked();
  await press(/19 Mar 2027/, 'radio');
  await press('Save my changes');
  await see('Saved');
  expect(await read()).toMatchObject({active: true, lastDay: LAST_DAY});
});

test('E6 "Now" does not become a last day that a live update brings', async () => {
  const {open, read, schedule, manager} = await leavingManager();
  const {push} = await open();
  await press(/^Deactivate/);
  await see(/They are signed out at once/);
  await schedule();
  await push({kind: 'employee_changed', refId: manager.id});
  await screen.findByText('Last day: 19 Mar 2027', {
    includeHiddenElements: true,
  });
  await press('Deactivate');
  await see(CONTESTED);
  await press('Save my changes');
  await see('Mia Holm was deactivated.');
  expect(await read()).toMatchObject({active: false, lastDay: '2027-03-01'});
});

test('E6 a last day that was called off meanwhile does not become "Now"', async () => {
  const {admin, path, open, read, schedule} = await leavingManager();
  await schedule({reassignTo: null});
  await open();
  await press('Change');
  await see(/They work as usual/);
  await admin.ok.post(`${path}/reactivate`, {callOff: true});
  await press('Schedule deactivation');
  await see(/Someone has called off this last day/);
  expect(await read()).toMatchObject({active: true, lastDay: null});
});

test('E9 a successor chosen meanwhile is shown and stays, and only admins read it', async () => {
  const {admin, manager, path, open, read, schedule} = await leavingManager();
  const {id} = await addEmployee(admin, {name: 'Xen Aho', role: 'manager'});
  await schedule();
  await open();
  await press('Change');
  await see(/They work as usual/);
  await schedule({reassignTo: id});
  await press('Schedule deactivation');
  await see(/Their reports go to changed from .* to Xen Aho/);
  await press('Save my changes');
  await waitFor(() => expect(screen.queryByText('When')).not.toBeOnTheScreen());
  expect((await read()).successor).toMatchObject({id, name: 'Xen Aho'});
  expect(await manager.ok.get(path)).not.toHaveProperty('successor');
});

test('E9 the edit form and a bulk deactivation name the last day that they replace', async () => {
  const {admin, open, schedule} = await leavingManager();
  await schedule();
  await open();
  await press('Edit');
  await press('Active', 'switch');
  expect(await see(REPLACES)).toHaveLength(1);

  await openApp({as: admin, at: 'employees'});
  await press('Select people');
  await press(/Mia Holm/, 'checkbox');
  await press('Deactivate');
  expect(await see(REPLACES)).toHaveLength(1);
});
