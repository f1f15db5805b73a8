import {createTransport} from 'nodemailer';
import {isLoopback} from './settings';

export const SMTP_CONNECTIONS = 4;

export interface Letter {
  to: {name: string; address: string};
  subject: string;
  text: string;
  html: string;
}

/** The operator's mail server. TLS is required, except on this machine. */
export function connectSmtp(smtpUrl: string, from: string) {
  const url = new URL(smtpUrl);
  const secure = url.protocol === 'smtps:';
  const local = isLoopback(url.hostname);
  const transport = createTransport({
    pool: true,
    maxConnections: SMTP_CONNECTIONS,
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || (secure ? 465 : 587),
    secure,
    requireTLS: !local,
    ignoreTLS: local,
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
    send: (letter: Letter) => transport.sendMail({...letter, from}),
    close: () => transport.close(),
  };
}

export type Smtp = ReturnType<typeof connectSmtp>;
