import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ImportResult } from '@stickside/contract';
import { Card, Inline, ListRow, RowGroup, Typography } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

const countColors = [
  ['created', 'primary'],
  ['updated', 'duty'],
  ['unchanged', 'textMuted'],
] as const;

export function ImportCounts({ result }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline wraps>
      {countColors.map(([key, color]) => {
        const count = result[`${key}Count`];
        const label = t(`imports.${key}`);
        return (
          <Card
            key={key}
            accessible
            role="group"
            aria-label={`${label}: ${count}`}
            style={styles.count}
          >
            <Typography variant="title" color={count > 0 ? color : 'textMuted'}>
              {count}
            </Typography>
            <Typography variant="label" color="textMuted" maxFontSizeMultiplier={1.3}>
              {label}
            </Typography>
          </Card>
        );
      })}
    </Inline>
  );
}

/** The new teams and locations, removed teams, deactivated members and ignored columns of `result`. */
export function ImportNotes({ result }: { result: Partial<ImportResult> }): ReactNode {
  const { t } = useTranslation();
  const notes = [
    ['newTeamNames', 'account-group-outline', result.newTeamCount],
    ['newLocationNames', 'map-marker-outline', result.newLocationCount],
    ['removedTeamNames', 'playlist-remove'],
    ['deactivatedMemberNames', 'account-off-outline'],
    ['ignoredColumns', 'eye-off-outline'],
  ] as const;
  return (
    <RowGroup>
      {notes.map(([key, icon, totalCount]) => {
        const names = result[key] ?? [];
        const count = totalCount ?? names.length;
        const subtitle = names.join(', ') + (count > names.length ? ', …' : '');
        return (
          count > 0 && (
            <ListRow
              key={key}
              icon={icon}
              title={t(`imports.${key}`)}
              subtitle={subtitle}
              trailing={String(count)}
            />
          )
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, minWidth: '30%', alignItems: 'center', paddingVertical: spacing.md },
});
