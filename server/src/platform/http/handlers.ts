import type {Readable} from 'node:stream';
import type {RouteName, RouteReply, RouteRequest, Routes} from '@hrms/core';
import type {AnonymousCall, Call} from '../context';

export const JSON_TYPE = 'application/json; charset=utf-8';

export interface Upload {
  name: string;
  data: Buffer;
}

export interface Download {
  name: string;
  mime: string;
  content: Buffer | Readable;
}

/** Marks a reply as 201, on a route that creates only sometimes. */
export class Created<Reply> {
  constructor(readonly reply: Reply) {}
}

type Reply<Name extends RouteName> = Routes[Name] extends {reply: 'file'}
  ? Download
  : Routes[Name] extends {reply: unknown}
    ? RouteReply<Name> | Created<RouteReply<Name>>
    : unknown;

type Handler<Name extends RouteName> = (
  caller: Routes[Name]['access'] extends 'public' ? AnonymousCall : Call,
  request: RouteRequest<Name> &
    (Routes[Name] extends {upload: number} ? {file: Upload} : unknown),
) => Reply<Name> | Promise<Reply<Name>>;

/** A handler for each route of a table in the contract. */
export type Handlers<Table> = {
  [Name in keyof Table & RouteName]: Handler<Name>;
};

/** A handler, to what serves every route alike. A string reply is JSON already. */
export type AnyHandler<Caller = AnonymousCall> = (
  caller: Caller,
  request: object,
) => unknown;
