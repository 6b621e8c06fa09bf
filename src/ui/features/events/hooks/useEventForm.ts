import type { z } from 'zod';

import { getDefaultTimeRange } from '@domain/activities/activityTimes';
import { createEventBodySchema, type EventDetail } from '@stickside/contract';
import { useActivitySaving } from '@ui/shared/activities/form/useActivitySaving';
import { useZodForm, type FormSubmitOptions } from '@ui/shared/forms';
import { useServices } from '@ui/shared/runtime';

import { useSaveEventMutation, type EventValues } from './eventQueries';

const defaultDurationMinutes = 120;

type EventInput = z.input<typeof createEventBodySchema>;

export interface EventFormOptions {
  /** The event to edit. Without it the form creates one, for `teamId` and on `day`. */
  event?: EventDetail;
  teamId?: string;
  day?: string;
}

export function useEventForm({
  event,
  teamId,
  day,
}: EventFormOptions): FormSubmitOptions<EventInput, EventValues, EventDetail> {
  const { clock } = useServices();
  const { original, getConfirmation, showSavedActivity } = useActivitySaving('event', event);
  const saveMutation = useSaveEventMutation(original);
  const form = useZodForm(
    createEventBodySchema,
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
