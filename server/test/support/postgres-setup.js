import {startPostgres} from './postgres.js';

export default async function setup({provide}) {
  const cluster = await startPostgres();
  provide('postgresUrl', cluster.url);
  return cluster.stop;
}
