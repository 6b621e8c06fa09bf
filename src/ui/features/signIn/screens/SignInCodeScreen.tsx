import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, Typography } from '@ui/shared/components';
import { CodeEntry } from '@ui/shared/emailCode/CodeEntry';
import { useLanguage } from '@ui/shared/i18n';
import { Screen, ScrollContent, TitleHeader } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';
import { useServices } from '@ui/shared/runtime';

import { useRequestCodeMutation, useVerifyCodeMutation } from '../hooks/signInQueries';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactNode {
  const { t } = useTranslation();
  const { email } = route.params;
  const language = useLanguage();
  const { deviceName } = useServices();
  const requestCodeMutation = useRequestCodeMutation();
  const verifyMutation = useVerifyCodeMutation();
  return (
    <Screen header={<TitleHeader title={t('signIn.codeTitle')} />}>
      <ScrollContent gap="lg">
        <Typography color="textMuted">
          {t('signIn.codeIntro', { email })} {t('signIn.sharedAddressHint')}
        </Typography>
        <CodeEntry
          verifyMutation={verifyMutation}
          onSubmit={code => verifyMutation.mutate({ body: { email, code, language, deviceName } })}
          onResend={callbacks =>
            requestCodeMutation.mutate({ body: { email, language } }, callbacks)
          }
        />
        <Caption align="center">{t('signIn.noCodeHint')}</Caption>
      </ScrollContent>
    </Screen>
  );
}
