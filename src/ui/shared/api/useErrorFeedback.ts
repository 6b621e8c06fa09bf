import { useRef } from 'react';

import { hasErrorCode } from '@data/api/ApiError';

import { useToast } from '../feedback/useToast';

interface ErrorFeedback<Input> {
  onMutate: () => void;
  onError: (error: Error, input: Input) => void;
}

/**
 * Returns the mutation options that show a failure, with `showError` or else a toast, and that
 * dismiss the error toast when the retry starts.
 */
export function useErrorFeedback<Input>(
  showError?: (error: Error, input: Input) => void,
): ErrorFeedback<Input> {
  const { showErrorToast, dismissErrorToast } = useToast();
  const hasFailed = useRef(false);
  return {
    onMutate() {
      if (hasFailed.current) dismissErrorToast();
      hasFailed.current = false;
    },
    onError(error, input) {
      if (hasErrorCode(error, 'uploadCancelled')) return;
      hasFailed.current = true;
      (showError ?? showErrorToast)(error, input);
    },
  };
}
