/** Soft hyphens, zero-width spaces and direction marks. Joiners stay: emoji and scripts need them. */
const invisibleCharacterPattern =
  /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

const bareDomainPattern = /^(?:[^\s./?#@:]+\.)+[a-z]{2,}(?::\d+)?(?:[/?#]|$)/i;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(invisibleCharacterPattern, '');
}

/** Returns typed, pasted or imported `text` as one trimmed line in NFC, with single spaces. */
export function normalizeLine(text: string): string {
  return removeInvisibleCharacters(text).normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns a phone number in ASCII, with the grouping that it was written in. */
export function normalizePhone(text: string): string {
  return (
    normalizeLine(text.normalize('NFKC'))
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      // Exports put an apostrophe before "+", so that spreadsheets do not see a formula.
      .replace(/^(?:'|tel: ?)/i, '')
      .replace(/^\((\+\d+)\)/, '$1')
  );
}

/** Returns the lower-case address, also of "mailto:address" and "Name <address>". */
export function normalizeEmail(text: string): string {
  return normalizeLine(text)
    .toLowerCase()
    .replace(/^[^<>@]*<([^<>]+)>$/, '$1')
    .replace(/^mailto:/, '');
}

/** Returns a web address with a lower-case scheme, which is `https` for a bare domain. */
export function normalizeWebUrl(text: string): string {
  const url = normalizeLine(text);
  return bareDomainPattern.test(url)
    ? `https://${url}`
    : url.replace(/^https?:/i, scheme => scheme.toLowerCase());
}
