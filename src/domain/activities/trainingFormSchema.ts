import { z } from 'zod';

import {
  createTrainingSeriesBodySchema,
  maxSeriesLength,
  updateTrainingBodySchema,
} from '@stickside/contract';

import { countWeeklyOccurrences } from './activityTimes';

/** One training, a new weekly series (`isWeekly`), or a change to part of a series (`scope`). */
export const trainingFormSchema = createTrainingSeriesBodySchema
  .safeExtend({ isWeekly: z.boolean(), scope: updateTrainingBodySchema.shape.scope })
  .superRefine(({ isWeekly, startsAt, repeatUntil }, context) => {
    const trainingCount = isWeekly ? countWeeklyOccurrences(startsAt, repeatUntil) : 1;
    if (trainingCount === 0 || trainingCount > maxSeriesLength) {
      const message = trainingCount === 0 ? 'endBeforeStart' : `tooMany:${maxSeriesLength}`;
      context.addIssue({ code: 'custom', path: ['repeatUntil'], message });
    }
  });

export type TrainingFormValues = z.infer<typeof trainingFormSchema>;
