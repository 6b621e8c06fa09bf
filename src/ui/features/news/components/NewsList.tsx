import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { buildNewsRows, type NewsRow } from '@domain/newsRows';
import type { NewsSummary, Sponsor } from '@stickside/contract';
import { CardSegment, Stack, Typography } from '@ui/shared/components';
import { RecycledList, type RecycledListProps } from '@ui/shared/layout';
import { useToday } from '@ui/shared/runtime';
import { SponsorBanner } from '@ui/shared/sponsors/SponsorBanner';
import { spacing } from '@ui/shared/theme';

import { CompactNewsRow, FeaturedNewsCard } from './NewsCards';

interface NewsListProps extends Pick<RecycledListProps<NewsRow>, 'query' | 'ListEmptyComponent'> {
  items: NewsSummary[];
  sponsors: Sponsor[];
}

function SponsorRow({ sponsor }: { sponsor: Sponsor }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="xs" style={styles.sponsor}>
      <Typography aria-hidden variant="label" color="textMuted">
        {t('sponsors.sponsor')}
      </Typography>
      <SponsorBanner sponsor={sponsor} />
    </Stack>
  );
}

function renderRow({ item: row }: { item: NewsRow }): ReactElement {
  if (row.type === 'sponsor') return <SponsorRow sponsor={row.sponsor} />;
  if (row.type === 'featured') return <FeaturedNewsCard item={row.item} />;
  return (
    <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
      <CompactNewsRow item={row.item} />
    </CardSegment>
  );
}

export function NewsList({ items, sponsors, ...listProps }: NewsListProps): ReactNode {
  const today = useToday();
  const rows = useMemo(() => buildNewsRows(items, sponsors, today), [items, sponsors, today]);
  return (
    <RecycledList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  sponsor: { paddingTop: spacing.md, paddingBottom: spacing.lg },
});
