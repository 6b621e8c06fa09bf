import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sortLocationTrees } from '@domain/locations/locationTrees';
import type { LocationTree } from '@stickside/contract';
import { LocationRow } from '@ui/shared/activities/detail';
import { Button, Section } from '@ui/shared/components';
import { QueryContent, SectionedList, SetupEmptyState } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';
import { SponsorBanner } from '@ui/shared/sponsors/SponsorBanner';
import { spacing } from '@ui/shared/theme';

import { useClubInfoQuery } from '../hooks/clubQueries';
import { ClubCard } from './ClubCard';

/** A match import adds a location for each opponent, and the sponsors are below that list. */
const collapsedLocationCount = 3;

function renderLocation(location: LocationTree): ReactNode {
  return <LocationRow location={location} alwaysShowsAddress />;
}

export function ClubInfo(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const query = useClubInfoQuery();
  const [visibleCount, setVisibleCount] = useState(collapsedLocationCount);
  return (
    <QueryContent query={query}>
      {({ club, locations, sponsors }) => (
        <SectionedList
          query={query}
          sections={[
            {
              key: 'locations',
              title: t('club.locations'),
              items: sortLocationTrees(locations).slice(0, visibleCount),
            },
          ]}
          renderItem={renderLocation}
          ListHeaderComponent={
            <View style={styles.header}>
              <ClubCard club={club} />
              {!club.address && locations.length === 0 && sponsors.length === 0 && (
                <SetupEmptyState
                  icon="map-marker-outline"
                  title={t('club.noInfo')}
                  message={t('club.noInfoHint')}
                  adminAction={{
                    label: t('admin.steps.address.title'),
                    onPress: () => navigation.navigate('ClubSettings'),
                  }}
                />
              )}
            </View>
          }
          ListFooterComponent={
            <>
              {locations.length > visibleCount && (
                <Button
                  label={t('club.showAllLocations', { count: locations.length })}
                  icon="chevron-down"
                  variant="plain"
                  size="small"
                  onPress={() => setVisibleCount(Infinity)}
                />
              )}
              {sponsors.length > 0 && (
                <Section title={t('club.sponsors')}>
                  {sponsors.map(sponsor => (
                    <SponsorBanner key={sponsor.id} sponsor={sponsor} />
                  ))}
                </Section>
              )}
            </>
          }
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.md } });
