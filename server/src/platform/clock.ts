/** The same on every thread, and never set. */
const steadyMs = () => Number(process.hrtime.bigint()) / 1e6;

let followed: number | undefined;

/** The one place where the server reads the time. */
export const now = () =>
  followed === undefined ? Date.now() : Math.round(followed + steadyMs());

/** What another thread needs to follow this one's clock. */
export const clockOrigin = () => now() - steadyMs();

/** A route thread goes by the clock that stamps the calls, so that a deadline and an arrival compare (P6). */
export function followClock(origin: number) {
  followed = origin;
}
