import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { routes } from '@stickside/contract';
import { Button } from '@ui/shared/components';
import { TextField, useFormSubmit, useZodForm } from '@ui/shared/forms';
import { useLanguage } from '@ui/shared/i18n';
import { Screen, ScrollContent, TitleHeader } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';

import { useRequestCodeMutation } from '../hooks/signInQueries';

export function SignInEmailScreen({ navigation }: ScreenProps<'SignInEmail'>): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(routes.requestCode.body, { email: '', language: useLanguage() });
  const requestCodeMutation = useRequestCodeMutation(email =>
    navigation.navigate('SignInCode', { email }),
  );
  const submitForm = useFormSubmit({
    form,
    onSubmit(body) {
      // On Android the code screen would not avoid a keyboard that is open when it mounts.
      Keyboard.dismiss();
      return requestCodeMutation.mutateAsync({ body });
    },
  });
  return (
    <Screen
      header={<TitleHeader title={t('common.signIn')} subtitle={t('signIn.emailIntro')} />}
      footer={
        <Button
          label={t('emailCode.sendCode')}
          isLoading={requestCodeMutation.isPending}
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
