import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { emailCodeLength } from '@stickside/contract';

import { Button, ErrorText, Stack } from '../components';
import { useToast } from '../feedback';
import { translateError } from '../i18n';
import { CodeInput } from './CodeInput';
import { useCountdown } from './useCountdown';

const resendDelaySeconds = 30;

interface CodeEntryProps {
  /** The state of the mutation that `onSubmit` starts. */
  verifyMutation: { error: Error | null; isPending: boolean; reset: () => void };
  onSubmit: (code: string) => void;
  /** Requests a new code, with `callbacks` as the options of `mutate`. */
  onResend: (callbacks: { onSuccess: () => void; onSettled: () => void }) => void;
}

/** Takes an e-mailed code, submits it at the last digit, and offers a new one after a countdown. */
export function CodeEntry({ verifyMutation, onSubmit, onResend }: CodeEntryProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { remainingSeconds, restartCountdown } = useCountdown(resendDelaySeconds);
  const [code, setCode] = useState('');
  const [isResending, setIsResending] = useState(false);

  function changeCode(digits: string): void {
    if (digits === code || verifyMutation.isPending) return;
    setCode(digits);
    if (digits.length === emailCodeLength) onSubmit(digits);
    else verifyMutation.reset();
  }

  function handleResent(): void {
    changeCode('');
    restartCountdown();
    showToast({ message: t('emailCode.codeResent') });
  }

  function resendCode(): void {
    setIsResending(true);
    onResend({ onSuccess: handleResent, onSettled: () => setIsResending(false) });
  }

  return (
    <Stack gap="md">
      <CodeInput value={code} isInvalid={verifyMutation.error !== null} onChange={changeCode} />
      {verifyMutation.error && <ErrorText message={translateError(t, verifyMutation.error)} />}
      <Button
        label={t('common.continue')}
        isDisabled={code.length < emailCodeLength}
        isLoading={verifyMutation.isPending}
        onPress={() => onSubmit(code)}
      />
      <Button
        variant={remainingSeconds > 0 ? 'plain' : 'soft'}
        size="small"
        label={
          remainingSeconds > 0
            ? t('emailCode.resendIn', { seconds: remainingSeconds })
            : t('emailCode.resend')
        }
        isDisabled={remainingSeconds > 0}
        isLoading={isResending}
        onPress={resendCode}
      />
    </Stack>
  );
}
