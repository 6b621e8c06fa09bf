import type { ReactNode } from 'react';
import { useController, useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PlayersFormValues } from '@domain/teams/squadForms';
import { getFirstName, type TeamMember } from '@stickside/contract';
import { ErrorText, ListRow, SelectionIndicator, Touchable } from '@ui/shared/components';
import { TextControl } from '@ui/shared/forms';
import { translateValidationCode } from '@ui/shared/i18n';

interface PlayerFieldsProps {
  control: Control<PlayersFormValues, unknown, unknown>;
  player: TeamMember;
  players: TeamMember[];
}

/** One player's shirt number and keeper checkbox. A duplicate number gets a hint, and is allowed. */
export function PlayerFields({
  control,
  player: { id, name },
  players,
}: PlayerFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field: keeperField } = useController({ control, name: `keeperFlags.${id}` });
  const error = useFormState({ control }).errors.shirtNumbers?.[id];
  const shirtNumbers = useWatch({ control, name: 'shirtNumbers' });
  const duplicate = players.find(
    other =>
      other.id !== id && shirtNumbers[id] !== '' && shirtNumbers[other.id] === shirtNumbers[id],
  );
  return (
    <ListRow
      leading={
        <TextControl
          control={control}
          name={`shirtNumbers.${id}`}
          label={t('squad.shirtNumberOf', { name })}
          kind="integer"
          maxLength={2}
          selectTextOnFocus
          style={styles.number}
        />
      }
      title={name}
      subtitle={
        error ? (
          <ErrorText
            variant="caption"
            message={translateValidationCode(t, error.message ?? 'invalid')}
          />
        ) : (
          duplicate && t('squad.sameNumber', { name: getFirstName(duplicate.name) })
        )
      }
      action={
        <Touchable
          role="checkbox"
          aria-label={t('squad.keepsGoal', { name })}
          aria-checked={keeperField.value}
          onPress={() => keeperField.onChange(!keeperField.value)}
          style={styles.checkbox}
        >
          <SelectionIndicator role="checkbox" isSelected={keeperField.value} />
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  number: { width: 56, paddingHorizontal: 0, textAlign: 'center' },
  checkbox: { alignItems: 'center', justifyContent: 'center' },
});
