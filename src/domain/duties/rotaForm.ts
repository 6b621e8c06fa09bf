import { z } from 'zod';

import {
  getTaskTitleKey,
  groupBy,
  maxRotaSlotCount,
  maxSlotTaskCount,
  rotaBodySchema,
  rotaSlotSchema,
  type RotaSlot,
  type TeamTasks,
} from '@stickside/contract';

import { isAwayMatch } from '../matches/matchVenue';
import { getTaskCategory } from '../matches/taskCategories';
import { groupTasksByActivity } from './seasonDuties';

const playerCountPerCar = 4;

/** A task that this many matches have is proposed again. */
const minRecurringMatchCount = 3;

/** In the form a slot can have a count of 0, which leaves it out. */
export const rotaFormSchema = z.object({
  endDate: rotaBodySchema.shape.endDate,
  slots: z
    .array(
      z.union([
        rotaSlotSchema,
        rotaSlotSchema.extend({ title: z.string(), count: z.int().max(0) }),
      ]),
    )
    .transform(slots => slots.filter(({ count }) => count > 0)),
});
export type RotaFormValues = z.input<typeof rotaFormSchema>;

/** Returns a slot for each task that recurs in the season, with its median count. */
function listRecurringSlots(teamTasks: TeamTasks): RotaSlot[] {
  const matchSlots = groupTasksByActivity(teamTasks)
    .filter(({ itemType }) => itemType === 'match')
    .flatMap(match =>
      [...groupBy(match.tasks, ({ title }) => getTaskTitleKey(title)).values()].map(
        (tasks): RotaSlot => ({
          title: tasks[0].title,
          count: Math.min(tasks.length, maxSlotTaskCount),
          matches: isAwayMatch(match) ? 'away' : 'home',
        }),
      ),
    )
    .sort((first, second) => first.count - second.count);
  return [...groupBy(matchSlots, ({ title }) => getTaskTitleKey(title)).values()]
    .filter(slots => slots.length >= minRecurringMatchCount)
    .map(slots => {
      // A venue counts only when at least two of its matches have the task.
      const [venue = 'all', ...otherVenues] = [...groupBy(slots, slot => slot.matches)]
        .filter(([, venueSlots]) => venueSlots.length > 1)
        .map(([matches]) => matches);
      const medianSlot = slots[Math.floor(slots.length / 2)] ?? slots[0];
      return { ...medianSlot, matches: otherVenues.length > 0 ? 'all' : venue };
    });
}

/** Proposes the team's recurring tasks, and drivers and fruit where those are not among them. */
export function proposeSlots(
  teamTasks: TeamTasks,
  defaultTitles: Record<'driver' | 'snacks', string>,
): RotaSlot[] {
  const recurringSlots = listRecurringSlots(teamTasks);
  const playerCount = teamTasks.families.reduce(
    (count, { children }) => count + Math.max(children.length, 1),
    0,
  );
  const carCount = Math.min(Math.ceil(playerCount / playerCountPerCar), maxSlotTaskCount);
  const commonSlots = [
    { category: 'driver', count: carCount, matches: 'away' },
    { category: 'snacks', count: 1, matches: 'all' },
  ] as const;
  const addedSlots = commonSlots.flatMap(({ category, ...slot }) => {
    const hasCategory = ({ title }: { title: string }): boolean =>
      getTaskCategory(title) === category;
    if (recurringSlots.some(hasCategory)) return [];
    // The team's own title keeps its stored tasks from being added again in another language.
    const storedTask = teamTasks.items.find(task => task.matchId && hasCategory(task));
    return { ...slot, title: storedTask?.title ?? defaultTitles[category] };
  });
  return [...addedSlots, ...recurringSlots]
    .sort((first, second) => second.count - first.count)
    .slice(0, maxRotaSlotCount);
}
