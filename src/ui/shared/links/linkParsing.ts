import { tokenize } from 'linkifyjs';

import { buildPhoneUrl } from '@domain/buildPhoneUrl';

const allowedUrlPattern = /^(https?:\/\/|mailto:)\S+$/i;

/** "0" and 9 or 10 digits. */
const nationalNumber = /\b0\d(?:[ ()-]*\d){8}\d?/.source;
/** "+" and 10 to 15 digits. */
const internationalNumber = /\+\d(?:[ ()-]*\d){9,10}\d{0,4}/.source;
const notInDate = /(?<!\d-)(?!\d\d-\d\d?-\d{4}\b)/.source;
const notInIban = /(?<![A-Z]{2}\d\d ?[A-Z]{4} (?:\d{4} )*)/.source;
const notContinued = /(?!\w|[:.,]\d)/.source;

const phonePattern = new RegExp(
  `(${notInDate}${notInIban}${nationalNumber}|${internationalNumber})${notContinued}`,
  'i',
);

interface TextSegment {
  text: string;
  url?: string;
}

function splitPhoneNumbers(plainText: string): TextSegment[] {
  // `split` returns the pattern's capture group at the odd indices.
  return plainText
    .split(phonePattern)
    .map((text, index) => ({ text, url: index % 2 === 1 ? buildPhoneUrl(text) : undefined }));
}

/** Splits `text` into segments. Only `http`, `https`, `mailto` and `tel` links get a `url`. */
export function splitLinks(text: string): TextSegment[] {
  return tokenize(text).flatMap(token => {
    if (!token.isLink) return splitPhoneNumbers(token.toString());
    const url = token.toHref('https');
    return { text: token.toString(), url: allowedUrlPattern.test(url) ? url : undefined };
  });
}

/** Returns "example.org" for "https://www.example.org/news". */
export function getHostName(url: string): string | undefined {
  return /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#:]+)/i.exec(url)?.[1];
}
