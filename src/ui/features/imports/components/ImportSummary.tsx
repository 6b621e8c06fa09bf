import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ImportResult } from '@stickside/contract';
import { Card, IconTile, Inline, ListRow, RowGroup, Typography } from '@ui/shared/components';
import { ScrollContent } from '@ui/shared/layout';
import { spacing } from '@ui/shared/theme';

import type { ImportKind } from '../hooks/importQueries';

const countColors = [
  ['created', 'primary'],
  ['updated', 'duty'],
  ['unchanged', 'textMuted'],
] as const;

/** Fits the longest label at a `fontScale` of 1. */
const minCountWidth = 80;
const maxCountScale = 1.3;

export function ImportCounts({ result }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation();
  const flexBasis = minCountWidth * Math.min(useWindowDimensions().fontScale, maxCountScale);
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
            style={[styles.count, { flexBasis }]}
          >
            <Typography variant="title" color={count > 0 ? color : 'textMuted'}>
              {count}
            </Typography>
            <Typography variant="label" color="textMuted" maxFontSizeMultiplier={maxCountScale}>
              {label}
            </Typography>
          </Card>
        );
      })}
    </Inline>
  );
}

/** The erased phone numbers, new teams and locations, removed teams and deactivated members of `result`. */
export function ImportNotes({ result }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation();
  const notes = [
    ['erasedPhoneNames', 'phone-alert-outline', result.erasedPhoneCount],
    ['newTeamNames', 'account-group-outline', result.newTeamCount],
    ['newLocationNames', 'map-marker-outline', result.newLocationCount],
    ['removedTeamNames', 'playlist-remove'],
    ['deactivatedMemberNames', 'account-off-outline'],
  ] as const;
  return (
    <RowGroup>
      {notes.map(([key, icon, totalCount]) => {
        const names = result[key];
        const count = totalCount ?? names.length;
        const subtitle = names.join(', ') + (count > names.length ? ', …' : '');
        return (
          count > 0 && (
            <ListRow
              key={key}
              icon={icon}
              isDestructive={key === 'erasedPhoneNames'}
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

interface ImportReportProps {
  kind: ImportKind;
  result: ImportResult;
  endsMissingRoles: boolean;
}

/** What a saved import did. */
export function ImportReport({ kind, result, endsMissingRoles }: ImportReportProps): ReactNode {
  const { t } = useTranslation();
  const endedRoleCount = result.endedRoleCount + (endsMissingRoles ? result.missingRoleCount : 0);
  return (
    <ScrollContent>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="check-circle" />}
          title={t('imports.done')}
          subtitle={t(`imports.${kind}.doneHint`)}
        />
        {endedRoleCount > 0 && (
          <ListRow
            icon="account-minus-outline"
            title={t('imports.endedRoles')}
            trailing={String(endedRoleCount)}
          />
        )}
        {result.skippedRowCount > 0 && (
          <ListRow
            icon="table-row-remove"
            title={t('imports.skippedRows')}
            trailing={String(result.skippedRowCount)}
          />
        )}
      </RowGroup>
      <ImportCounts result={result} />
      <ImportNotes result={result} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, alignItems: 'center', paddingVertical: spacing.md },
});
