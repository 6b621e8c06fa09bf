import type { RouteInput } from '@stickside/contract';
import { useRouteMutation, type RouteMutation } from '@ui/shared/api';
import { useRuntime } from '@ui/shared/runtime';

export function useRequestCodeMutation(
  onCodeSent?: (email: string) => void,
): RouteMutation<'requestCode'> {
  return useRouteMutation('requestCode', {
    invalidates: [],
    onSuccess: (_result, { body }) => onCodeSent?.(body.email),
  });
}

/** Starts the member's session when the code is correct. `onError` replaces the default toast. */
export function useVerifyCodeMutation(
  onError?: (error: Error, input: RouteInput<'verifyCode'>) => void,
): RouteMutation<'verifyCode'> {
  const { session } = useRuntime();
  return useRouteMutation('verifyCode', {
    invalidates: [],
    onSuccess: result => session.startMemberSession(result),
    onError,
  });
}
