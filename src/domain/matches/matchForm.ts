import moment from 'moment';
import { z } from 'zod';

import {
  createMatchBodySchema,
  getValidationCode,
  matchSideFieldsSchema,
  resolveMatchSchedule,
  type MatchDetail,
  type RouteInput,
} from '@stickside/contract';

import type { ScheduleFields } from '../activities/activityPlanning';
import { getHourInZone } from '../dates';

/** Parses one code per line. An error in any line is reported on the text as a whole. */
export const codeLinesSchema = z.string().transform((text, context) => {
  const codes = [...new Set(text.split('\n').map(line => line.trim()))].filter(Boolean);
  const { error } = matchSideFieldsSchema.safeParse({ codes }, { error: getValidationCode });
  if (error) context.addIssue({ code: 'custom', message: error.issues[0]?.message });
  return codes;
});

/** The fields that name the two sides, by how many of them are the club's own teams. */
const sideFieldNames = {
  external: ['homeTeamId', 'opponent'],
  internal: ['homeTeamId', 'opponentTeamId'],
  otherClubs: ['homeTeamName', 'opponent'],
} as const;

const valuesSchema = z.object({
  pairing: z.enum(['external', 'internal', 'otherClubs']),
  homeTeamId: z.string().nullable(),
  homeTeamName: z.string(),
  opponent: z.string(),
  opponentTeamId: z.string().nullable(),
  opponentTeamName: z.string(),
  isHome: z.boolean(),
  isPractice: z.boolean(),
  startsAt: z.string(),
  isTimeUnknown: z.boolean(),
  locationIds: z.array(z.string()),
  codes: codeLinesSchema,
  /** Undefined for a user who may not set them. */
  refereeCodes: codeLinesSchema.optional(),
});
export type MatchFormValues = z.input<typeof valuesSchema>;

function buildMatchBody(values: z.output<typeof valuesSchema>): RouteInput<'createMatch'>['body'] {
  const { pairing, isTimeUnknown, opponentTeamName, ...fields } = values;
  return {
    ...fields,
    isTimeKnown: !isTimeUnknown,
    // Noon falls on the same day in the club's time zone when the device is in another one.
    ...(isTimeUnknown && {
      startsAt: moment(fields.startsAt).startOf('day').hour(12).toISOString(),
    }),
    ...(pairing === 'internal' ? { opponent: opponentTeamName } : { opponentTeamId: null }),
    ...(pairing === 'otherClubs'
      ? { homeTeamId: null, isHome: true, codes: undefined }
      : { homeTeamName: null }),
  };
}

/** Validates the match form, and converts its values to a request body. */
export const matchFormSchema = valuesSchema
  .superRefine((values, context) => {
    for (const fieldName of sideFieldNames[values.pairing]) {
      if (!values[fieldName]?.trim()) {
        context.addIssue({ code: 'custom', path: [fieldName], message: 'required' });
      }
    }
  })
  .transform(buildMatchBody)
  .pipe(createMatchBodySchema);
export type MatchFormBody = z.output<typeof matchFormSchema>;

export function createMatchFormValues(
  defaults: Pick<MatchFormValues, 'homeTeamId' | 'isPractice' | 'startsAt' | 'refereeCodes'>,
): MatchFormValues {
  return {
    pairing: 'external',
    homeTeamName: '',
    opponent: '',
    opponentTeamId: null,
    opponentTeamName: '',
    isHome: true,
    isTimeUnknown: false,
    locationIds: [],
    codes: '',
    ...defaults,
  };
}

function getSideValues(match: MatchDetail): Partial<MatchFormValues> {
  const { homeTeamId, opponent, opponentTeamId, fixture } = match;
  if (opponentTeamId) return { pairing: 'internal', opponentTeamId, opponentTeamName: opponent };
  if (homeTeamId) return { opponent };
  return { pairing: 'otherClubs', homeTeamName: fixture.home.name, opponent: fixture.away.name };
}

export function getMatchFormValues(match: MatchDetail): MatchFormValues {
  const { homeTeamId, isPractice, startsAt, isHome, locationIds, codes = [] } = match;
  const refereeCodes = match.canSetRefereeCodes ? match.refereeCodes?.join('\n') : undefined;
  return {
    ...createMatchFormValues({ homeTeamId, isPractice, startsAt, refereeCodes }),
    ...getSideValues(match),
    isHome,
    isTimeUnknown: !match.isTimeKnown,
    locationIds,
    codes: codes.join('\n'),
  };
}

/**
 * Returns the fields to send for `changes`. The form shows other clubs' away match as a home match
 * with its names exchanged, so a changed name needs the other name and `isHome` too.
 */
export function getMatchChanges(
  original: MatchDetail,
  { homeTeamName, opponent, isHome }: MatchFormBody,
  changes: Partial<MatchFormBody>,
): Partial<MatchFormBody> {
  const areNamesExchanged = !original.homeTeamId && !original.isHome;
  return areNamesExchanged && ('homeTeamName' in changes || 'opponent' in changes)
    ? { ...changes, homeTeamName, opponent, isHome }
    : changes;
}

/** Returns `body` with the times that the server stores for it. */
export function getMatchSchedule(
  original: MatchDetail | undefined,
  body: MatchFormBody,
  timeZone: string,
): ScheduleFields {
  const { startsAt, endsAt } = resolveMatchSchedule({
    startsAt: new Date(body.startsAt),
    isTimeKnown: body.isTimeKnown ?? true,
    current: original && {
      startsAt: new Date(original.startsAt),
      endsAt: new Date(original.endsAt),
      isTimeKnown: original.isTimeKnown,
    },
    getInstantAtHour: hour => getHourInZone(body.startsAt, hour, timeZone),
  });
  return { ...body, startsAt: startsAt.toISOString(), endsAt: endsAt.toISOString() };
}
