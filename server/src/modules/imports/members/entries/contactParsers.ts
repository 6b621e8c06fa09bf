import moment from 'moment-timezone';

import { emailSchema, normalizePhone, phoneSchema } from '@stickside/contract';

import { CellError, type CellParser } from '../../table/ImportRow';

/** A parser that returns `undefined` for a cell that says that there is no value. */
export type ContactParser = CellParser<string | undefined>;

const absentValuePattern =
  /^(geen|nee|niet|onbekend|zie|no|none|not|unknown|see|tb[acd]|x+)( [\p{L} -]+)?$/iu;
const emailPattern = /[^\s,;/<>()|]*@[^\s,;/<>()|]*/;
/** Words, and the punctuation between two numbers. */
const phoneSeparatorPattern = /\(?\p{L}[\p{L} .]*[):]?|[,;/|&\n]/u;
/** Shorter numbers are possible only as service numbers. */
const minNationalLength = 7;

/** Reads the cell's first address, without the remarks around it. */
export const parseEmail: ContactParser = text => {
  if (absentValuePattern.test(text)) return undefined;
  const match = emailPattern.exec(text);
  // In "jan smit@example.org" the space is a typing error, and the rest is someone else's address.
  const isComplete = match && /(^|[:,;/<()]) ?$/.test(text.slice(0, match.index));
  return emailSchema.safeParse(isComplete ? match[0] : text).data ?? new CellError('invalidEmail');
};

/** Reads the cell's first number as E.164. One without a country code belongs to the country of `timeZone`. */
export async function createPhoneParser(timeZone: string): Promise<ContactParser> {
  const { isSupportedCountry, parsePhoneNumberFromString } = await import('libphonenumber-js/max');
  const defaultCountry = moment.tz
    .countries()
    .filter(country => isSupportedCountry(country))
    .find(country => moment.tz.zonesForCountry(country).includes(timeZone));

  function parseNumber(text: string): string | undefined {
    // A spreadsheet drops a leading 0 or +. Only a number in an assigned range shows which it was.
    const hasLostPrefix = /^[1-9]/.test(text);
    for (const candidate of hasLostPrefix ? [text, `+${text}`] : [text]) {
      const phone = parsePhoneNumberFromString(candidate, { defaultCountry, extract: false });
      const isPlausible =
        !hasLostPrefix && phone?.isPossible() && phone.nationalNumber.length >= minNationalLength;
      if (phone && (isPlausible || phone.isValid()))
        return phoneSchema.safeParse(phone.number).data;
    }
    return undefined;
  }

  return (text, rawText) => {
    if (absentValuePattern.test(text)) return undefined;
    const firstPart = rawText.split(phoneSeparatorPattern).find(part => /\d/.test(part)) ?? '';
    return (
      parseNumber(normalizePhone(text)) ??
      parseNumber(normalizePhone(firstPart)) ??
      new CellError('invalidPhone')
    );
  };
}
