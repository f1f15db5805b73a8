const realNow = Date.now;

/** Moves this process's `Date.now()`, from where it keeps ticking. */
export function setClock(instant) {
  const offset = new Date(instant).getTime() - realNow();
  Date.now = () => realNow() + offset;
}
