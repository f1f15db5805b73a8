import {readFileSync, unwatchFile, watchFile} from 'node:fs';
import type {Server} from 'node:tls';
import type {FastifyBaseLogger} from 'fastify';

/** Takes up a renewed certificate without a restart, and gives the way to stop. */
export function followCertificate(
  server: Server,
  {cert, key}: {cert: string; key: string},
  log: FastifyBaseLogger,
) {
  function reload() {
    try {
      server.setSecureContext({
        cert: readFileSync(cert),
        key: readFileSync(key),
      });
      log.info('the renewed certificate is in use');
    } catch (err) {
      // As when only one of the two files has been replaced so far.
      log.warn(
        {err},
        'the changed certificate is unusable, so the old one stays',
      );
    }
  }
  // Unlike `watch`, this follows the links that a renewal points elsewhere.
  for (const file of [cert, key]) watchFile(file, {persistent: false}, reload);
  return () => {
    for (const file of [cert, key]) unwatchFile(file, reload);
  };
}
