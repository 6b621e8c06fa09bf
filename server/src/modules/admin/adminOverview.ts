import type { SqlBool } from 'kysely';

import { setupStepSchema, type AdminOverview, type SetupStep } from '@stickside/contract';

import type { ClubContext } from '../../context';
import { countRows } from '../../db/expressions';
import { selectAppStatuses } from '../directory/appStatusQueries';
import { countReportedMessages } from '../messages/reports';

function countClubRows(context: ClubContext) {
  const { db, club } = context;
  const teams = db.selectFrom('teams').where('clubId', '=', club.id);
  const members = db.selectFrom('members').where('clubId', '=', club.id);
  const locations = db.selectFrom('locations').where('clubId', '=', club.id);
  const activities = db.selectFrom('activities').select('id').where('clubId', '=', club.id);
  const newsItems = db.selectFrom('newsItems').select('id').where('clubId', '=', club.id);
  const invitations = db.selectFrom('invitations').select('memberId').where('clubId', '=', club.id);
  const appStatuses = db.selectFrom(selectAppStatuses(context).as('statuses')).select('memberId');
  return db
    .selectNoFrom(eb => [
      countRows(teams.where('isArchived', '=', false)).as('teamCount'),
      countRows(members.where('status', '=', 'active')).as('memberCount'),
      countRows(locations.where('parentId', 'is', null).where('teamId', 'is', null)).as(
        'locationCount',
      ),
      eb.exists(activities.where('type', '=', 'match')).as('hasMatches'),
      eb.exists(activities.where('type', '=', 'training')).as('hasTrainings'),
      eb.exists(newsItems).as('hasNews'),
      eb.exists(invitations).as('hasInvitations'),
      eb.exists(appStatuses.where('canInvite', 'is', true)).as('hasInvitableMembers'),
    ])
    .executeTakeFirstOrThrow();
}

export async function getAdminOverview(context: ClubContext): Promise<AdminOverview> {
  const { club } = context;
  const { hasMatches, hasTrainings, hasNews, hasInvitations, hasInvitableMembers, ...counts } =
    await countClubRows(context);
  const isDoneByStep: Record<SetupStep, SqlBool> = {
    address: club.address !== null,
    logo: club.logoUrl !== null,
    // A new club already has its first admin.
    members: counts.memberCount > 1,
    teams: counts.teamCount > 0,
    locations: counts.locationCount > 0,
    matches: hasMatches,
    trainings: hasTrainings,
    news: hasNews,
  };
  const remainingSteps = setupStepSchema.options.filter(step => !isDoneByStep[step]);
  const needsInvitations =
    !hasInvitations && (!isDoneByStep.members || Boolean(hasInvitableMembers));
  return {
    ...counts,
    remainingSteps,
    needsInvitations,
    reportedMessageCount: await countReportedMessages(context),
  };
}
