import type { MemberContext } from '../../http/context';
import { assertAllowed } from '../../http/HttpError';
import { canPlanTrainings } from '../activities/permissions';
import { assertActiveTeam } from '../teams/teamQueries';

/** Throws unless the caller may add a training to the schedule of `teamId`. */
export async function authorizeTrainingTeam(context: MemberContext, teamId: string): Promise<void> {
  await assertActiveTeam(context, teamId);
  assertAllowed(canPlanTrainings(context.caller, teamId), `plan trainings for team ${teamId}`);
}
