import {isEqual, uniqWith} from 'es-toolkit';
import {useRef, useState} from 'react';
import {asApiError} from 'services/api/errors';
import {newId} from 'services/device/id';
import {
  mayHaveArrived,
  notAmended,
  outcomeError,
  readTruth,
  sendChecked,
} from './outcome';
import type {Attempt, Once} from './saving';

/** Saves at most once, however often the button is pressed and whatever is typed in between. */
export function useOnce<Values, Body, Result>() {
  type Sent = Attempt<Values, Body>;
  type Saving = Once<Values, Body, Result>;
  const [id, setId] = useState(newId);
  // One that was not found stays here, since it may still be on its way.
  const unanswered = useRef<Sent[]>([]);
  const same = (one: Sent, other: Sent) => isEqual(one.values, other.values);

  function startAnew() {
    unanswered.current = [];
    setId(newId());
  }

  async function findArrived({findSaved}: Saving) {
    for (const by of uniqWith(unanswered.current, same)) {
      const saved = await readTruth(() => findSaved(by));
      if (saved !== undefined) return {saved, by};
    }
    return undefined;
  }

  async function send(saving: Saving, attempt: Sent) {
    try {
      return {saved: await saving.send(attempt), by: attempt};
    } catch (error) {
      if (mayHaveArrived(error)) unanswered.current.push(attempt);
      throw error;
    }
  }

  async function amend(saving: Saving, saved: Result, attempt: Sent, by: Sent) {
    if (!saving.amend) {
      startAnew();
      throw outcomeError('savedEarlier');
    }
    return saving.amend(saved, attempt, by).catch((error: unknown) => {
      if (!mayHaveArrived(error)) throw notAmended(asApiError(error));
      unanswered.current.push(attempt);
      throw outcomeError('unknown');
    });
  }

  async function save(saving: Saving, attempt: Sent) {
    const {saved, by} =
      (await findArrived(saving)) ??
      (await sendChecked(
        () => send(saving, attempt),
        () => findArrived(saving),
      ));
    // A record that is found by its id alone may come from any of the attempts.
    const suspects = saving.amend ? unanswered.current : [by];
    const result =
      by === attempt || suspects.every((sent) => same(sent, attempt))
        ? saved
        : await amend(saving, saved, attempt, by);
    startAnew();
    return result;
  }

  return {id, waiting: unanswered.current.length > 0, save};
}
