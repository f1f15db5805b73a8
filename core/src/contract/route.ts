import type {z} from 'zod';

/**
 * The least that a caller must be. Which records they may touch is then
 * checked by the job, since it depends on the record.
 */
export type Access = 'public' | 'signed_in' | 'manager' | 'admin';

export interface RouteSpec {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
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
