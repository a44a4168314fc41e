const URL_PATTERN = /(?:https?:\/\/|\bmeet\.google\.com\/)[^\s<>"]+/gi;
const TRAILING_PUNCTUATION = /[.,;:!?')\]]{1,3}$/;
const MAX_URL_LENGTH = 2000;

// Outlook's Safe Links and Google's redirector carry the real link in a query parameter.
const REDIRECT_PATTERNS = [
  /^https:\/\/[\w.-]+\.safelinks\.protection\.outlook\.com\/[^?]*\?(?:.*?&)?url=([^&]+)/i,
  /^https:\/\/www\.google\.com\/url\?(?:.*?&)?q=([^&]+)/i,
];

// These match join links only. Invitations also link to help and dial-in pages on the same hosts.
const CALL_URL_PATTERNS = [
  /^https:\/\/meet\.google\.com\/([a-z]{3}-[a-z]{4}-[a-z]{3}\b|lookup\/)/i,
  /^https:\/\/teams\.(microsoft|live)\.com\/(l\/meetup-join|meet)\//i,
  /^https:\/\/([\w-]+\.)*(zoom\.us|zoom\.com|zoomgov\.com)\/(j|w|my|wc)\//i,
  /^https:\/\/(meet\.jit\.si|8x8\.vc)\/(?!([\w-]+\/)?static\/)[^/?#]/i,
  /^https:\/\/[\w-]+\.webex\.com\/(meet\/|join\/|[\w-]+\/j\.php)/i,
  /^https:\/\/([\w-]+\.)?whereby\.com\/[\w-]+(\?|$)/i,
  // A self-hosted Jitsi room.
  /^https:\/\/(meet|jitsi)\.(?!google\.com)[\w.-]+(:\d+)?\/[\w%-]+([?#]|$)/i,
];

type EventTexts = { url: string | null; location: string | null; notes: string | null };

/** Returns the link that joins the call of a calendar event. notes can be text or HTML. */
export function findCallUrl({ url, location, notes }: EventTexts): string | null {
  const urls = [url, location, notes].flatMap((text) => extractUrls(text ?? ''));
  return urls.find(isCallUrl) ?? null;
}

/** Returns the part of location that names a place, such as "Room 2" of "https://…; Room 2". */
export function removeUrls(location: string): string {
  return location
    .split(URL_PATTERN)
    .map((part) =>
      part
        .trim()
        .replace(/^[,;]|[,;]$/g, '')
        .trim(),
    )
    .filter(Boolean)
    .join(', ');
}

function isCallUrl(url: string): boolean {
  return url.length <= MAX_URL_LENGTH && CALL_URL_PATTERNS.some((pattern) => pattern.test(url));
}

function extractUrls(text: string): string[] {
  const unescapedText = text.replace(/&(nbsp|lt|gt|quot);/g, ' ').replace(/&amp;/g, '&');
  return (unescapedText.match(URL_PATTERN) ?? [])
    .map((url) => unwrapRedirect(url.replace(TRAILING_PUNCTUATION, '')))
    .map((url) => url.replace(/^(https?:\/\/)?/i, 'https://'));
}

function unwrapRedirect(url: string): string {
  const encodedUrl = REDIRECT_PATTERNS.map((pattern) => pattern.exec(url)?.[1]).find(Boolean);
  if (!encodedUrl) return url;
  try {
    return unwrapRedirect(decodeURIComponent(encodedUrl));
  } catch {
    // A calendar that truncates long notes can cut an escape sequence in half.
    return url;
  }
}
