import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletionImpact } from '@stickside/contract';
import { Button, ListRow, RowGroup, Typography } from '@ui/shared/components';
import { useToast } from '@ui/shared/feedback';
import { QueryContent, ScrollContent, Sheet } from '@ui/shared/layout';
import { useCloseScreen } from '@ui/shared/navigation';

import {
  useDeleteMutation,
  useDeletionImpactQuery,
  type DeletableKind,
} from '../hooks/deletionQueries';
import { useChangePreviewQuery } from '../hooks/previewQueries';
import { usePreviewParagraphs } from '../hooks/usePreviewParagraphs';

/** The deletion of a member starts with their deactivation, which ends their duties. */
const changeTypes = {
  team: 'deleteTeam',
  member: 'deactivateMember',
  location: 'deleteLocation',
} as const;

interface DeleteRowProps {
  kind: DeletableKind;
  target: { id: string; name: string };
  /** The parent of a sub-location, which its activities keep. */
  parentName?: string;
  /** Runs before `closeScreen`, so that a form can reset its dirty state. */
  onDeleted?: () => void;
}

function DeleteSheet({
  kind,
  target: { id, name },
  parentName,
  onDeleted,
  onClose,
}: DeleteRowProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { showToast } = useToast();
  const query = useDeletionImpactQuery(kind, id);
  const previewQuery = useChangePreviewQuery(
    { type: changeTypes[kind], id },
    query.data?.canDelete === true,
  );
  const listParagraphs = usePreviewParagraphs();
  const deleteMutation = useDeleteMutation(kind, async () => {
    onClose();
    onDeleted?.();
    // A form must remove its discard guard before `closeScreen`.
    await new Promise(resolve => requestAnimationFrame(resolve));
    closeScreen();
    showToast({ message: t('admin.deletion.done', { name }) });
  });

  function renderImpact({ canDelete, dependents, duties, blockers }: DeletionImpact): ReactNode {
    const dependentRows = duties
      ? [...dependents.filter(entry => entry.kind !== 'duties'), ...duties]
      : dependents;
    const activityLinks = dependents.find(entry => entry.kind === 'activityLinks');
    const hasDependents = dependents.some(entry => entry !== activityLinks);
    const dependentsTextKey = hasDependents ? 'withDependents' : 'withoutDependents';
    const blockersTextKey = kind === 'team' ? 'teamBlockers' : 'memberBlockers';
    return (
      <ScrollContent gap="md">
        <Typography>
          {t(`admin.deletion.${canDelete ? dependentsTextKey : blockersTextKey}`)}
        </Typography>
        <RowGroup>
          {(canDelete ? dependentRows : blockers).map(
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
            {t(`admin.deletion.${parentName ? 'subLocationLinks' : 'activityLinks'}`, {
              count: activityLinks.count,
              name: parentName,
            })}
          </Typography>
        )}
        {canDelete && (
          <QueryContent query={previewQuery}>
            {preview =>
              listParagraphs(preview).map(paragraph => (
                <Typography key={paragraph}>{paragraph}</Typography>
              ))
            }
          </QueryContent>
        )}
      </ScrollContent>
    );
  }

  return (
    <Sheet
      title={t(`admin.deletion.${query.data?.canDelete === false ? 'blockedTitle' : 'title'}`, {
        name,
      })}
      onClose={onClose}
      footer={
        query.data?.canDelete && (
          <Button
            label={t('admin.deletion.confirm')}
            variant="danger"
            isLoading={query.isFetching || previewQuery.isFetching || deleteMutation.isPending}
            onPress={() => deleteMutation.mutate({ params: { id } })}
          />
        )
      }
    >
      <QueryContent query={query}>{renderImpact}</QueryContent>
    </Sheet>
  );
}

/** Opens a sheet with the dependents or the blockers of `target`. A deletion closes the screen. */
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
