import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import {
  getFirstName,
  replySchema,
  type ActivityDetail,
  type Participant,
} from '@stickside/contract';

import { useSetAttendance } from '../../attendance/useAttendance';
import { Icon, ListRow } from '../../components';
import { FormSheet, TextField, useZodForm } from '../../forms';
import { joinDetails } from '../../i18n';

const replyFormSchema = z.object({ reply: replySchema });

interface ReplyRowProps {
  activity: ActivityDetail;
  participant: Participant;
  question: string;
}

function ReplySheet({
  activity,
  participant,
  question,
  ...sheetProps
}: ReplyRowProps & { title: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const setAttendance = useSetAttendance();
  const form = useZodForm(replyFormSchema, { reply: participant.reply ?? '' });
  const { state, reason } = participant;
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      onSubmit={({ reply }) =>
        setAttendance(activity, participant, {
          state,
          reason,
          reply: reply ?? '',
          expectedQuestion: question,
        })
      }
    >
      <TextField
        control={form.control}
        name="reply"
        kind="multiline"
        label={question}
        hint={t('activityDetail.reasonHint')}
        autoFocus
      />
    </FormSheet>
  );
}

/** An event's question, with the reply of one family member. */
export function ReplyRow(props: ReplyRowProps): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { question, participant } = props;
  const title = t('events.replyFor', { name: getFirstName(participant.name) });
  const replyText = participant.reply ?? t('events.noReply');
  // A reply is sent with the current state, which would outlast the absence period that gives it.
  const isEditable = participant.awayUntil === undefined;
  return (
    <>
      <ListRow
        leading={
          <View style={styles.icon}>
            <Icon name="comment-question-outline" color="textMuted" />
          </View>
        }
        title={question}
        subtitle={replyText}
        aria-label={isEditable ? joinDetails(question, replyText, title) : undefined}
        trailing={
          isEditable && (
            <View style={styles.icon}>
              <Icon name="pencil-outline" color={participant.reply ? 'textMuted' : 'primary'} />
            </View>
          )
        }
        hasChevron={false}
        onPress={isEditable ? () => setIsEditing(true) : undefined}
      />
      {isEditing && <ReplySheet {...props} title={title} onClose={() => setIsEditing(false)} />}
    </>
  );
}

// The width is that of the avatar and the answer button in the row above.
const styles = StyleSheet.create({ icon: { width: 36, alignItems: 'center' } });
