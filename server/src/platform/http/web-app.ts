import helmet from '@fastify/helmet';
import files from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {Refusal} from '../refusal';

// Styles are added through the CSSOM, to <style> elements that stay empty.
const EMPTY_STYLE = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";

/** Serves the browser build under /app/, with a strict content security policy. */
export async function serveWebApp(
  server: FastifyInstance,
  {root}: {root: string},
) {
  await server.register(helmet, {
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        styleSrc: ["'self'", EMPTY_STYLE],
        imgSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  await server.register(files, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });

  const hidden = {schema: {hide: true}};
  for (const path of ['/', '/app']) {
    server.get(path, hidden, (_, reply) => reply.redirect('/app/'));
  }
  server.get<{Params: {'*': string}}>('/app/*', hidden, (request, reply) => {
    const path = request.params['*'];
    const isFile = /\.\w+$/.test(path);
    if (isFile && !/^(assets\/)?[\w-][\w.-]*$/.test(path))
      throw new Refusal(404, 'not_found');
    // The worker also answers `/` and `/app`, which lie outside its own folder.
    if (path === 'serviceWorker.js')
      reply.header('service-worker-allowed', '/');
    // Assets carry a hash in their names. Every other address is a screen.
    const lasting = isFile && path.startsWith('assets/');
    return reply
      .header(
        'cache-control',
        lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
      )
      .sendFile(isFile ? path : 'index.html');
  });
}
