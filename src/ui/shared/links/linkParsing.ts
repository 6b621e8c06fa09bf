import { tokenize } from 'linkifyjs';

import { buildPhoneUrl } from '@domain/buildPhoneUrl';

const allowedUrlPattern = /^(https?:\/\/|mailto:)\S+$/i;

/** Two sentences without a space between them, such as "door.De": the "top-level domain" is capitalised. */
const joinedSentencesPattern = /^(?![Ww]{3}\.)[^/@:]+\.[A-Z][a-z]+$/;

/** "0" and 9 or 10 digits. */
const nationalNumber = /\b0\d(?:[ \u00a0\u202f()-]*\d){8}\d?/.source;
/** "+" and 10 to 15 digits. */
const internationalNumber = /\+\d(?:[ \u00a0\u202f()-]*\d){9,10}\d{0,4}/.source;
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
  const segments: TextSegment[] = [];
  let plainText = '';
  for (const token of tokenize(text)) {
    const tokenText = token.toString();
    if (token.isLink && !joinedSentencesPattern.test(tokenText)) {
      const url = token.toHref('https');
      segments.push(...splitPhoneNumbers(plainText), {
        text: tokenText,
        url: allowedUrlPattern.test(url) ? url : undefined,
      });
      plainText = '';
    } else {
      plainText += tokenText;
    }
  }
  return [...segments, ...splitPhoneNumbers(plainText)];
}

/** Returns "example.org" for "https://www.example.org/news". */
export function getHostName(url: string): string | undefined {
  return /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#:]+)/i.exec(url)?.[1];
}
