import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { routes } from '@stickside/contract';
import { Button, Typography } from '@ui/shared/components';
import { CodeEntry } from '@ui/shared/emailCode/CodeEntry';
import { useConfirmDiscard } from '@ui/shared/feedback';
import { TextField, useFormSubmit, useZodForm } from '@ui/shared/forms';
import { ScrollContent, Sheet } from '@ui/shared/layout';

import {
  useConfirmEmailChangeMutation,
  useRequestEmailChangeMutation,
} from '../hooks/accountQueries';

/** Asks for a new address, and then for the code that was sent to it. */
export function EmailSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const form = useZodForm(routes.requestEmailChange.body, { email: '' });
  const { isDirty } = useFormState({ control: form.control });
  const [email, setEmail] = useState<string>();
  const requestCodeMutation = useRequestEmailChangeMutation(setEmail);
  const verifyMutation = useConfirmEmailChangeMutation(onClose);
  const submitForm = useFormSubmit({
    form,
    onSubmit: body => requestCodeMutation.mutateAsync({ body }),
  });
  return (
    <Sheet
      title={t('profile.changeEmail')}
      onClose={isDirty ? () => confirmDiscard(onClose) : onClose}
      footer={
        email === undefined && (
          <Button
            label={t('emailCode.sendCode')}
            isLoading={requestCodeMutation.isPending}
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
              verifyMutation={verifyMutation}
              onSubmit={code => verifyMutation.mutate({ body: { email, code } })}
              onResend={callbacks => requestCodeMutation.mutate({ body: { email } }, callbacks)}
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
