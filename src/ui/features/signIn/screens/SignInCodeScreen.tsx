import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@data/api/ApiError';
import { useRouteMutation } from '@ui/shared/api';
import { Caption, Typography } from '@ui/shared/components';
import { CodeEntry } from '@ui/shared/emailCode/CodeEntry';
import { useLanguage } from '@ui/shared/i18n';
import { Screen, ScrollContent, TitleHeader } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';
import { useRuntime } from '@ui/shared/runtime';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { email } = route.params;
  const language = useLanguage();
  const codeRequest = useRouteMutation('requestCode', { invalidates: [] });
  const verification = useRouteMutation('verifyCode', {
    invalidates: [],
    onSuccess: result => session.startMemberSession(result),
    // `CodeEntry` shows every other error under the field.
    onError(error, { body }) {
      if (!hasErrorCode(error, 'memberChoiceRequired')) return;
      navigation.replace('SignInMember', {
        email,
        code: body.code,
        members: error.details.members ?? [],
      });
    },
  });
  return (
    <Screen header={<TitleHeader title={t('signIn.codeTitle')} />}>
      <ScrollContent gap="lg">
        <Typography color="textMuted">{t('signIn.codeIntro', { email })}</Typography>
        <CodeEntry
          verification={verification}
          onSubmit={code => verification.mutate({ body: { email, code, language } })}
          onResend={callbacks => codeRequest.mutate({ body: { email, language } }, callbacks)}
        />
        <Caption align="center">{t('signIn.noCodeHint')}</Caption>
      </ScrollContent>
    </Screen>
  );
}
