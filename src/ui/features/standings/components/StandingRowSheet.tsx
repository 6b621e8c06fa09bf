import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  createStandingRowSchema,
  getStandingRowValues,
  type StandingCountName,
} from '@domain/teams/standingRowForm';
import type { PouleStandings, StandingRow } from '@stickside/contract';
import { Button, Inline } from '@ui/shared/components';
import { useConfirm } from '@ui/shared/feedback';
import { FormSheet, TextField, useZodForm } from '@ui/shared/forms';
import { TeamField } from '@ui/shared/pickers';

import { useReplaceStandingsMutation } from '../hooks/standingsQueries';

const countFieldLines: StandingCountName[][] = [
  ['won', 'drawn', 'lost'],
  ['goalsFor', 'goalsAgainst'],
];

interface StandingRowSheetProps {
  standings: PouleStandings;
  /** Undefined adds a row. */
  row: StandingRow | undefined;
  onClose: () => void;
}

/** Saving sends the whole table with this row replaced, and the server ranks it. */
export function StandingRowSheet({ standings, row, onClose }: StandingRowSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const params = { id: standings.poule.id };
  const otherRows = standings.items.filter(({ teamName }) => teamName !== row?.teamName);
  const rowIndex = row ? row.position - 1 : otherRows.length;
  const form = useZodForm(createStandingRowSchema(otherRows), getStandingRowValues(row));
  const countFieldProps = { control: form.control, kind: 'integer', placeholder: '0' } as const;
  const replaceMutation = useReplaceStandingsMutation();

  function confirmRemoval(name: string): void {
    confirm({
      title: t('standings.removeRowTitle', { name }),
      message: t('standings.removeRowMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
      onConfirm: () =>
        replaceMutation.mutate({ params, body: { items: otherRows } }, { onSuccess: onClose }),
    });
  }

  return (
    <FormSheet
      title={t(row ? 'standings.editRow' : 'standings.addRow')}
      form={form}
      onSubmit={editedRow => {
        const items = [...otherRows.slice(0, rowIndex), editedRow, ...otherRows.slice(rowIndex)];
        return replaceMutation.mutateAsync({ params, body: { items } });
      }}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="teamName"
        kind="name"
        label={t('standings.teamName')}
      />
      {countFieldLines.map(names => (
        <Inline key={names.join()} style={styles.line}>
          {names.map(name => (
            <View key={name} style={styles.field}>
              <TextField {...countFieldProps} name={name} label={t(`standings.columns.${name}`)} />
            </View>
          ))}
        </Inline>
      ))}
      <TextField
        {...countFieldProps}
        name="deductedPoints"
        label={t('standings.deductedPoints')}
        hint={t('standings.deductedPointsHint')}
      />
      {standings.teams.length > 0 && (
        <TeamField
          control={form.control}
          name="teamId"
          label={t('standings.clubTeam')}
          teams={standings.teams}
          isOptional
          noTeamLabel={t('standings.otherClub')}
        />
      )}
      {row && (
        <Button
          variant="danger"
          size="small"
          label={t('standings.removeRow')}
          isDisabled={replaceMutation.isPending}
          onPress={() => confirmRemoval(row.teamName)}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' }, field: { flex: 1 } });
