import pg from 'pg';
import {expect, test} from 'vitest';
import {linkConfig} from '../../src/platform/database/postgres-link.ts';

test.each([
  ['postgres://hrms@db.example.com/hrms', true],
  ['postgres://hrms@db.example.com/hrms?sslmode=disable', false],
  ['postgres://hrms@127.0.0.1/hrms', false],
  ['postgres://hrms@[::1]/hrms', false],
  ['postgres:///hrms?host=/run/postgresql', false],
])('%s needs verified TLS: %s', (url, ssl) => {
  expect(new pg.Client(linkConfig(url)).ssl).toBe(ssl);
});
