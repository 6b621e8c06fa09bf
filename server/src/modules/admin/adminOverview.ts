import { setupStepSchema, type AdminOverview, type SetupStep } from '@stickside/contract';

import { definePreparedQuery } from '../../db/database';
import { requireFound } from '../../errors';
import type { MemberContext } from '../../http/legacyContext';

interface ClubContents extends Omit<AdminOverview, 'remainingSteps'> {
  hasMatches: boolean;
  hasTrainings: boolean;
  hasNews: boolean;
}

const selectClubContents = definePreparedQuery<[clubId: string], ClubContents>(
  'selectClubContents',
  `select
    (select count(*) from teams where club_id = $1 and not is_archived) as "teamCount",
    (select count(*) from members where club_id = $1 and status = 'active') as "memberCount",
    (select count(*) from locations where club_id = $1 and parent_id is null) as "locationCount",
    exists (select from activities where club_id = $1 and type = 'match') as "hasMatches",
    exists (select from activities where club_id = $1 and type = 'training') as "hasTrainings",
    exists (select from news_items where club_id = $1) as "hasNews"`,
);

export async function getAdminOverview({ db, caller }: MemberContext): Promise<AdminOverview> {
  const { club } = caller;
  const [row] = await selectClubContents(db, club.id);
  const contents = requireFound(row, `club ${club.id}`);
  const isDoneByStep: Record<SetupStep, boolean> = {
    address: club.address !== null,
    logo: club.logoUrl !== null,
    // A new club already has its first admin.
    members: contents.memberCount > 1,
    teams: contents.teamCount > 0,
    locations: contents.locationCount > 0,
    matches: contents.hasMatches,
    trainings: contents.hasTrainings,
    news: contents.hasNews,
  };
  const remainingSteps = setupStepSchema.options.filter(step => !isDoneByStep[step]);
  return { ...contents, remainingSteps };
}
