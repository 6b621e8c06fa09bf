import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow, RowGroup } from '@ui/shared/components';
import { useLanguage } from '@ui/shared/i18n';
import { Screen, ScrollContent, TitleHeader } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';

import { useVerifyCodeMutation } from '../hooks/signInQueries';

export function SignInMemberScreen({ route }: ScreenProps<'SignInMember'>): ReactNode {
  const { t } = useTranslation();
  const { email, code, members } = route.params;
  const language = useLanguage();
  const verifyMutation = useVerifyCodeMutation();
  function selectMember(memberId: string): void {
    if (!verifyMutation.isPending)
      verifyMutation.mutate({ body: { email, code, language, memberId } });
  }
  return (
    <Screen
      header={<TitleHeader title={t('signIn.memberTitle')} subtitle={t('signIn.memberIntro')} />}
    >
      <ScrollContent>
        <RowGroup>
          {members.map(({ id, name, clubName }) => (
            <PersonRow
              key={id}
              person={{ name }}
              subtitle={clubName}
              onPress={() => selectMember(id)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
