import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountDeletionDialog } from '@ui/shared/accounts/accountDeletionQueries';
import { useHomeQuery } from '@ui/shared/api';
import { Button, ListRow, RowGroup, Section } from '@ui/shared/components';
import { useConfirm } from '@ui/shared/feedback';
import { Screen, ScrollContent, TitleHeader } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';
import { useCurrentMember } from '@ui/shared/runtime';

import { ChildCard } from '../components/ChildCard';
import { EmailSheet } from '../components/EmailSheet';
import { HideContactRow } from '../components/HideContactRow';
import { IdentityRow } from '../components/IdentityRow';
import { PhoneSheet } from '../components/PhoneSheet';
import { useDeleteAccountMutation } from '../hooks/accountQueries';

function DeleteAccountButton(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const deleteMutation = useDeleteAccountMutation();
  const { id, children } = useCurrentMember();
  const label = t('profile.deleteAccount');
  const paragraphs = [t('profile.deleteMessage')];
  if (children.length > 0) paragraphs.push(t('profile.deleteParentMessage'));
  const { showDialog, isLoading } = useAccountDeletionDialog(
    id,
    {
      title: t('profile.deleteTitle'),
      message: paragraphs.join('\n\n'),
      confirmLabel: label,
      onConfirm: () => deleteMutation.mutate({}),
    },
    confirm,
  );

  return (
    <Button
      variant="danger"
      label={label}
      isLoading={isLoading || deleteMutation.isPending}
      onPress={showDialog}
    />
  );
}

/** Renders the session's member, which needs no request. A `getHome` response refreshes it. */
export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const homeQuery = useHomeQuery();
  const [editedField, setEditedField] = useState<'email' | 'phone'>();
  const closeSheet = (): void => setEditedField(undefined);
  return (
    <Screen header={<TitleHeader title={t('profile.title')} />}>
      <ScrollContent query={homeQuery}>
        <RowGroup>
          <IdentityRow member={member} />
          {(['email', 'phone'] as const).map(field => (
            <ListRow
              key={field}
              icon={`${field}-outline`}
              title={t(`common.${field}`)}
              subtitle={member[field] ?? t('profile.notSet')}
              onPress={() => setEditedField(field)}
            />
          ))}
          <HideContactRow
            member={member}
            label={t('profile.hideContact')}
            subtitle={t('profile.hideContactHint')}
          />
        </RowGroup>
        {member.children.length > 0 && (
          <Section title={t('profile.children', { count: member.children.length })}>
            {member.children.map(child => (
              <ChildCard key={child.id} child={child} />
            ))}
          </Section>
        )}
        <Section title={t('profile.account')}>
          <RowGroup>
            <ListRow
              icon="cellphone-key"
              title={t('profile.sessions.title')}
              subtitle={t('profile.sessions.hint')}
              onPress={() => navigation.navigate('Sessions')}
            />
          </RowGroup>
          <DeleteAccountButton />
        </Section>
      </ScrollContent>
      {editedField === 'email' && <EmailSheet onClose={closeSheet} />}
      {editedField === 'phone' && <PhoneSheet onClose={closeSheet} />}
    </Screen>
  );
}
