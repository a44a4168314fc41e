const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
const WEB_URL_PATTERN = /^https?:\/\/[^\s/?#]+\S*$/i;
const DOMAIN_PATTERN = /^([\p{L}\d]([\p{L}\d-]*[\p{L}\d])?\.)+\p{L}[\p{L}\d-]+$/u;

/** Adds "https://" to a link that was typed without a scheme. */
export function completeUrl(text: string): string {
  return SCHEME_PATTERN.test(text) ? text : `https://${text}`;
}

export function isWebUrl(text: string): boolean {
  return WEB_URL_PATTERN.test(text);
}

/** Returns the lowercase host of a URL, an e-mail address or a bare domain, without "www.". */
export function extractHost(text: string): string {
  const [authority = ''] = text
    .trim()
    .replace(SCHEME_PATTERN, '')
    .split(/[/\\?#]/);
  return authority
    .toLowerCase()
    .replace(/^.*@/, '')
    .replace(/\.?(:\d+)?$/, '')
    .replace(/^www\./, '');
}

export function isDomain(text: string): boolean {
  return DOMAIN_PATTERN.test(text);
}
