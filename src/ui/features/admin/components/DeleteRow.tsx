import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getRouteQueryKey } from '@data/query/routeQueries';
import type { DeletionImpact } from '@stickside/contract';
import { useRouteMutation, useRouteQuery } from '@ui/shared/api';
import { Button, ListRow, RowGroup, Typography } from '@ui/shared/components';
import { useToast } from '@ui/shared/feedback';
import { QueryContent, ScrollContent, Sheet } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';
import { useRuntime } from '@ui/shared/runtime';

const routeNames = {
  team: { impact: 'getTeamDeletionImpact', deletion: 'deleteTeam' },
  member: { impact: 'getMemberDeletionImpact', deletion: 'deleteMember' },
  location: { impact: 'getLocationDeletionImpact', deletion: 'deleteLocation' },
} as const;

const detailRouteNames = { team: 'getTeamPlayers', member: 'getMember' } as const;

interface DeleteRowProps {
  kind: keyof typeof routeNames;
  target: { id: string; name: string };
  /** Runs before the screen is left, so that a form can discard its edits. */
  onDeleted?: () => void;
}

function DeleteSheet({
  kind,
  target: { id, name },
  onDeleted,
  onClose,
}: DeleteRowProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { queryClient } = useRuntime();
  const { showToast } = useToast();
  const query = useRouteQuery(routeNames[kind].impact, { params: { id } }, { staleTime: 0 });
  const deletion = useRouteMutation(routeNames[kind].deletion, {
    async onSuccess() {
      onClose();
      onDeleted?.();
      // The sheet has to close, and a form has to drop its discard guard, before `goBack`.
      await new Promise(resolve => requestAnimationFrame(resolve));
      navigation.goBack();
      if (kind !== 'location') {
        const queryKey = getRouteQueryKey(detailRouteNames[kind], { params: { id } });
        queryClient.removeQueries({ queryKey });
      }
      showToast({ message: t('admin.deletion.done', { name }) });
    },
  });

  function renderImpact({ canDelete, dependents, blockers }: DeletionImpact): ReactNode {
    const activityLinks = dependents.find(entry => entry.kind === 'activityLinks');
    const hasDependents = dependents.some(entry => entry !== activityLinks);
    const warning = hasDependents ? 'withDependents' : 'withoutDependents';
    const refusal = kind === 'team' ? 'teamRefusal' : 'memberRefusal';
    return (
      <ScrollContent gap="md">
        <Typography>{t(`admin.deletion.${canDelete ? warning : refusal}`)}</Typography>
        <RowGroup>
          {(canDelete ? dependents : blockers).map(
            entry =>
              entry.kind !== 'activityLinks' && (
                <ListRow
                  key={entry.kind}
                  title={t(`admin.deletion.kinds.${entry.kind}`)}
                  trailing={String(entry.count)}
                />
              ),
          )}
        </RowGroup>
        {activityLinks && (
          <Typography>
            {t('admin.deletion.activityLinks', { count: activityLinks.count })}
          </Typography>
        )}
      </ScrollContent>
    );
  }

  return (
    <Sheet
      title={t(`admin.deletion.${query.data?.canDelete === false ? 'refused' : 'title'}`, { name })}
      onClose={onClose}
      footer={
        query.data?.canDelete && (
          <Button
            label={t('admin.deletion.confirm')}
            variant="danger"
            isLoading={query.isFetching || deletion.isPending}
            onPress={() => deletion.mutate({ params: { id } })}
          />
        )
      }
    >
      <QueryContent query={query}>{renderImpact}</QueryContent>
    </Sheet>
  );
}

/** Shows what is deleted along with `target`, or what prevents it. Deleting leaves the screen. */
export function DeleteRow(props: DeleteRowProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="trash-can-outline"
        title={t(`admin.${props.kind}.delete`)}
        isDestructive
        hasChevron={false}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeleteSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
