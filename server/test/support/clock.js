const realNow = Date.now;

/** Moves this process's `Date.now()`, from where it keeps ticking. */
export function setClock(instant) {
  const offset = new Date(instant).getTime() - realNow();
  Date.now = () => realNow() + offset;
}

/** Gives a function that undoes every later `setClock`. */
export function markClock() {
  const {now} = Date;
  return () => void (Date.now = now);
}
