import {once} from 'node:events';
import {connect, createServer} from 'node:net';

const REQUEST_LINE = /^([A-Z]+ [^\s?]+)\S* HTTP\/1\.1\r\n/;

/**
 * A loopback relay to a server that the test has started, with the faults of a bad
 * network. It relays bytes, so it also serves for WebSockets, PostgreSQL and SMTP.
 */
export async function startProxy(target) {
  const {hostname, port} = new URL(target);
  const sockets = new Set();
  /** What has arrived during a hold, as the steps that will pass it on. */
  let held;
  let traps = [];

  const pass = (step) => (held ? held.push(step) : step());

  function spring(line) {
    const trap = traps.find(({wanted}) => wanted.test(line));
    traps = traps.filter((other) => other !== trap);
    return trap;
  }

  function relay(client) {
    const server = connect({host: hostname, port, allowHalfOpen: true});
    const close = () => [client, server].forEach((end) => end.destroy());
    let trap;
    client.on('data', (bytes) => {
      const line = REQUEST_LINE.exec(bytes.toString('latin1', 0, 4096))?.[1];
      if (line) {
        proxy.requests.push(line);
        trap = spring(line);
      }
      if (trap?.loses === 'request') return lose(trap);
      pass(() => server.write(bytes));
    });
    server.on('data', (bytes) =>
      trap ? lose(trap) : pass(() => client.write(bytes)),
    );

    // A browser sends a request again by itself if a reused connection closes
    // without a byte, so the loss comes after the start of a reply.
    function lose({sprung}) {
      client.end('HTTP/1.1 200 OK\r\nContent-Length: 99\r\n\r\n{', close);
      sprung();
    }

    for (const [from, to] of [
      [client, server],
      [server, client],
    ]) {
      sockets.add(from);
      from.on('error', () => pass(close));
      from.on('end', () => pass(() => to.end()));
      from.on('close', () => sockets.delete(from));
    }
  }

  const setTrap = (loses) => (wanted) =>
    new Promise((sprung) => traps.push({loses, wanted, sprung}));

  const listener = createServer({allowHalfOpen: true}, relay);
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const address = new URL(target);
  address.host = `127.0.0.1:${listener.address().port}`;

  const proxy = {
    /** The target's URL, with the relay's address in it. */
    url: address.href.replace(/\/$/, ''),
    /** Every HTTP request so far, as `POST /punches`. */
    requests: [],
    /** The server handles the next request whose line matches, and its reply is lost. Resolves then. */
    dropReply: setTrap('reply'),
    /** The next request whose line matches never arrives. Resolves then. */
    dropRequest: setTrap('request'),
    /** Nothing passes either way and nothing closes, until `resume`. */
    hold() {
      held ??= [];
    },
    /** Delivers all that was held, also from connections that have closed meanwhile. */
    resume() {
      const steps = held ?? [];
      held = undefined;
      for (const step of steps) step();
    },
    /** Breaks every open connection. */
    cut() {
      for (const socket of sockets) socket.destroy();
    },
    async stop() {
      const closed = once(listener.close(), 'close');
      proxy.cut();
      await closed;
    },
  };
  return proxy;
}
