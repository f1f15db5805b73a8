import {intersection, isEqual, pick} from 'es-toolkit';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {conflictOf, type Conflict} from './conflict';
import {isStale, mayHaveArrived, readTruth, sendChecked} from './outcome';
import type {Edit, Versioned} from './saving';

interface Form<Values> {
  /** What the server would be sent for these values. */
  meaningOf: (values: Values) => unknown;
  /** Sets the values that count as saved, and those that the fields hold. */
  show: (saved: Values, typed?: Values) => void;
  /** The fields that were changed while these values were being saved. */
  typedSince: (sent: Values) => Partial<Values>;
  untouched: boolean;
}

/** Saves an edit on the version that it was made on, and merges it with a newer one (E6). */
export function useEdit<Values extends object, Body, Stored extends Versioned>(
  edit: Edit<Values, Body, Stored> | undefined,
  {meaningOf, show, typedSince, untouched}: Form<Values>,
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
  const follow = useEffectEvent(() => {
    if (!edit || !base || unanswered.current.length > 0) return;
    const mine = edit.valuesOf(base);
    const theirs = edit.valuesOf(edit.record);
    if (!edit.decides?.({base: mine, mine, theirs}).length)
      moveTo(edit, edit.record);
  });
  useEffect(() => {
    if (behind && untouched && !conflict) follow();
  }, [behind, untouched, conflict]);

  /** Puts the edit on the newer record. False if the person has to look at it first. */
  function merge(saving: Saving, from: Stored, to: Stored, mine: Values) {
    const theirs = saving.valuesOf(to);
    const sides = {base: saving.valuesOf(from), mine, theirs};
    const found = conflictOf(
      sides,
      saving.decides?.(sides) ?? [],
      unanswered.current,
      differences,
    );
    const taken = pick(theirs, found.taken);
    moveTo(saving, to, {...mine, ...taken, ...typedSince(mine)});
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
    function holds(record: Stored) {
      const stored = saving.valuesOf(record);
      const missing = intersection(differences(stored, mine), changed);
      return saving.holds?.(record, body, missing) ?? missing.length === 0;
    }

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
      moveTo(saving, saved, {...saving.valuesOf(saved), ...typedSince(mine)});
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

  const closeConflict = () => setConflict(undefined);
  const waiting = unanswered.current.length > 0;
  return {base, conflict, waiting, save, closeConflict};
}
