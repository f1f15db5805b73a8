/**
 * Runs a task now and then, never twice at once. A task that returns true has
 * more to do, and runs again without a pause.
 */
export function repeat(
  pauseMs: number,
  task: () => Promise<unknown>,
  onError: (error: unknown) => void,
) {
  let timer: NodeJS.Timeout | undefined;
  let running: Promise<void>;
  let stopped = false;

  async function run() {
    const more = await task().catch(onError);
    if (!stopped) timer = setTimeout(start, more === true ? 0 : pauseMs);
  }
  function start() {
    running = run();
  }

  start();
  return async function stop() {
    stopped = true;
    clearTimeout(timer);
    await running;
  };
}
