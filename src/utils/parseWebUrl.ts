import { parse } from 'tldts';
import { removeInvisibleCharacters } from './removeInvisibleCharacters';

export interface WebUrl {
  /** An absolute http or https URL. */
  href: string;
  /** The host that the URL loads from, without credentials or port. */
  host: string;
}

const URL_PARTS = /^(https?:\/\/)?([^/?#\\]+)([/?#].*)?$/i;
const AUTHORITY_PARTS = /^(.*@)?(\[[\da-f:]+\]|[^:@%[\]]+)(:\d{1,5})?$/i;
const IPV4_ADDRESS = /^((25[0-5]|2[0-4]\d|1?\d?\d)(\.|$)){4}$/;

/**
 * Converts a bare host from the full-width forms that CJK keyboards type. 。 is
 * a dot only before a Latin letter, since it otherwise ends a sentence.
 */
function normalizeBareHost(text: string): string {
  return text.replace(/^[^/?#]*/, host =>
    host.normalize('NFKC').replace(/。(?=[a-z])/gi, '.'),
  );
}

/** Parses an http(s) URL or a bare domain. Returns null for any other `text`. */
export function parseWebUrl(text: string): WebUrl | null {
  const trimmedText = normalizeBareHost(removeInvisibleCharacters(text).trim());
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

  if (credentials || !host.includes('.')) {
    return null;
  }
  if (IPV4_ADDRESS.test(host)) {
    // A bare IP address is usually a local device with no certificate.
    return { href: `http://${authority}${path}`, host };
  }
  const { isIcann, domain, publicSuffix } = parse(host);
  // A public suffix can be a site itself, as gov.uk is.
  const isSuffixSite = publicSuffix === host;
  return isIcann && (domain || isSuffixSite)
    ? { href: `https://${authority}${path}`, host }
    : null;
}
