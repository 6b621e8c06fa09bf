import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isClubEvent, type ActivityDetail, type AttendanceEntry } from '@stickside/contract';

import { AttendanceButton } from '../../attendance/AttendanceButton';
import { useHasDelayedAnswer, usePendingAnswers } from '../../attendance/useAttendance';
import { Avatar, IconButton, ListRow, Typography } from '../../components';
import { joinDetails, useFormatters } from '../../i18n';
import { maxFontScale, textStyles, useHasLargeText } from '../../theme';
import { AbsenceReasonSheet } from './AbsenceReasonSheet';

const twoLineHeight = textStyles.body.lineHeight + textStyles.caption.lineHeight;

interface AnswerRowProps {
  activity: ActivityDetail;
  entry: AttendanceEntry & { canReadReason?: boolean; reply?: string };
  canAnswer: boolean;
  photoUrl: string | null | undefined;
  title: string;
  subtitle: string;
  /** By default a press expands a row that has a reason. */
  onPress?: () => void;
}

/** One person's answer. A change of the answer keeps its height, so the rows under it do not move. */
export function AnswerRow({
  photoUrl,
  title,
  subtitle,
  onPress,
  ...buttonProps
}: AnswerRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { activity, entry, canAnswer } = buttonProps;
  const minHeight = twoLineHeight * Math.min(useWindowDimensions().fontScale, maxFontScale);
  const hasLargeText = useHasLargeText();
  const [isEditingReason, setIsEditingReason] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleExpansion = entry.reason ? () => setIsExpanded(!isExpanded) : undefined;
  const isPending = usePendingAnswers(activity.id).some(
    ({ memberId }) => memberId === entry.memberId,
  );
  const isDelayed = useHasDelayedAnswer(activity.id) && isPending;
  // A club event has no staff who would read a reason.
  const takesReason = entry.canReadReason !== false && !isClubEvent(activity);
  const awayText =
    entry.awayUntil && t('absences.awayUntil', { date: formatDate(entry.awayUntil) });
  const caption = isDelayed
    ? joinDetails(t('attendance.pending'), entry.reason)
    : joinDetails(awayText, subtitle);
  return (
    <>
      <ListRow
        leading={<Avatar name={entry.name} photoUrl={photoUrl} />}
        title={
          <View style={[styles.texts, { minHeight }]}>
            <Typography weight="medium" numberOfLines={hasLargeText ? 2 : 1}>
              {title}
            </Typography>
            {caption !== '' && (
              <Typography
                variant="caption"
                color={isDelayed ? 'duty' : 'textMuted'}
                numberOfLines={isExpanded || !canAnswer || entry.reply ? undefined : 1}
              >
                {caption}
              </Typography>
            )}
          </View>
        }
        onPress={onPress ?? toggleExpansion}
        action={
          <>
            {canAnswer && takesReason && entry.state === 'absent' && (
              <IconButton
                icon={entry.reason ? 'comment-text-outline' : 'comment-plus-outline'}
                color="textMuted"
                label={t('activityDetail.reasonFor', { name: entry.name })}
                onPress={() => setIsEditingReason(true)}
              />
            )}
            <AttendanceButton {...buttonProps} />
          </>
        }
      />
      {isEditingReason && (
        <AbsenceReasonSheet
          activity={activity}
          entry={entry}
          onClose={() => setIsEditingReason(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ texts: { justifyContent: 'center' } });
