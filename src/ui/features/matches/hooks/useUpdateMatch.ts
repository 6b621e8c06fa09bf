import type { MatchChanges, MatchDetail } from '@stickside/contract';
import { useCacheDetail } from '@ui/shared/activities/detail';
import { useRouteMutation } from '@ui/shared/api';

/** Returns a function that saves changes to `match`, for the side that it shows. */
export function useUpdateMatch({
  id,
  team,
}: MatchDetail): (changes: MatchChanges) => Promise<MatchDetail> {
  const { mutateAsync } = useRouteMutation('updateMatch', { onSuccess: useCacheDetail() });
  return changes => mutateAsync({ params: { id }, query: { teamId: team?.id }, body: changes });
}
