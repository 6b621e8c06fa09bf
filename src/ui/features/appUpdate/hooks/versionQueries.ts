import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useErrorFeedback } from '@ui/shared/api';
import { useRuntime } from '@ui/shared/runtime';

export function useCheckVersionMutation(): UseMutationResult<void, Error, void> {
  const { versionCheck } = useRuntime();
  return useMutation({ mutationFn: () => versionCheck.checkVersion(), ...useErrorFeedback() });
}
