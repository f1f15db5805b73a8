import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {onTestFinished} from 'vitest';

export const ROOT = resolve(import.meta.dirname, '../../..');
export const BUILT = [
  process.execPath,
  resolve(ROOT, process.env.HRMS_DIST ?? 'dist', 'hrms.js'),
];

/** A folder that goes when the test ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'hrms-e2e-'));
  onTestFinished(() => rmSync(folder, {recursive: true, force: true}));
  return folder;
}

/** The `hrms` command as an operator runs it, in a folder of its own. */
export function operator({command = BUILT, env: base = {}} = {}) {
  const cwd = scratchFolder();
  const [program, ...leading] = command;
  const options = (env) => ({
    cwd,
    env: {PATH: process.env.PATH, PORT: '0', ...base, ...env},
  });

  return {
    cwd,
    /** Runs to its end, and gives `{code, stdout, stderr}`. */
    run: (args, env) =>
      new Promise((done) =>
        execFile(
          program,
          [...leading, ...args],
          options(env),
          (error, stdout, stderr) =>
            done({code: error?.code ?? 0, stdout, stderr}),
        ),
      ),
    /** Starts `hrms serve`, and waits until it prints its address. */
    async serve(env) {
      const child = spawn(program, [...leading, 'serve'], options(env));
      const exited = once(child, 'exit');
      const node = {pid: child.pid, log: '', exited};
      node.stop = async (signal = 'SIGKILL') => {
        child.kill(signal);
        return (await exited)[0];
      };
      onTestFinished(() => node.stop());
      node.url = await new Promise((ready, failed) => {
        for (const stream of [child.stdout, child.stderr]) {
          stream.on('data', (text) => {
            node.log += text;
            const address = /ready at (\S+)\/app\//.exec(node.log);
            if (address) ready(address[1]);
          });
        }
        exited.then(() => failed(new Error(`hrms serve ended: ${node.log}`)));
      });
      return node;
    },
  };
}
