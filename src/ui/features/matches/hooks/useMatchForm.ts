import { findOnlyTeamId, listPermittedTeams } from '@domain/activities/activityPlanning';
import { getDefaultTimeRange } from '@domain/activities/activityTimes';
import {
  createMatchFormValues,
  getMatchChanges,
  getMatchFormValues,
  getMatchSchedule,
  matchFormSchema,
  type MatchFormBody,
  type MatchFormValues,
} from '@domain/matches/matchForm';
import { canPlanPracticeMatches, type MatchDetail, type TeamReference } from '@stickside/contract';
import { useActivitySaving } from '@ui/shared/activities/form/useActivitySaving';
import { useZodForm, type FormSubmitOptions } from '@ui/shared/forms';
import { useCurrentMember, useNow, useSession } from '@ui/shared/runtime';

import { useSaveMatchMutation } from './matchQueries';

/** With `match` the form edits it; otherwise it creates a match for `teamId` on `day`. */
export interface MatchFormOptions {
  match?: MatchDetail;
  teamId?: string;
  day?: string;
}

interface MatchFormState extends FormSubmitOptions<MatchFormValues, MatchFormBody, MatchDetail> {
  /** The choices for `homeTeamId`; undefined when the user may choose any team. */
  teams: TeamReference[] | undefined;
}

export function useMatchForm({ match, teamId, day }: MatchFormOptions): MatchFormState {
  const member = useCurrentMember();
  const now = useNow();
  const { timeZone } = useSession().club;
  const { original, getConfirmation, showSavedActivity } = useActivitySaving('match', match);
  const saveMutation = useSaveMatchMutation(original);
  const staffTeams = listPermittedTeams(member, canPlanPracticeMatches);
  const isOpponentStaff = staffTeams.some(team => team.id === original?.opponentTeamId);
  const teams = member.isAdmin || isOpponentStaff ? undefined : staffTeams;
  const form = useZodForm(
    matchFormSchema,
    original
      ? getMatchFormValues(original)
      : createMatchFormValues({
          homeTeamId: teamId ?? findOnlyTeamId(teams) ?? null,
          isPractice: !member.isAdmin,
          startsAt: getDefaultTimeRange(now, 0, day).startsAt,
          refereeCodes: member.isAdmin ? '' : undefined,
        }),
  );

  return {
    form,
    teams,
    onSubmit: (body, changes) =>
      original
        ? saveMutation.mutateAsync(body, getMatchChanges(original, body, changes))
        : saveMutation.mutateAsync({ ...body, teamId: body.homeTeamId ?? undefined }),
    getConfirmation: body => getConfirmation(getMatchSchedule(original, body, timeZone)),
    onSaved: showSavedActivity,
  };
}
