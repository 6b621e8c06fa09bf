import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFirstName, routes } from '@stickside/contract';
import { Button, RowGroup, ToggleRow, Typography } from '@ui/shared/components';
import { CodeEntry } from '@ui/shared/emailCode/CodeEntry';
import { useConfirmDiscard } from '@ui/shared/feedback';
import { TextField, useFormSubmit, useZodForm } from '@ui/shared/forms';
import { ScrollContent, Sheet } from '@ui/shared/layout';
import { useCurrentMember } from '@ui/shared/runtime';

import {
  useConfirmEmailChangeMutation,
  useRequestEmailChangeMutation,
} from '../hooks/accountQueries';

/** Asks for a new address, and then for the code that was sent to it. */
export function EmailSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const member = useCurrentMember();
  const schema = routes.requestEmailChange.body.refine(body => body.email !== member.email, {
    path: ['email'],
    error: 'unchangedEmail',
  });
  const form = useZodForm(schema, { email: '' });
  const { isDirty } = useFormState({ control: form.control });
  const [email, setEmail] = useState<string>();
  const [moveChildren, setMoveChildren] = useState(true);
  const movableChildren = member.children.filter(child => child.canMoveEmail);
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
          <>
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
            {movableChildren.length > 0 && (
              <RowGroup>
                <ToggleRow
                  label={t('profile.moveChildren', {
                    names: movableChildren.map(({ name }) => getFirstName(name)).join(', '),
                  })}
                  subtitle={t('profile.moveChildrenHint', { count: movableChildren.length })}
                  isOn={moveChildren}
                  onChange={setMoveChildren}
                />
              </RowGroup>
            )}
          </>
        ) : (
          <>
            <Typography color="textMuted">{t('profile.codeIntro', { email })}</Typography>
            <CodeEntry
              verifyMutation={verifyMutation}
              onSubmit={code =>
                verifyMutation.mutate({
                  body: { email, code, moveChildren: moveChildren && movableChildren.length > 0 },
                })
              }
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
