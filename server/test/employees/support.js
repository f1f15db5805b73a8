import {createClient} from '../support/client.js';
import {PASSWORD, addEmployee} from '../support/company.js';

export const open = (client, {id}) => client.ok.get(`/employees/${id}`);

/** Saves fields on the record as it is now, and gives the whole reply. */
export async function edit(admin, {id}, fields) {
  const {version} = await open(admin, {id});
  return admin.put(`/employees/${id}`, {...fields, version});
}

export const act = (admin, {id}, action, body) =>
  admin.post(`/employees/${id}/${action}`, body);

export const addManager = (admin, name, manager) =>
  addEmployee(admin, {name, role: 'manager', managerId: manager?.id});

export const search = (client, query) =>
  client.ok.get(`/employees?${new URLSearchParams(query)}`);

export const namesFound = async (client, query) =>
  (await search(client, query)).items.map(({name}) => name);

export const historyOf = async (admin, {id}) =>
  (await admin.ok.get(`/employees/${id}/history`)).items;

export const accept = ({url}, code, password = PASSWORD) =>
  createClient(url).post('/auth/invite/accept', {code, password});

export const login = ({url}, email) =>
  createClient(url).post('/auth/login', {email, password: PASSWORD});

/** For `toMatchObject` on a reply. */
export const refused = (status, code, more) => ({
  status,
  body: {code, ...more},
});

export const statusesOf = async (replies) =>
  (await Promise.all(replies)).map(({status}) => status).sort();
