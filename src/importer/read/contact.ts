/** The first number of a list, if it holds nothing that a dialler would treat as a command. */
export function readPhone(tag: string | undefined): string | null {
  const first = tag?.split(/[;,]/)[0]?.trim() ?? '';
  const digits = first.replace(/\D/g, '').length;
  return /^\+?[\d ()./-]+$/.test(first) && digits >= 3 && digits <= 17
    ? first
    : null;
}

/** The first address of a list, if it is a web address. People often leave out the scheme. */
export function readWebsite(tag: string | undefined): string | null {
  const first = tag?.split(';')[0]?.trim() ?? '';
  const address = /^[a-z]+:/i.test(first) ? first : `https://${first}`;
  if (!URL.canParse(address)) return null;
  const {protocol, hostname, username, password, href} = new URL(address);
  const isPlain = /\.[a-z][a-z\d-]+$/.test(hostname) && !username && !password;
  return /^https?:$/.test(protocol) && isPlain ? href : null;
}
