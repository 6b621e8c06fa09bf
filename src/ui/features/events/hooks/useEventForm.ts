import type { z } from 'zod';

import { getDefaultTimeRange } from '@domain/activities/activityTimes';
import { getDateInZone } from '@domain/dates';
import { createEventBodySchema, isDeadlineAfterStart, type EventDetail } from '@stickside/contract';
import { useActivitySaving } from '@ui/shared/activities/form/useActivitySaving';
import { useZodForm, type FormSubmitOptions } from '@ui/shared/forms';
import { useServices, useSession } from '@ui/shared/runtime';

import { useSaveEventMutation, type EventValues } from './eventQueries';

const defaultDurationMinutes = 120;

export type EventInput = z.input<typeof createEventBodySchema>;

export interface EventFormOptions {
  /** The event to edit. Without it the form creates one, for `teamId` and on `day`. */
  event?: EventDetail;
  /** Null for a club event. */
  teamId?: string | null;
  day?: string;
}

function createFormSchema(timeZone: string): typeof createEventBodySchema {
  return createEventBodySchema.refine(
    ({ answerDeadline, startsAt }) =>
      !isDeadlineAfterStart(answerDeadline, getDateInZone(startsAt, timeZone)),
    { path: ['answerDeadline'], error: 'deadlineAfterStart' },
  );
}

export function useEventForm(
  { event, teamId, day }: EventFormOptions,
  saveOptions: { keepsReplies: boolean },
): FormSubmitOptions<EventInput, EventValues, EventDetail> {
  const { clock } = useServices();
  const { timeZone } = useSession().club;
  const { original, getConfirmation, showSavedActivity } = useActivitySaving(
    'event',
    event,
    teamId === null ? 'club' : 'team',
  );
  const saveMutation = useSaveEventMutation(original, saveOptions);
  const form = useZodForm(
    createFormSchema(timeZone),
    original ?? {
      teamId,
      title: '',
      description: '',
      locationIds: [],
      invitesParents: false,
      ...getDefaultTimeRange(clock.now(), defaultDurationMinutes, day),
    },
  );
  return {
    form,
    getConfirmation,
    onSubmit: saveMutation.mutateAsync,
    onSaved: showSavedActivity,
  };
}
