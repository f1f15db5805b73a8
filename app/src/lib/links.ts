const ORIGIN =
  /^(https?):\/\/((?:[a-z0-9-]+\.)*[a-z0-9-]+|\[[0-9a-f:]+\])(:\d{1,5})?(?=[/?#]|$)/i;

/** The origin in an address that was typed or pasted. With no scheme, https is meant. */
export function originOf(text: string): string | undefined {
  const address = text.trim();
  const full = address.includes('://') ? address : `https://${address}`;
  return ORIGIN.exec(full)?.[0].toLowerCase();
}

/** Passwords and tokens travel unencrypted only in a development build. */
export const isSafeOrigin = (origin: string) =>
  __DEV__ || origin.startsWith('https://');

const SCREEN_AT = {
  invite: 'AcceptInvite',
  reset: 'ResetPassword',
  'create-organisation': 'CreateOrganisation',
} as const;

const CODE_LINK =
  /(https?:\/\/[^\s/]+)\/app\/(invite|reset|create-organisation)#code=([\w-]+)/i;

/** Finds an invite, reset or set-up link, also in the middle of a pasted message. */
export function readMailedLink(text: string) {
  const [, address = '', path = '', code] = CODE_LINK.exec(text) ?? [];
  const server = originOf(address);
  if (!server || !code) return undefined;
  const screen = SCREEN_AT[path.toLowerCase() as keyof typeof SCREEN_AT];
  return {screen, server, code};
}

/** What was put into a code's field, which takes the whole link too. */
export const codeIn = (text: string) => readMailedLink(text)?.code ?? text;

/** Opens the phone app on an invite. */
export const phoneInviteLink = (server: string, code: string) =>
  `hrms://invite?server=${encodeURIComponent(server)}&code=${encodeURIComponent(code)}`;

export const hostOf = (origin: string) => origin.replace(/^https:\/\//, '');
