// CommonJS, so that Jest and Vitest can both load it.
const {fork} = require('node:child_process');
const {once} = require('node:events');
const {join} = require('node:path');

/**
 * Starts the real server as a child process. With no DATA_DIR or DATABASE_URL in
 * `env` its database is in memory. WEB_ROOT names a browser build to serve, and
 * START_CLOCK the instant at which its clock starts.
 */
async function spawnServer(env = {}) {
  const child = fork(join(__dirname, 'child-main.js'), {
    execArgv: ['--import', 'tsx'],
    cwd: __dirname,
    env: {PATH: process.env.PATH, TZ: 'America/St_Johns', PORT: '0', ...env},
  });
  const exited = once(child, 'exit');
  const reply = () =>
    Promise.race([
      once(child, 'message'),
      exited.then(([code]) =>
        Promise.reject(new Error(`The server ended with ${code}`)),
      ),
    ]);
  const order = (message) => child.send(message) && reply();

  const [{url}] = await reply();
  return {
    url,
    pid: child.pid,
    setClock: (instant) => order({clock: new Date(instant).toISOString()}),
    /** `restoreClock` undoes every `setClock` since `markClock`. */
    markClock: () => order({markClock: true}),
    restoreClock: () => order({restoreClock: true}),
    /** Holds every reply back, after its work is done. */
    setDelay: (delayMs) => order({delayMs}),
    /** As `kill -9`. */
    async stop() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

module.exports = {spawnServer};
