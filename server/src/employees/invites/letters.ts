import {
  type Language,
  type MessageKey,
  localDate,
  localTime,
  message,
  spellDate,
} from '@hrms/core';
import {escape} from 'es-toolkit';
import type {MailRow} from '../../platform/database/tables/mail';
import type {Letter} from '../../platform/smtp';
import {linkTo} from './codes';

export const CODE_KIND = {
  invite: 'invite',
  access_reset: 'invite',
  access_notice: null,
  reset: 'reset',
  email_changed: null,
} as const;

interface Facts {
  mail: MailRow;
  person: {name: string; email: string; language: Language};
  organisation: string;
  timeZone: string;
  origin: string;
  code: string | undefined;
}

const STYLE = {
  page: 'font:16px/1.5 system-ui,sans-serif;color:#1f1f1f;max-width:520px;margin:auto',
  head: 'background:#f88400;font-size:20px;margin:0 0 24px;padding:16px;border-radius:8px',
  button:
    'display:inline-block;background:#00803c;color:#fff;padding:12px 24px;border-radius:4px;text-decoration:none',
  code: 'font:bold 20px monospace;letter-spacing:1px',
};

const paragraph = (text: string, style = '') => ({
  text,
  html: `<p style="${style}">${escape(text)}</p>`,
});

const button = (label: string, link: string) => ({
  text: `${label}: ${link}`,
  html: `<p><a style="${STYLE.button}" href="${escape(link)}">${escape(label)}</a></p>`,
});

/** A queued mail in words, as text and HTML, in its reader's language. */
export function composeLetter({
  mail,
  person,
  organisation,
  timeZone,
  origin,
  code,
}: Facts): Letter {
  const {name, email, language} = person;
  const until = `${spellDate(language, localDate(mail.expiresAt, timeZone))}, ${localTime(mail.expiresAt, timeZone)} (${timeZone})`;
  const say = (key: MessageKey) =>
    message(language, key, {name, email, organisation, until, server: origin});

  const parts = [
    paragraph(say('mail_greeting')),
    paragraph(say(`mail_${mail.kind}_body`)),
  ];
  const kind = CODE_KIND[mail.kind];
  if (kind && code) {
    parts.push(
      button(say(`mail_${kind}_action`), linkTo(origin, kind, code)),
      paragraph(say('mail_or_code')),
      paragraph(code, STYLE.code),
      paragraph(say(`mail_${kind}_expiry`)),
    );
  }
  const heading = `<h1 style="${STYLE.head}">${escape(organisation)}</h1>`;
  return {
    to: {name, address: mail.recipient},
    subject: say(`mail_${mail.kind}_subject`),
    text: parts.map(({text}) => text).join('\n\n'),
    html: `<div lang="${language}" style="${STYLE.page}">${heading}${parts.map(({html}) => html).join('')}</div>`,
  };
}
