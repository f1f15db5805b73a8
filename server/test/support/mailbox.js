import {once} from 'node:events';
import {setTimeout} from 'node:timers/promises';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

const CODE = /#code=([\w-]+)/;

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox(port = 0) {
  const mails = [];
  const taken = new Set();
  const mailbox = {
    mails,
    /** While set, every recipient is refused with these words. */
    refusal: null,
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
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onRcptTo: (_address, _session, done) =>
      done(mailbox.refusal && new Error(mailbox.refusal)),
    onData(stream, {envelope}, done) {
      simpleParser(stream).then((mail) => {
        const link = mail.text.match(/https?:\S+#code=\S+/)?.[0];
        mails.push({
          ...mail,
          recipient: envelope.rcptTo[0].address,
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
