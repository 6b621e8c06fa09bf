import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, PersonRow, RowGroup } from '@ui/shared/components';
import { QueryContent, ScrollContent, Sheet } from '@ui/shared/layout';

import { useBlockedMembersQuery, useUnblockMemberMutation } from '../hooks/moderationQueries';

interface BlockedMembersSheetProps {
  onUnblocked?: () => void;
  onClose: () => void;
}

export function BlockedMembersSheet({ onUnblocked, onClose }: BlockedMembersSheetProps): ReactNode {
  const { t } = useTranslation();
  const query = useBlockedMembersQuery();
  const unblockMutation = useUnblockMemberMutation(onUnblocked);
  return (
    <Sheet title={t('messages.blockedMembers')} onClose={onClose}>
      <ScrollContent>
        <QueryContent query={query}>
          {({ items }) => (
            <RowGroup>
              {items.map(({ id, name, photoUrl }) => (
                <PersonRow
                  key={id}
                  person={{ name, photoUrl }}
                  action={
                    <Button
                      label={t('messages.unblock')}
                      accessibilityLabel={t('messages.unblockMember', { name })}
                      variant="soft"
                      size="small"
                      onPress={() => unblockMutation.mutate({ params: { id } })}
                    />
                  }
                />
              ))}
              {items.length === 0 && (
                <EmptyState icon="account-check-outline" message={t('messages.nobodyBlocked')} />
              )}
            </RowGroup>
          )}
        </QueryContent>
      </ScrollContent>
    </Sheet>
  );
}
