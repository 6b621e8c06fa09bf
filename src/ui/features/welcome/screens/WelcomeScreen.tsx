import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOpenPrivacyPolicy } from '@ui/shared/accounts/useOpenPrivacyPolicy';
import { Button, Stack, StickAndBall, Touchable, Typography } from '@ui/shared/components';
import { Screen } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';
import { defineThemedStyles, radii, spacing, usePalette } from '@ui/shared/theme';

import { WelcomePitch } from '../components/WelcomePitch';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  return (
    <Screen hasHero>
      <View style={styles.background}>
        <WelcomePitch />
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.content,
            { paddingTop: top + spacing.xl, paddingBottom: bottom + spacing.lg },
          ]}
        >
          <Stack gap="md">
            <View style={styles.logo}>
              <StickAndBall size={72} stickColor={palette.onBrand} ballColor={palette.onHero} />
            </View>
            <Typography role="heading" variant="display" color="onHero">
              {t('welcome.appName')}
            </Typography>
            <Typography variant="subheading" weight="regular" color="onHeroMuted">
              {t('welcome.tagline')}
            </Typography>
          </Stack>
          <Stack gap="md">
            <Button
              variant="brand"
              label={t('common.signIn')}
              onPress={() => navigation.navigate('SignInEmail')}
            />
            <Button
              variant="hero"
              label={t('welcome.continueAsGuest')}
              onPress={() => navigation.navigate('ClubPicker')}
            />
            <Touchable role="link" onPress={openPrivacyPolicy} style={styles.link}>
              <Typography variant="caption" color="onHeroMuted" style={styles.linkText}>
                {t('common.privacyPolicy')}
              </Typography>
            </Touchable>
          </Stack>
        </ScrollView>
      </View>
    </Screen>
  );
}

const useStyles = defineThemedStyles(palette => ({
  background: { flex: 1, backgroundColor: palette.hero },
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: 64, paddingHorizontal: spacing.xl },
  logo: {
    alignSelf: 'flex-start',
    marginBottom: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: palette.brand,
  },
  link: { alignSelf: 'center', justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
}));
