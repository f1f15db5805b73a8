import {isEqual, pick} from 'es-toolkit';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {conflictOf, type Conflict} from './conflict';
import {isStale, mayHaveArrived, readTruth, sendChecked} from './outcome';
import type {Edit, Versioned} from './saving';

interface Form<Values> {
  /** What the server would be sent for these values. */
  meaningOf: (values: Values) => unknown;
  /** Sets the values that count as saved, and those that the fields hold. */
  show: (saved: Values, typed?: Values) => void;
  untouched: boolean;
}

/** Saves an edit on the version that it was made on, and merges it with a newer one (E6). */
export function useEdit<Values extends object, Body, Stored extends Versioned>(
  edit: Edit<Values, Body, Stored> | undefined,
  {meaningOf, show, untouched}: Form<Values>,
) {
  type Saving = Edit<Values, Body, Stored>;
  const [base, setBase] = useState(edit?.record);
  const [conflict, setConflict] = useState<Conflict<Values>>();
  const unanswered = useRef<Values[]>([]);

  /** A stray space is no difference, since the server would not store it. */
  const differences = (one: Values, other: Values) =>
    (Object.keys(one) as (keyof Values)[]).filter(
      (field) =>
        !isEqual(meaningOf(one), meaningOf({...one, [field]: other[field]})),
    );

  function moveTo({valuesOf}: Saving, record: Stored, typed?: Values) {
    unanswered.current = [];
    setBase(record);
    show(valuesOf(record), typed);
  }

  const behind = edit && base && edit.record.version > base.version;
  const follow = useEffectEvent(() => edit && moveTo(edit, edit.record));
  useEffect(() => {
    if (behind && untouched && !conflict) follow();
  }, [behind, untouched, conflict]);

  /** Puts the edit on the newer record. False if the person has to look at it first. */
  function merge(saving: Saving, from: Stored, to: Stored, mine: Values) {
    const theirs = saving.valuesOf(to);
    const found = conflictOf(
      {base: saving.valuesOf(from), mine, theirs},
      unanswered.current,
      differences,
    );
    moveTo(saving, to, {...mine, ...pick(theirs, found.taken)});
    const clear = found.taken.length + found.contested.length === 0;
    if (!clear) setConflict(found);
    return clear;
  }

  /** Gives the saved record, or nothing while a conflict waits for an answer. */
  async function save(
    saving: Saving,
    body: Body,
    mine: Values,
    on = base ?? saving.record,
  ): Promise<Stored | undefined> {
    // An attempt with no answer may yet arrive, so typing its change back is an edit too.
    const changed = [saving.valuesOf(on), ...unanswered.current].flatMap(
      (values) => differences(values, mine),
    );
    const guard = {
      version: on.version,
      ...(unanswered.current.length > 0 && {supersede: true}),
    };
    const repeated = unanswered.current.every((sent) => isEqual(sent, mine));
    const holds = (record: Stored) =>
      saving.holds?.(record, body) ??
      !differences(saving.valuesOf(record), mine).some((field) =>
        changed.includes(field),
      );

    /** The record, if an attempt with no answer may have changed it. */
    async function readIfNewer() {
      if (unanswered.current.length === 0) return undefined;
      const current = await saving.read();
      return current.version > on.version ? current : undefined;
    }

    const send = () =>
      saving.send({body, base: on, guard, changed}).catch((error: unknown) => {
        if (mayHaveArrived(error)) unanswered.current.push(mine);
        throw error;
      });

    function finish(saved: Stored) {
      moveTo(saving, saved);
      return saved;
    }

    const saveOn = (newer: Stored) =>
      merge(saving, on, newer, mine)
        ? save(saving, body, mine, newer)
        : undefined;

    const newer = await readTruth(readIfNewer);
    if (newer) return repeated && holds(newer) ? finish(newer) : saveOn(newer);
    try {
      return finish(
        await sendChecked(send, async () => {
          const current = await readIfNewer();
          return current && holds(current) ? current : undefined;
        }),
      );
    } catch (error) {
      const current = isStale(error) ? await saving.read() : on;
      if (current.version <= on.version) throw error;
      return saveOn(current);
    }
  }

  return {base, conflict, save, closeConflict: () => setConflict(undefined)};
}
