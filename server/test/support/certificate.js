import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/** A new certificate for a host name, signed by itself, and its key. */
export function selfSigned(name) {
  const cwd = mkdtempSync(join(tmpdir(), 'hrms-cert-'));
  const order = `req -x509 -newkey rsa:2048 -nodes -subj /CN=${name} -addext subjectAltName=DNS:${name} -keyout key -out cert`;
  execFileSync('openssl', order.split(' '), {cwd, stdio: 'ignore'});
  const [cert, key] = ['cert', 'key'].map((file) =>
    readFileSync(join(cwd, file)),
  );
  rmSync(cwd, {recursive: true});
  return {cert, key};
}
