import moment from 'moment-timezone';

import {
  emailSchema,
  normalizePhone,
  phoneSchema,
  teamRoleSchema,
  type TeamRole,
} from '@stickside/contract';

import { createListParser, parseName } from '../table/cellParsers';
import { createAliasLookup } from '../table/cellText';
import { CellError, type CellParser } from '../table/ImportRow';

const maxTeamsPerRow = 10;

const listCandidateRoles = createAliasLookup<TeamRole>({
  player: ['player', 'speler', 'speelster', 'teamspeler', 'keeper', 'keepster', 'goalkeeper'],
  captain: ['captain', 'aanvoerder', 'aanvoerster'],
  trainer: ['trainer', 'trainster', 'hoofdtrainer', 'assistent-trainer', 'assistant trainer'],
  coach: ['coach', 'head coach', 'hoofdcoach', 'assistent-coach', 'assistant coach'],
  manager: ['manager', 'teammanager', 'teamleider', 'leider', 'teambegeleider', 'begeleider'],
  parent: ['parent', 'ouder', 'teamouder'],
});

const parseRole: CellParser<TeamRole> = text =>
  listCandidateRoles(text)[0]?.key ?? new CellError('unknownRole');

export const parseRoles = createListParser(/[,;/&+\n]/, parseRole, teamRoleSchema.options.length);

export const parseTeamNames = createListParser(/[,;\n]/, parseName, maxTeamsPerRow);

export const parseEmail: CellParser<string> = text =>
  emailSchema.safeParse(text).data ?? new CellError('invalidEmail');

/** Reads a phone number as E.164. One without a country code belongs to the country of `timeZone`. */
export async function createPhoneParser(
  timeZone: string,
): Promise<(text: string) => string | CellError> {
  const { isSupportedCountry, parsePhoneNumberFromString } = await import('libphonenumber-js');
  const defaultCountry = moment.tz
    .countries()
    .filter(country => isSupportedCountry(country))
    .find(country => moment.tz.zonesForCountry(country).includes(timeZone));
  return text => {
    const phone = parsePhoneNumberFromString(normalizePhone(text), {
      defaultCountry,
      extract: false,
    });
    const isValid = phone?.isPossible() && phoneSchema.safeParse(phone.number).success;
    return phone && isValid ? phone.number : new CellError('invalidPhone');
  };
}
