import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubLogo } from '@ui/shared/components';
import { joinDetails } from '@ui/shared/i18n';
import { DetailScreen } from '@ui/shared/layout';
import { useSession } from '@ui/shared/runtime';

import { AdminMenu } from '../components/AdminMenu';
import { HeroIdentity } from '../components/HeroIdentity';
import { SetupSteps } from '../components/SetupSteps';
import { useAdminOverviewQuery } from '../hooks/clubQueries';

export function AdminScreen(): ReactNode {
  const { t } = useTranslation();
  const { club } = useSession();
  const query = useAdminOverviewQuery();
  const details =
    query.data &&
    joinDetails(
      t('admin.member.count', { count: query.data.memberCount }),
      t('admin.team.count', { count: query.data.teamCount }),
    );
  return (
    <DetailScreen
      title={t('admin.title')}
      query={query}
      hero={
        <HeroIdentity
          image={<ClubLogo club={club} size={52} />}
          name={club.name}
          details={details}
        />
      }
    >
      {overview => (
        <>
          <SetupSteps overview={overview} />
          <AdminMenu overview={overview} />
        </>
      )}
    </DetailScreen>
  );
}
