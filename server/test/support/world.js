import {createClient, upload} from './client.js';
import {PASSWORD, addEmployee, foundTeam, hire} from './company.js';
import {pdf} from './files.js';

export const uploadPdf = async (person) =>
  (await person.ok.post('/files', upload(pdf(), 'paper.pdf'))).id;

/**
 * A company on Monday 1 March 2027 with one of everything, all about `employee`:
 * a closed day, a pending correction and leave request, and a payslip.
 */
export async function buildWorld(server) {
  await server.setClock('2027-03-01T08:00:00Z');
  const {admin, manager, employee} = await foundTeam(server, {
    geofence: {lat: 52.52, lng: 13.405, radiusM: 200},
  });
  const [colleague, otherManager, leaver, invited] = await Promise.all([
    hire(admin, {name: 'Cy Dahl'}),
    hire(admin, {name: 'Uma Ek', role: 'manager'}),
    hire(admin, {name: 'Lev Gone'}),
    addEmployee(admin, {
      name: 'Søren Strauß',
      managerId: manager.id,
      phone: '+49 151 0000004',
    }),
  ]);
  await admin.ok.post(`/employees/${leaver.id}/deactivate`);
  await employee.ok.post('/punches', {
    type: 'in',
    lat: 52.5201,
    lng: 13.4051,
    accuracyM: 12.5,
  });
  await server.setClock('2027-03-01T16:30:00Z');
  await employee.ok.post('/punches', {type: 'out'});

  const leaveType = await admin.ok.post('/leave-types', {
    name: 'Annual',
    yearlyQuota: 12.5,
    allowHalfDay: true,
  });
  const attachmentFileId = await uploadPdf(employee);
  const world = {
    admin,
    manager,
    employee,
    colleague,
    otherManager,
    leaver,
    invited,
    leaveType,
    day: (await employee.ok.get('/attendance-days?month=2027-03')).items[0],
    holiday: await admin.ok.post('/holidays', {
      date: '2027-03-26',
      name: 'Good Friday',
    }),
    correction: await employee.ok.post('/corrections', {
      date: '2027-02-26',
      type: 'in',
      time: '09:00',
      reason: 'Forgot',
    }),
    leave: await employee.ok.post('/leave-requests', {
      leaveTypeId: leaveType.id,
      startDate: '2027-03-08',
      endDate: '2027-03-09',
      reason: 'Trip',
      attachmentFileId,
    }),
    payslip: await admin.ok.post('/payslips', {
      employeeId: employee.id,
      year: 2027,
      month: 2,
      fileId: await uploadPdf(admin),
    }),
  };
  return {...world, guest: createClient(server.url), password: PASSWORD};
}

/** Fills a route's `:id`, and adds a query. */
export const pathOf = (route, {id, query}) =>
  route.path.replace(':id', id) +
  (query ? `?${new URLSearchParams(query)}` : '');
