import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { routes } from '@stickside/contract';
import { useRouteMutation } from '@ui/shared/api';
import { Button } from '@ui/shared/components';
import { TextField, useFormSubmit, useZodForm } from '@ui/shared/forms';
import { useLanguage } from '@ui/shared/i18n';
import { Screen, ScrollContent, TitleHeader } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';

export function SignInEmailScreen({ navigation }: ScreenProps<'SignInEmail'>): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(routes.requestCode.body, { email: '', language: useLanguage() });
  const codeRequest = useRouteMutation('requestCode', {
    invalidates: [],
    onSuccess: (_result, { body }) => navigation.navigate('SignInCode', { email: body.email }),
  });
  const submitForm = useFormSubmit({
    form,
    onSubmit(body) {
      // On Android the code screen would not avoid a keyboard that is open when it mounts.
      Keyboard.dismiss();
      return codeRequest.mutateAsync({ body });
    },
  });
  return (
    <Screen
      header={<TitleHeader title={t('common.signIn')} subtitle={t('signIn.emailIntro')} />}
      footer={
        <Button
          label={t('emailCode.sendCode')}
          isLoading={codeRequest.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>
        <TextField
          control={form.control}
          name="email"
          kind="email"
          label={t('common.email')}
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={submitForm}
        />
      </ScrollContent>
    </Screen>
  );
}
