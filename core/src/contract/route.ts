import type {z} from 'zod';

/**
 * The least that a caller must be. Which records they may touch is then
 * checked by the job, since it depends on the record.
 */
export type Access = 'public' | 'signed_in' | 'manager' | 'admin';

/** A node has a queue for each kind of work, so that no kind waits behind another. */
export type Queue =
  | 'punch'
  | 'read'
  | 'write'
  | 'refresh'
  | 'bulk'
  | 'account'
  | 'file'
  | 'sheet';

export interface RouteSpec {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** Left out, it is `file` with an upload or a download, `read` for a GET, `account` if public, or else `write`. */
  queue?: Queue;
  /** For a write that comes by the thousand: on SQLite, those on this thread share their commits. */
  thread?: 'writer';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Takes a multipart `file` of at most this many bytes. */
  upload?: number;
  /** JSON of this shape, a file, or (when left out) 204 with nothing. */
  reply?: z.ZodType | 'file';
  /** The status of a success, where that is not 200 or 204. */
  status?: 201;
}

export type RouteTable = Record<string, RouteSpec>;
