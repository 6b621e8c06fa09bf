import { listTeamsByRole } from '@domain/activities/activityPlanning';
import { getDefaultTimeRange } from '@domain/activities/activityTimes';
import {
  createMatchFormValues,
  getMatchFormValues,
  matchFormSchema,
  type MatchFormBody,
  type MatchFormValues,
} from '@domain/matches/matchForm';
import { pickChangedFields } from '@domain/pickChangedFields';
import { staffRoles, type MatchDetail, type TeamReference } from '@stickside/contract';
import { useCacheDetail } from '@ui/shared/activities/detail';
import { useActivitySaving } from '@ui/shared/activities/form/useActivitySaving';
import { useCreateOrUpdate } from '@ui/shared/api';
import type { ConfirmationOptions } from '@ui/shared/feedback';
import { useZodForm, type FormSubmitOptions } from '@ui/shared/forms';
import { useCurrentMember, useNow } from '@ui/shared/runtime';

/** The server notifies the people involved when one of these fields changes. */
const announcedFieldNames = [
  'startsAt',
  'isTimeKnown',
  'locationIds',
  'homeTeamId',
  'opponentTeamId',
];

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
  const { original, getConfirmation, showSavedActivity } = useActivitySaving(match);
  const saveMatch = useCreateOrUpdate('createMatch', {
    id: original?.id,
    initialValues: original,
    onSuccess: useCacheDetail(),
  });
  const staffTeams = listTeamsByRole(member, staffRoles);
  const isOpponentStaff = staffTeams.some(team => team.id === original?.opponentTeamId);
  const teams = member.isAdmin || isOpponentStaff ? undefined : staffTeams;
  const onlyTeam = teams?.length === 1 ? teams[0] : undefined;
  const form = useZodForm(
    matchFormSchema,
    original
      ? getMatchFormValues(original)
      : createMatchFormValues({
          homeTeamId: teamId ?? onlyTeam?.id ?? null,
          isPractice: !member.isAdmin,
          startsAt: getDefaultTimeRange(now, 0, day).startsAt,
          refereeCodes: member.isAdmin ? '' : undefined,
        }),
  );

  function getSaveConfirmation(body: MatchFormBody): ConfirmationOptions | undefined {
    if (!original)
      return body.isPractice && body.homeTeamId
        ? getConfirmation({ endsAt: body.startsAt })
        : undefined;
    const changes = pickChangedFields(original, body);
    const isAnnounced = announcedFieldNames.some(fieldName => fieldName in changes);
    return isAnnounced
      ? getConfirmation({ startsAt: body.startsAt, endsAt: body.startsAt })
      : undefined;
  }

  return {
    form,
    teams,
    onSubmit: body =>
      saveMatch(original ? body : { ...body, teamId: body.homeTeamId ?? undefined }),
    getConfirmation: getSaveConfirmation,
    onSaved: showSavedActivity,
  };
}
