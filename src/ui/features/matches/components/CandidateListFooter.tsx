import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteQuery } from '@ui/shared/api';
import { Button, EmptyState } from '@ui/shared/components';
import { QueryContent } from '@ui/shared/layout';

interface CandidateListFooterProps {
  query: RouteQuery<'listMatchCandidates'>;
  emptyMessage: string;
  /** Offered as a referee who is not a member, unless it is empty. */
  typedName: string;
  onAddName: () => void;
}

/** The loading, error and empty states of a candidate list, and its hint to search for more. */
export function CandidateListFooter({
  query,
  emptyMessage,
  typedName,
  onAddName,
}: CandidateListFooterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {typedName !== '' && (
        <Button
          variant="soft"
          size="small"
          icon="plus"
          label={t('matches.addExternalReferee', { name: typedName })}
          onPress={onAddName}
        />
      )}
      <QueryContent query={query}>
        {({ items, hasMore }) =>
          (hasMore || items.length === 0) && (
            <EmptyState
              icon="magnify"
              message={hasMore ? t('matches.moreMembers') : emptyMessage}
            />
          )
        }
      </QueryContent>
    </>
  );
}
