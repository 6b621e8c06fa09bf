import { z } from 'zod';

import {
  shirtNumberSchema,
  teamSettingsSchema,
  type PlayerChanges,
  type TeamMember,
} from '@stickside/contract';

import { createChangeTracker } from '../createChangeTracker';
import { integerTextSchema } from './integerTextSchema';

export const teamSettingsFormSchema = teamSettingsSchema.extend({
  requiredPlayerCount: integerTextSchema.pipe(teamSettingsSchema.shape.requiredPlayerCount),
});

/** Both records are keyed by member id. */
export const playersFormSchema = z.object({
  shirtNumbers: z.record(z.string(), integerTextSchema.pipe(shirtNumberSchema)),
  keeperFlags: z.record(z.string(), z.boolean()),
});
export type PlayersFormValues = z.input<typeof playersFormSchema>;

export function getPlayersFormValues(players: TeamMember[]): PlayersFormValues {
  return {
    shirtNumbers: Object.fromEntries(
      players.map(({ id, shirtNumber }) => [id, String(shirtNumber ?? '')]),
    ),
    keeperFlags: Object.fromEntries(players.map(({ id, isKeeper = false }) => [id, isKeeper])),
  };
}

/** Like `createChangeTracker`, for each field of each player. */
export function createPlayerChangeTracker(
  initialValues: PlayersFormValues,
): (values: z.output<typeof playersFormSchema>) => PlayerChanges[] {
  const parsedValues = playersFormSchema.parse(initialValues);
  const trackShirtNumbers = createChangeTracker<typeof parsedValues.shirtNumbers>(
    parsedValues.shirtNumbers,
  );
  const trackKeeperFlags = createChangeTracker<typeof parsedValues.keeperFlags>(
    parsedValues.keeperFlags,
  );
  return values => {
    const shirtNumbers = trackShirtNumbers(values.shirtNumbers);
    const keeperFlags = trackKeeperFlags(values.keeperFlags);
    return Object.keys({ ...shirtNumbers, ...keeperFlags }).map(memberId => ({
      memberId,
      shirtNumber: shirtNumbers[memberId],
      isKeeper: keeperFlags[memberId],
    }));
  };
}
