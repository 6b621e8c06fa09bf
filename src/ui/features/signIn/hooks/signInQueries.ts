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

/** Starts the member's session when the code is correct. */
export function useVerifyCodeMutation(): RouteMutation<'verifyCode'> {
  const { session } = useRuntime();
  return useRouteMutation('verifyCode', {
    invalidates: [],
    onSuccess: result => session.startMemberSession(result),
    // No toast: `CodeEntry` shows the error under the field.
    onError: () => undefined,
  });
}
