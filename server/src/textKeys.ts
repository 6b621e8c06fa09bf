/** Returns the runs of letters and of digits in `text`, in lower case and without accents. */
export function splitWords(text: string): string[] {
  const plainText = text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  return plainText.toLowerCase().match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
}

/** Returns a key that is equal for texts that differ in case, accents, spaces or punctuation. */
export function createTextKey(text: string): string {
  return splitWords(text).join('');
}

/** Ignores case, and the leading zeros that a spreadsheet drops. */
export function createIdentifierKey(identifier: string): string {
  return identifier
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^0+(?=.)/, '');
}
