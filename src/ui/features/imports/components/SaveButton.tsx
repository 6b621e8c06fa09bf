import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Caption } from '@ui/shared/components';
import { useConfirm } from '@ui/shared/feedback';

import type { ImportKind } from '../hooks/importQueries';
import type { PreviewState } from '../hooks/useImport';

/** Saves the import, after a confirmation dialog if it ends the missing roles or sends notifications. */
export function SaveButton({ kind, state }: { kind: ImportKind; state: PreviewState }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { result, endsMissingRoles, isUnconfirmed, saveImport } = state;

  function confirmImport(): void {
    const confirmation = { confirmLabel: t('imports.import'), onConfirm: saveImport };
    if (endsMissingRoles) {
      const title = `${t('imports.endRoles', { count: result.missingRoleCount })}?`;
      confirm({ ...confirmation, title, isDestructive: true });
    } else if (kind === 'matches') {
      const title = `${t('imports.matches.title')}?`;
      confirm({ ...confirmation, title, message: t('imports.notifies') });
    } else saveImport();
  }

  return (
    <>
      {isUnconfirmed && <Caption align="center">{t('imports.unconfirmed')}</Caption>}
      <Button label={t('imports.import')} onPress={confirmImport} />
    </>
  );
}
