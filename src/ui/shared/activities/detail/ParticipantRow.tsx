import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, getLocalDate } from '@domain/dates';
import type { ActivityDetail, Participant } from '@stickside/contract';

import { joinDetails, useFormatters } from '../../i18n';
import { useRootNavigation } from '../../navigation';
import { useSession, useToday } from '../../runtime';
import { formatRoles, getParentLabel } from '../../teams/memberLabels';
import { AnswerRow } from './AnswerRow';

interface ParticipantRowProps {
  activity: ActivityDetail;
  participant: Participant;
}

/** "Not on the app yet" or "Reminded yesterday", until the person has an answer. */
function useUnansweredText({ state, isNotOnApp, remindedAt }: Participant): string | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  if (state !== 'unknown') return undefined;
  if (isNotOnApp) return t('invitations.notOnApp');
  if (!remindedAt) return undefined;
  const date = getLocalDate(remindedAt);
  if (date === today) return t('activityDetail.remindedToday');
  if (date === addDays(today, -1)) return t('activityDetail.remindedYesterday');
  return t('activityDetail.remindedOn', { date: formatDate(remindedAt) });
}

export function ParticipantRow({ activity, participant }: ParticipantRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { memberId, name, group, roles, isSubstitute, childNames, reason } = participant;
  const unansweredText = useUnansweredText(participant);
  const isUser = useSession().member?.id === memberId;
  const notableRoles = roles.filter(role => role !== 'player' && role !== 'parent');
  return (
    <AnswerRow
      activity={activity}
      entry={participant}
      canAnswer={participant.canAnswer}
      photoUrl={participant.photoUrl}
      title={name}
      subtitle={joinDetails(
        isUser && t('common.you'),
        formatRoles(t, notableRoles),
        participant.isKeeper && activity.itemType !== 'event' && t('squad.keeper'),
        isSubstitute && t('activityDetail.substitute'),
        group === 'parent' && getParentLabel(t, childNames),
        unansweredText,
        reason,
        participant.reply,
      )}
      onPress={() => navigation.navigate('PlayerProfile', { id: memberId, name })}
    />
  );
}
