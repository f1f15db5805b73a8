/** The address in `mailto:a@b.c` or `Ada <a@b.c>`, as pasted from a mail program. */
export const bareEmail = (text: string) =>
  /<([^<>]+)>$/.exec(text)?.[1] ?? text.replace(/^mailto:/i, '');
