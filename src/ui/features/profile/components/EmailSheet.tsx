import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { routes } from '@stickside/contract';
import { useRouteMutation } from '@ui/shared/api';
import { Button, Typography } from '@ui/shared/components';
import { CodeEntry } from '@ui/shared/emailCode/CodeEntry';
import { useToast, useConfirmDiscard } from '@ui/shared/feedback';
import { TextField, useFormSubmit, useZodForm } from '@ui/shared/forms';
import { ScrollContent, Sheet } from '@ui/shared/layout';
import { useRuntime } from '@ui/shared/runtime';

/** Asks for a new address, and then for the code that was sent to it. */
export function EmailSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { showToast } = useToast();
  const confirmDiscard = useConfirmDiscard();
  const form = useZodForm(routes.requestEmailChange.body, { email: '' });
  const { isDirty } = useFormState({ control: form.control });
  const [email, setEmail] = useState<string>();
  const codeRequest = useRouteMutation('requestEmailChange', {
    invalidates: [],
    onSuccess: (_result, { body }) => setEmail(body.email),
  });
  const verification = useRouteMutation('confirmEmailChange', {
    onSuccess(member) {
      session.refresh({ member });
      showToast({ message: t('profile.emailChanged') });
      onClose();
    },
    // `CodeEntry` shows the error under the field.
    onError: () => undefined,
  });
  const submitForm = useFormSubmit({ form, onSubmit: body => codeRequest.mutateAsync({ body }) });
  return (
    <Sheet
      title={t('profile.changeEmail')}
      onClose={isDirty ? () => confirmDiscard(onClose) : onClose}
      footer={
        email === undefined && (
          <Button
            label={t('emailCode.sendCode')}
            isLoading={codeRequest.isPending}
            onPress={submitForm}
          />
        )
      }
    >
      <ScrollContent gap="md">
        {email === undefined ? (
          <TextField
            control={form.control}
            name="email"
            kind="email"
            label={t('profile.newEmail')}
            hint={t('profile.newEmailHint')}
            autoFocus
            enterKeyHint="send"
            onSubmitEditing={submitForm}
          />
        ) : (
          <>
            <Typography color="textMuted">{t('profile.codeIntro', { email })}</Typography>
            <CodeEntry
              verification={verification}
              onSubmit={code => verification.mutate({ body: { email, code } })}
              onResend={callbacks => codeRequest.mutate({ body: { email } }, callbacks)}
            />
            <Button
              variant="soft"
              size="small"
              label={t('profile.otherEmail')}
              onPress={() => setEmail(undefined)}
            />
          </>
        )}
      </ScrollContent>
    </Sheet>
  );
}
