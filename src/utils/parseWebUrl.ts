import { parse } from 'tldts';

export interface WebUrl {
  /** An absolute http or https URL. */
  href: string;
  /** The host that the URL loads from, without credentials or port. */
  host: string;
}

const URL_PARTS = /^(https?:\/\/)?([^/?#\\]+)([/?#].*)?$/i;
const AUTHORITY_PARTS = /^(.*@)?(\[[\da-f:]+\]|[^:@%[\]]+)(:\d{1,5})?$/i;

/** Parses an http(s) URL or a bare domain. Returns null for any other `text`. */
export function parseWebUrl(text: string): WebUrl | null {
  const trimmedText = text.trim();
  const urlParts = /\s/.test(trimmedText) ? null : URL_PARTS.exec(trimmedText);
  const authorityParts = urlParts && AUTHORITY_PARTS.exec(urlParts[2]);
  if (!urlParts || !authorityParts) {
    return null;
  }
  const [, scheme, authority, path = ''] = urlParts;
  const [, credentials, hostAsTyped] = authorityParts;
  const host = hostAsTyped.toLowerCase();
  if (scheme) {
    return { href: scheme.toLowerCase() + authority + path, host };
  }

  const { isIp, isIcann, domain } = parse(host);
  if (credentials || !(isIp || (isIcann && domain))) {
    return null;
  }
  // A bare IP address is usually a local device with no certificate.
  return { href: `${isIp ? 'http' : 'https'}://${authority}${path}`, host };
}
