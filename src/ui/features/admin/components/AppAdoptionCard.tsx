import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MemberCounts } from '@stickside/contract';
import { Card, Inline, SegmentedBar, Stack, Typography } from '@ui/shared/components';

/** The percentage of the members who are on the app. It rounds down, so 100% means everyone. */
export function AppAdoptionCard({
  counts: { all, notOnApp },
}: {
  counts: MemberCounts;
}): ReactNode {
  const { t } = useTranslation();
  const onAppCount = all - notOnApp;
  return (
    <Card isPadded accessible>
      <Stack>
        <Inline>
          <Typography variant="heading">{`${Math.floor((100 * onAppCount) / all)}%`}</Typography>
          <Typography variant="caption" color="textMuted" style={styles.caption}>
            {t('invitations.onAppShare')}
          </Typography>
        </Inline>
        <SegmentedBar
          segments={[
            { color: 'primary', value: onAppCount },
            { color: 'border', value: notOnApp },
          ]}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ caption: { flex: 1 } });
