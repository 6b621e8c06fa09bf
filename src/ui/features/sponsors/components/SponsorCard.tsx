import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Sponsor } from '@stickside/contract';
import { Card, IconButton, ListRow } from '@ui/shared/components';
import { useConfirmDelete } from '@ui/shared/feedback';
import { getHostName } from '@ui/shared/links/linkParsing';
import { useRootNavigation } from '@ui/shared/navigation';
import { SponsorBanner } from '@ui/shared/sponsors/SponsorBanner';
import { spacing } from '@ui/shared/theme';

import { useDeleteSponsorMutation } from '../hooks/sponsorQueries';

export function SponsorCard({ sponsor }: { sponsor: Sponsor }): ReactNode {
  const { id, name, linkUrl } = sponsor;
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const confirmDelete = useConfirmDelete();
  const deleteMutation = useDeleteSponsorMutation();

  function deleteSponsor(): void {
    confirmDelete({
      title: t('sponsors.deleteTitle', { name }),
      message: t('sponsors.deleteMessage'),
      onConfirm: () => deleteMutation.mutate({ params: { id } }),
    });
  }

  return (
    <Card>
      <View style={styles.banner}>
        <SponsorBanner sponsor={sponsor} />
      </View>
      <ListRow
        title={name}
        subtitle={getHostName(linkUrl)}
        action={
          <>
            <IconButton
              icon="pencil-outline"
              color="textMuted"
              label={`${t('common.edit')}: ${name}`}
              onPress={() => navigation.navigate('SponsorForm', { sponsor })}
            />
            <IconButton
              icon="trash-can-outline"
              color="textMuted"
              label={`${t('common.delete')}: ${name}`}
              onPress={deleteSponsor}
            />
          </>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ banner: { padding: spacing.sm, paddingBottom: 0 } });
