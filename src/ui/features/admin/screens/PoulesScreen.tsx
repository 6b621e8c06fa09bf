import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Poule } from '@stickside/contract';
import { AddButton, EmptyState } from '@ui/shared/components';
import { Screen, TitleHeader, QueryList } from '@ui/shared/layout';

import { PouleRow } from '../components/PouleRow';
import { PouleSheet } from '../components/PouleSheet';
import { usePoulesQuery } from '../hooks/pouleQueries';

export function PoulesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePoulesQuery();
  const [sheet, setSheet] = useState<{ poule?: Poule }>();
  const addAction = { label: t('standings.addPoule'), onPress: () => setSheet({}) };
  const addButton = <AddButton {...addAction} />;
  return (
    <Screen header={<TitleHeader title={t('standings.poules')} action={addButton} />}>
      <QueryList
        query={query}
        sections={[{ key: 'poules', items: query.data?.items ?? [] }]}
        renderItem={poule => <PouleRow poule={poule} onEdit={() => setSheet({ poule })} />}
        ListEmptyComponent={
          <EmptyState
            icon="podium"
            title={t('standings.noPoules')}
            message={t('standings.noPoulesHint')}
            action={addAction}
          />
        }
      />

      {sheet && <PouleSheet poule={sheet.poule} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
