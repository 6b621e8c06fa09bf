import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@data/api/ApiError';
import { useRouteMutation } from '@ui/shared/api';
import { Typography } from '@ui/shared/components';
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
  const requestCode = useRouteMutation('requestCode', { invalidates: [] });
  const verifyCode = useRouteMutation('verifyCode', {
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
          verification={verifyCode}
          onSubmit={code => verifyCode.mutate({ body: { email, code, language } })}
          onResend={callbacks => requestCode.mutate({ body: { email, language } }, callbacks)}
        />
        <Typography variant="caption" color="textMuted" align="center">
          {t('signIn.noCodeHint')}
        </Typography>
      </ScrollContent>
    </Screen>
  );
}
