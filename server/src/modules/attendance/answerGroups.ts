import { buildJsonListSql } from '../../db/sqlFragments';
import type { Answer } from '../activities/activityRecord';

/** The members who gave the same answer. */
export interface AnswerGroup extends Omit<Answer, 'memberId'> {
  memberIds: string[];
}

/** The `from` and `where` clauses for the answers that count for `activities`. */
export const currentAnswersSql =
  'from attendance where activity_id = activities.id and local_date = activities.local_date';

/** The `AnswerGroup` list of `activities`, whose JSON is less than half that of its answers. */
export const answerGroupsSql = buildJsonListSql(`
  select array_agg(member_id) as "memberIds", team_id as "teamId", participant_group as "group",
    state, reason
  ${currentAnswersSql}
  group by state, participant_group, reason, team_id`);

export function expandAnswerGroups(answerGroups: AnswerGroup[]): Answer[] {
  const answers: Answer[] = [];
  for (const { memberIds, teamId, group, state, reason } of answerGroups) {
    for (const memberId of memberIds) answers.push({ memberId, teamId, group, state, reason });
  }
  return answers;
}
