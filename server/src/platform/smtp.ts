import {isIPv4} from 'node:net';
import {createTransport} from 'nodemailer';
import {type Settings, isLoopback} from './settings';

// Microsoft 365 allows no more.
export const SMTP_CONNECTIONS = 3;
const SIGN_IN_FIRST = 530;

export interface Letter {
  to: {name: string; address: string};
  subject: string;
  text: string;
  html: string;
}

export interface SmtpFailure {
  /** What the server won't take. A refused sender or sign-in stops every mail alike. */
  refused: 'sender' | 'recipient' | 'text' | undefined;
  /** The server's reply code, or else the kind of fault. */
  reply: number | string | undefined;
}

const REFUSED_AT: Record<string, SmtpFailure['refused']> = {
  'MAIL FROM': 'sender',
  'RCPT TO': 'recipient',
  DATA: 'text',
};

export function failureOfSend(error: unknown): SmtpFailure {
  const {
    code,
    command = '',
    response = '',
    responseCode,
  } = error as {
    code?: string;
    command?: string;
    response?: string;
    responseCode?: number;
  };
  const reply = responseCode ?? code;
  if (code === 'EAUTH' || responseCode === SIGN_IN_FIRST)
    return {refused: 'sender', reply};
  const forGood = responseCode !== undefined && responseCode >= 500;
  const refused = forGood ? REFUSED_AT[command] : undefined;
  // Status 5.7 is a policy (RFC 3463), such as no relaying: the operator can mend that.
  const byPolicy = refused === 'recipient' && /^\d{3}[ -]5\.7\./.test(response);
  return {refused: byPolicy ? 'text' : refused, reply};
}

type Sender = Pick<Settings, 'publicUrl' | 'mailFrom'>;

/** The name to greet with, as RFC 5321 writes it. Google's relay rejects a loopback address. */
function ownName({publicUrl, mailFrom}: Sender) {
  if (!publicUrl) return /@([\w.-]+)[^@]*$/.exec(mailFrom)?.[1];
  const {hostname} = new URL(publicUrl);
  return isIPv4(hostname) ? `[${hostname}]` : hostname.replace('[', '[IPv6:');
}

/** The operator's mail server. TLS is required, except on this machine. */
export function connectSmtp(smtpUrl: string, sender: Sender) {
  const url = new URL(smtpUrl);
  const secure = url.protocol === 'smtps:';
  const local = isLoopback(url.hostname);
  const transport = createTransport({
    name: ownName(sender),
    pool: true,
    maxConnections: SMTP_CONNECTIONS,
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || (secure ? 465 : 587),
    secure,
    requireTLS: !local,
    // A relay on this machine may insist on STARTTLS, with a certificate of its own making.
    opportunisticTLS: local,
    tls: {rejectUnauthorized: secure || !local},
    auth: url.username
      ? {
          user: decodeURIComponent(url.username),
          pass: decodeURIComponent(url.password),
        }
      : undefined,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 20_000,
  });
  return {
    send: (letter: Letter) =>
      transport.sendMail({...letter, from: sender.mailFrom}),
    close: () => transport.close(),
  };
}

export type Smtp = ReturnType<typeof connectSmtp>;
