import type {EditGuard} from '@hrms/core';
import type {Sides} from './conflict';

/** One press of a form's button. */
export interface Attempt<Values, Body> {
  body: Body;
  values: Values;
  /** For what the form creates. It stays the same until that is saved. */
  id: string;
}

/** Sending it twice does no harm, as with a sign-in, or it writes nothing. */
interface Repeatable<Values, Body, Result> {
  kind: 'repeatable';
  send: (attempt: Attempt<Values, Body>) => Promise<Result>;
}

/** It must happen only once: a new record, a code that is spent, a decision. */
export interface Once<Values, Body, Result> {
  kind: 'once';
  send: (attempt: Attempt<Values, Body>) => Promise<Result>;
  /** What an attempt that got no answer has saved. Undefined or a 404 means nothing. Without `amend`, it must tell attempts apart. */
  findSaved: (attempt: Attempt<Values, Body>) => Promise<Result | undefined>;
  /** Brings what `earlier` saved in line with what was typed since. Without it, the form says that they differ. */
  amend?: (
    saved: Result,
    attempt: Attempt<Values, Body>,
    earlier: Attempt<Values, Body>,
  ) => Promise<Result>;
}

export interface Versioned {
  version: number;
}

export interface Change<Values, Body, Stored> {
  body: Body;
  /** The record that the edit is made on. */
  base: Stored;
  /** Send it with the body. */
  guard: EditGuard;
  /** The fields that differ from `base`, or from an attempt that got no answer. */
  changed: (keyof Values)[];
}

/** It changes a record that someone else may change too (E6). */
export interface Edit<Values, Body, Stored> {
  kind: 'edit';
  /** As the screen last read it. An untouched form follows it. */
  record: Stored;
  valuesOf: (record: Stored) => Values;
  read: () => Promise<Stored>;
  send: (change: Change<Values, Body, Stored>) => Promise<Stored>;
  /** Whether a record shows the edit as made, where its fields alone don't tell. `missing` are the edited ones that it does not show. */
  holds?: (record: Stored, body: Body, missing: (keyof Values)[]) => boolean;
  /** Fields that the save decides even where they look untouched, as "Now" does a last day. They are chosen as one. */
  decides?: (sides: Sides<Values>) => (keyof Values)[];
  /** Each field's name and value in words, for the question of whose change stays. `own` values are what was typed. */
  describe: (values: Values, own?: boolean) => Record<keyof Values, Described>;
}

export type Described = [label: string, text: string | null];

/** How a form saves, which decides what it does about a lost reply and a stale screen. */
export type Saving<Values, Body, Result> =
  | Repeatable<Values, Body, Result>
  | Once<Values, Body, Result>
  | Edit<Values, Body, Result & Versioned>;
