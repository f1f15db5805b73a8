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

/** Finds an invite or reset link, also in the middle of a pasted message. */
export function readMailedLink(text: string) {
  const [, address = '', kind, code] =
    /(https?:\/\/[^\s/]+)\/app\/(invite|reset)#code=([\w-]+)/i.exec(text) ?? [];
  const server = originOf(address);
  if (!server || !code) return undefined;
  const screen = kind === 'reset' ? 'ResetPassword' : 'AcceptInvite';
  return {screen, server, code} as const;
}

/** Opens the phone app on an invite. */
export const phoneInviteLink = (server: string, code: string) =>
  `hrms://invite?server=${encodeURIComponent(server)}&code=${encodeURIComponent(code)}`;

export const hostOf = (origin: string) => origin.replace(/^https:\/\//, '');
