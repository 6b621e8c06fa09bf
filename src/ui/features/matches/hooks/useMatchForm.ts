import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createId } from '@data/createId';
import { getAnnouncement, listTeamsByRole, pickChangedFields } from '@domain/activityPlanning';
import { getDefaultTimeRange } from '@domain/activityTimes';
import {
  createMatchFormValues,
  getMatchFormValues,
  matchFormSchema,
  type MatchFormBody,
  type MatchFormValues,
} from '@domain/matchForm';
import { staffRoles, type MatchDetail, type TeamReference } from '@stickside/contract';
import { useCacheDetail } from '@ui/shared/activityDetail';
import { useRouteMutation } from '@ui/shared/api';
import { useZodForm, type FormSubmitOptions } from '@ui/shared/forms';
import { useRootNavigation } from '@ui/shared/navigation';
import { useCurrentMember, useNow } from '@ui/shared/runtime';

/** With `match` the form edits it; otherwise it creates a match for `teamId` on `day`. */
export interface MatchFormOptions {
  match?: MatchDetail;
  teamId?: string;
  day?: string;
}

interface MatchFormState extends FormSubmitOptions<MatchFormValues, MatchFormBody, MatchDetail> {
  /** The teams for which the user may plan a match; undefined for an admin, who may for all. */
  teams: TeamReference[] | undefined;
}

export function useMatchForm({ match, teamId, day }: MatchFormOptions): MatchFormState {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const member = useCurrentMember();
  const now = useNow();
  const creation = useRouteMutation('createMatch');
  const update = useRouteMutation('updateMatch', { onSuccess: useCacheDetail() });
  const [newMatchId] = useState(createId);
  // Changes are relative to what the form started from, not to a later refetch.
  const [original] = useState(match);
  const teams = member.isAdmin ? undefined : listTeamsByRole(member, staffRoles);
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

  if (!original) {
    return {
      form,
      teams,
      onSubmit: body =>
        creation.mutateAsync({
          body: { ...body, id: newMatchId, teamId: body.homeTeamId ?? undefined },
        }),
      onSaved: summary => navigation.replace('MatchDetail', { id: summary.id, summary }),
    };
  }
  return {
    form,
    teams,
    onSubmit: body =>
      update.mutateAsync({ params: { id: original.id }, body: pickChangedFields(original, body) }),
    getConfirmation(body) {
      const changes = pickChangedFields(original, body);
      const startsAt = 'isTimeKnown' in changes ? body.startsAt : changes.startsAt;
      const announcement = getAnnouncement(original, { ...changes, startsAt }, now);
      return (
        announcement && {
          title: t('matches.form.confirmTitle'),
          message: t(
            announcement === 'moved'
              ? 'matches.form.movedMessage'
              : 'activityDetail.notifiesEveryone',
          ),
          confirmLabel: t('common.save'),
        }
      );
    },
  };
}
