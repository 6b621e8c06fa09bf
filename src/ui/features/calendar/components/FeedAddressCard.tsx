import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Caption, Card, Stack, Typography } from '@ui/shared/components';
import { useCopyText, useShareText } from '@ui/shared/feedback';
import { useRuntime } from '@ui/shared/runtime';
import { defineThemedStyles, radii, spacing } from '@ui/shared/theme';

export function FeedAddressCard({ relativeUrl }: { relativeUrl: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const copyText = useCopyText(t('calendar.feed.copied'));
  const shareText = useShareText();
  const url = useRuntime().api.resolveUrl(relativeUrl);
  return (
    <Card isPadded>
      <Stack>
        <Typography role="heading" variant="subheading">
          {t('calendar.feed.address')}
        </Typography>
        <Caption>{t('calendar.feed.privacyHint')}</Caption>
        <Stack style={styles.address}>
          <Typography variant="caption" numberOfLines={1}>
            {url}
          </Typography>
        </Stack>
        <Button icon="content-copy" label={t('calendar.feed.copy')} onPress={() => copyText(url)} />
        <Button
          variant="soft"
          icon="share-variant-outline"
          label={t('calendar.feed.share')}
          onPress={() => shareText(url)}
        />
      </Stack>
    </Card>
  );
}

const useStyles = defineThemedStyles(palette => ({
  address: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: palette.background,
  },
}));
