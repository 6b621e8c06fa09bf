const maxExcerptLength = 160;

/** Returns the start of `body` on one line. A longer text is cut after a word and ends in "…". */
export function buildExcerpt(body: string): string {
  const text = body.replace(/\s+/g, ' ');
  if (text.length <= maxExcerptLength) return text;
  const wordEndIndex = text.lastIndexOf(' ', maxExcerptLength);
  const prefix = text.slice(0, wordEndIndex > 0 ? wordEndIndex : maxExcerptLength);
  // Removes trailing punctuation, or the first half of a surrogate pair.
  return `${prefix.replace(/[.,;:\uD800-\uDBFF]$/, '')}…`;
}
