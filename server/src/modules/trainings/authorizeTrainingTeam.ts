import { assertAllowed } from '../../errors';
import type { MemberContext } from '../../http/legacyContext';
import { canPlanTrainings } from '../activities/permissions';
import { assertActiveTeam } from '../directory/teamQueries';

/** Throws unless the caller may add a training to the schedule of `teamId`. */
export async function authorizeTrainingTeam(context: MemberContext, teamId: string): Promise<void> {
  await assertActiveTeam(context, teamId);
  assertAllowed(canPlanTrainings(context.caller, teamId), `plan trainings for team ${teamId}`);
}
