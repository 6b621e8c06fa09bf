import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Poule } from '@stickside/contract';
import { useRouteQuery } from '@ui/shared/api';
import { Button, EmptyState } from '@ui/shared/components';
import { QueryContent, Screen, SectionedList, TitleHeader } from '@ui/shared/layout';

import { PouleRow } from '../components/PouleRow';
import { PouleSheet } from '../components/PouleSheet';

export function PoulesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useRouteQuery('listPoules', {});
  const [sheet, setSheet] = useState<{ poule?: Poule }>();
  const addButton = (
    <Button
      variant="soft"
      size="small"
      icon="plus"
      label={t('common.add')}
      accessibilityLabel={t('standings.addPoule')}
      onPress={() => setSheet({})}
    />
  );
  return (
    <Screen header={<TitleHeader title={t('standings.poules')} action={addButton} />}>
      <QueryContent query={query}>
        {({ items }) => (
          <SectionedList
            query={query}
            sections={[{ key: 'poules', items }]}
            renderItem={poule => <PouleRow poule={poule} onEdit={() => setSheet({ poule })} />}
            ListEmptyComponent={
              <EmptyState
                icon="podium"
                title={t('standings.noPoules')}
                message={t('standings.noPoulesHint')}
              />
            }
          />
        )}
      </QueryContent>
      {sheet && <PouleSheet poule={sheet.poule} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
