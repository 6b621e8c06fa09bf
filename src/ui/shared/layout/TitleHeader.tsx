import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Caption, IconButton, Inline, Stack, Typography } from '../components';
import { type ColorName, spacing, touchTargetSize, usePalette } from '../theme';

export function BackButton({ color }: { color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      label={t('common.back')}
      color={color}
      onPress={() => navigation.goBack()}
    />
  );
}

interface TitleHeaderProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  subtitle?: string;
  action?: ReactNode;
  /** Matches the colour of a `TabStrip` that follows. */
  isOnSurface?: boolean;
  /** Goes under the title, such as a search field or a `TeamName`. */
  children?: ReactNode;
}

/** A large title. Outside the tabs it has a back button above it. */
export function TitleHeader({
  title,
  overline,
  subtitle,
  action,
  isOnSurface,
  children,
}: TitleHeaderProps): ReactNode {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const isTab = useContext(TabBarLayoutContext) !== undefined;
  return (
    <View
      style={{
        paddingTop: top,
        backgroundColor: isOnSurface ? palette.surface : palette.background,
      }}
    >
      {!isTab && (
        <Inline style={styles.bar}>
          <BackButton />
          {action}
        </Inline>
      )}
      <Stack style={styles.content}>
        <Inline style={isTab && styles.tabTitleRow}>
          <View style={styles.texts}>
            {overline ? <Caption>{overline}</Caption> : null}
            <Typography role="heading" variant="title" numberOfLines={2}>
              {title}
            </Typography>
            {subtitle ? (
              <Typography color="textMuted" style={styles.subtitle}>
                {subtitle}
              </Typography>
            ) : null}
          </View>
          {isTab && action}
        </Inline>
        {children}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between', paddingLeft: spacing.xs, paddingRight: spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  tabTitleRow: { marginTop: spacing.sm, minHeight: touchTargetSize },
  subtitle: { paddingBottom: spacing.xs },
  texts: { flex: 1 },
});
