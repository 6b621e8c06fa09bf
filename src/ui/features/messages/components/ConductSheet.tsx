import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  IconTile,
  ListRow,
  PersonRow,
  RowGroup,
  Section,
} from '@ui/shared/components';
import { QueryContent, ScrollContent, Sheet } from '@ui/shared/layout';

import { useBlockedMembersQuery, useUnblockMemberMutation } from '../hooks/moderationQueries';

export function ConductNote(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon="whistle" tone="duty" />}
      title={t('messages.conductTitle')}
      subtitle={t('messages.conduct')}
    />
  );
}

interface ConductSheetProps {
  onUnblocked?: () => void;
  onClose: () => void;
}

/** The note on conduct, and the members whom the user has blocked. */
export function ConductSheet({ onUnblocked, onClose }: ConductSheetProps): ReactNode {
  const { t } = useTranslation();
  const query = useBlockedMembersQuery();
  const unblockMutation = useUnblockMemberMutation(onUnblocked);
  return (
    <Sheet title={t('messages.conductAndBlocks')} onClose={onClose}>
      <ScrollContent>
        <Card>
          <ConductNote />
        </Card>
        <Section title={t('messages.blockedMembers')}>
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
        </Section>
      </ScrollContent>
    </Sheet>
  );
}
