import { tokenize, type MultiToken } from 'linkifyjs';

import { buildPhoneUrl } from '@domain/buildPhoneUrl';

import { phoneTokenType, registerPhonePlugin } from './registerPhonePlugin';

registerPhonePlugin();

const allowedUrlPattern = /^(https?:\/\/|mailto:)\S+$/i;
const datePattern = /^\d\d-\d\d?-\d{4}\b/;
const ibanPrefixPattern = /[A-Z]{2}\d\d ?[A-Z]{4} $/i;
const ibanPrefixLength = 10;
const continuedNumberPattern = /^(\w|[:.,]\d)/;

interface TextSegment {
  text: string;
  url?: string;
}

/** Returns undefined for digits that are part of a date, a bank account or a longer number. */
function getPhoneUrl(token: MultiToken, text: string): string | undefined {
  const startIndex = token.startIndex();
  const endIndex = token.endIndex();
  const isOtherNumber =
    datePattern.test(token.v) ||
    ibanPrefixPattern.test(text.substring(startIndex - ibanPrefixLength, startIndex)) ||
    continuedNumberPattern.test(text.substring(endIndex, endIndex + 2));
  return isOtherNumber ? undefined : buildPhoneUrl(token.v);
}

function getLinkUrl(token: MultiToken, text: string): string | undefined {
  if (token.t === phoneTokenType) return getPhoneUrl(token, text);
  const url = token.toHref('https');
  return token.isLink && allowedUrlPattern.test(url) ? url : undefined;
}

/** Splits `text` into segments. Only `http`, `https`, `mailto` and `tel` links get a `url`. */
export function splitLinks(text: string): TextSegment[] {
  return tokenize(text).map(token => ({ text: token.v, url: getLinkUrl(token, text) }));
}
