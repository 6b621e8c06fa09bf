import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@data/api/ApiError';
import { Caption, Typography } from '@ui/shared/components';
import { CodeEntry } from '@ui/shared/emailCode/CodeEntry';
import { useLanguage } from '@ui/shared/i18n';
import { Screen, ScrollContent, TitleHeader } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';

import { useRequestCodeMutation, useVerifyCodeMutation } from '../hooks/signInQueries';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>): ReactNode {
  const { t } = useTranslation();
  const { email } = route.params;
  const language = useLanguage();
  const requestCodeMutation = useRequestCodeMutation();
  const verifyMutation = useVerifyCodeMutation((error, { body }) => {
    // `CodeEntry` shows every other error under the field.
    if (!hasErrorCode(error, 'memberChoiceRequired')) return;
    navigation.replace('SignInMember', {
      email,
      code: body.code,
      members: error.details.members ?? [],
    });
  });
  return (
    <Screen header={<TitleHeader title={t('signIn.codeTitle')} />}>
      <ScrollContent gap="lg">
        <Typography color="textMuted">{t('signIn.codeIntro', { email })}</Typography>
        <CodeEntry
          verifyMutation={verifyMutation}
          onSubmit={code => verifyMutation.mutate({ body: { email, code, language } })}
          onResend={callbacks =>
            requestCodeMutation.mutate({ body: { email, language } }, callbacks)
          }
        />
        <Caption align="center">{t('signIn.noCodeHint')}</Caption>
      </ScrollContent>
    </Screen>
  );
}
