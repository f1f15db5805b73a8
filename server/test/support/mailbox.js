import {once} from 'node:events';
import {setTimeout} from 'node:timers/promises';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

const CODE = /#code=([\w-]+)/;

/** Words that start with no reply code get the server's usual one. */
function refusalOf(words) {
  if (!words) return null;
  const [, code, text] = /^(?:(\d{3}) )?(.*)/s.exec(words);
  return Object.assign(new Error(text), {responseCode: code && Number(code)});
}

/**
 * A real SMTP server on loopback that keeps what it is sent. With a `certificate` and
 * a `password`, it takes nothing without STARTTLS and that password.
 */
export async function startMailbox(port = 0, {certificate, password} = {}) {
  const mails = [];
  const taken = new Set();
  const mailbox = {
    mails,
    /** While set, every recipient is refused with these words. */
    refusal: null,
    /** The same for every mail's text. */
    textRefusal: null,
    password,
    /** Tries at the password, right or wrong. */
    logins: 0,
    mostConnections: 0,
    /** Called before a recipient is answered. */
    onRecipient: () => undefined,
    /** The next mail to this address that no earlier call has given. */
    async next(address) {
      for (let tries = 0; tries < 3000; tries++) {
        const mail = mails.find(
          (each) => each.recipient === address && !taken.has(each),
        );
        if (mail) return taken.add(mail) && mail;
        await setTimeout(20);
      }
      throw new Error(`No mail came for ${address}`);
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };

  const server = new SMTPServer({
    ...certificate,
    authOptional: !password,
    disabledCommands: certificate ? [] : ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onConnect(_session, done) {
      mailbox.mostConnections = Math.max(
        mailbox.mostConnections,
        server.connections.size,
      );
      done();
    },
    onAuth(given, _session, done) {
      mailbox.logins++;
      const right = given.password === mailbox.password;
      done(refusalOf(!right && '535 Wrong password'), {user: given.username});
    },
    onRcptTo(_address, _session, done) {
      mailbox.onRecipient();
      done(refusalOf(mailbox.refusal));
    },
    onData(stream, {envelope, hostNameAppearsAs, secure}, done) {
      simpleParser(stream).then((mail) => {
        if (mailbox.textRefusal) return done(refusalOf(mailbox.textRefusal));
        const link = mail.text.match(/https?:\S+#code=\S+/)?.[0];
        mails.push({
          ...mail,
          recipient: envelope.rcptTo[0].address,
          greeting: hostNameAppearsAs,
          secure,
          link,
          code: link?.match(CODE)[1],
        });
        done();
      }, done);
    },
  });
  // A sender that is killed mid-mail resets its connection.
  server.on('error', () => undefined);
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
  });
}
