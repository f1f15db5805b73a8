/** SQLite binds no booleans, so both databases store 0 or 1. */
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

/** Milliseconds since 1970. */
export type Instant = number;

/** JSON text, typed by the value that it holds. */
export type Json<Value> = string & {readonly holds: Value};
export const toJson = <Value>(value: Value) =>
  JSON.stringify(value) as Json<Value>;
export const fromJson = <Value>(text: Json<Value>) => JSON.parse(text) as Value;

/** A row of one organisation. Only such tables can be reached through `context.db`. */
export interface Owned {
  orgId: string;
}
