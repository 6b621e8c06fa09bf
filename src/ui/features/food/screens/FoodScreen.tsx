import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@ui/shared/components';
import { useLinkOpener } from '@ui/shared/feedback';
import { WebPageContent } from '@ui/shared/files';
import {
  HeroHeader,
  QueryContent,
  Screen,
  ScrollContent,
  SetupEmptyState,
} from '@ui/shared/layout';
import { useBottomInset } from '@ui/shared/layout/bottomInset';
import type { ScreenProps } from '@ui/shared/navigation';

import { VideoPanel } from '../components/VideoPanel';
import { useFoodOrderingQuery } from '../hooks/foodQueries';

export function FoodScreen({ navigation }: ScreenProps<'Food'>): ReactNode {
  const { t } = useTranslation();
  const { openUrl } = useLinkOpener();
  const paddingBottom = useBottomInset();
  const query = useFoodOrderingQuery();
  const orderingUrl = query.data?.orderingUrl;
  const adminAction = {
    label: t('food.openSettings'),
    onPress: () => navigation.navigate('ClubSettings'),
  };

  // The web view opens no other app, so a payment in a bank's app needs the browser.
  const browserButton = orderingUrl ? (
    <IconButton
      icon="open-in-new"
      color="onHero"
      label={t('food.openInBrowser')}
      onPress={() => openUrl(orderingUrl)}
    />
  ) : null;

  return (
    <Screen hasHero header={<HeroHeader title={t('food.title')} action={browserButton} />}>
      <QueryContent query={query}>
        {({ videoId }) => (
          <>
            {videoId ? <VideoPanel videoId={videoId} /> : null}
            {orderingUrl ? (
              <View style={{ flex: 1, paddingBottom }}>
                <WebPageContent key={orderingUrl} url={orderingUrl} label={t('food.page')} />
              </View>
            ) : (
              <ScrollContent query={query}>
                <SetupEmptyState
                  icon="silverware-fork-knife"
                  title={t('food.notConfigured')}
                  message={t('food.notConfiguredHint')}
                  adminMessage={t('food.notConfiguredAdminHint')}
                  adminAction={adminAction}
                />
              </ScrollContent>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
