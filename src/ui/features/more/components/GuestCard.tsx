import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Club } from '@stickside/contract';
import {
  Button,
  Caption,
  Card,
  ClubLogoTile,
  Inline,
  Stack,
  Typography,
} from '@ui/shared/components';
import { useRootNavigation } from '@ui/shared/navigation';

export function GuestCard({ club }: { club: Club }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Card isPadded>
      <Stack gap="md">
        <Inline gap="md">
          <ClubLogoTile club={club} size={52} />
          <View style={styles.texts}>
            <Typography variant="subheading">
              {t('more.guestAt', { clubName: club.name })}
            </Typography>
            <Caption>{t('more.guestHint')}</Caption>
          </View>
        </Inline>
        <Button label={t('common.signIn')} onPress={() => navigation.navigate('SignInEmail')} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
