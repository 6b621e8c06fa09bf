import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDecimal } from '@domain/numberFormats';
import type { HourEntry } from '@stickside/contract';
import { Button, Typography } from '@ui/shared/components';
import { joinDetails, useLanguage } from '@ui/shared/i18n';
import { HeroHeader, QueryContent, Screen } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';
import { useCurrentMember } from '@ui/shared/runtime';

import { ContractMenu } from '../components/ContractMenu';
import { HourEntrySheet } from '../components/HourEntrySheet';
import { WeekList } from '../components/WeekList';
import { useContractQuery } from '../hooks/contractQueries';

export function ContractScreen({ route }: ScreenProps<'Contract'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isAdmin } = useCurrentMember();
  const query = useContractQuery(route.params.id);
  const contract = query.data;
  const [sheet, setSheet] = useState<{ entry?: HourEntry }>();
  return (
    <Screen
      hasHero
      header={
        <HeroHeader
          title={t('hours.contract')}
          action={isAdmin && contract && <ContractMenu contract={contract} />}
        >
          {contract && (
            <>
              <Typography variant="title" color="onHero" numberOfLines={2}>
                {contract.title}
              </Typography>
              <Typography color="onHeroMuted">
                {joinDetails(
                  contract.memberName,
                  t('hours.perWeek', { hours: formatDecimal(contract.hoursPerWeek, language) }),
                )}
              </Typography>
            </>
          )}
        </HeroHeader>
      }
      footer={
        contract?.canLogHours && (
          <Button label={t('hours.addEntry')} icon="plus" onPress={() => setSheet({})} />
        )
      }
    >
      <QueryContent query={query}>
        {data => (
          <WeekList query={query} contract={data} onEditEntry={entry => setSheet({ entry })} />
        )}
      </QueryContent>
      {sheet && (
        <HourEntrySheet
          contractId={route.params.id}
          entry={sheet.entry}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}
