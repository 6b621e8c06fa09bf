import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { compareNames, type TeamReference } from '@stickside/contract';

import type { FieldProps } from '../forms';
import { TeamName } from '../teams/TeamName';
import { PickerButton } from './PickerButton';
import { useTeamOptionsQuery } from './pickerQueries';
import { PickerSheet } from './PickerSheet';

const noTeamId = '';

interface TeamFieldProps<Values extends FieldValues> extends FieldProps<
  Values,
  string | null | undefined
> {
  /** The teams to choose from. Defaults to all active teams of the club. */
  teams?: readonly TeamReference[];
  /** Adds a first option that sets the value to `null`. */
  isOptional?: boolean;
  /** Names that option. Defaults to "No team". */
  noTeamLabel?: string;
  /** Runs after the user has chosen. */
  onChanged?: (team: TeamReference | null) => void;
}

/** Edits the id of one of the club's teams. */
export function TeamField<Values extends FieldValues>({
  control,
  name,
  teams,
  isOptional,
  noTeamLabel,
  onChanged,
  ...buttonProps
}: TeamFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const teamId: string = field.value ?? noTeamId;
  const hasTeam = teamId !== noTeamId;
  const query = useTeamOptionsQuery({ enabled: !teams && (isOpen || hasTeam) });
  const options: TeamReference[] = teams
    ? [...teams].sort((first, second) => compareNames(first.name, second.name))
    : (query.data?.items ?? []);
  const selectedTeam = options.find(team => team.id === teamId);
  const noTeamOption = { id: noTeamId, name: noTeamLabel ?? t('pickers.noTeam') };

  function selectOption(option: TeamReference): void {
    const team = option.id === noTeamId ? null : option;
    field.onChange(team?.id ?? null);
    onChanged?.(team);
  }

  return (
    <>
      <PickerButton
        {...buttonProps}
        error={fieldState.error}
        placeholder={isOptional ? noTeamOption.name : t('pickers.chooseTeam')}
        selectedNames={hasTeam ? [selectedTeam?.name] : []}
        onPress={() => setIsOpen(true)}
      >
        {selectedTeam && <TeamName teamId={selectedTeam.id} name={selectedTeam.name} />}
      </PickerButton>
      {isOpen && (
        <PickerSheet
          title={buttonProps.label}
          options={isOptional ? [noTeamOption, ...options] : options}
          query={teams ? undefined : query}
          emptyMessage={teams ? undefined : t('pickers.noTeams')}
          selectedIds={[teamId]}
          getRowProps={team => ({ title: <TeamName teamId={team.id} name={team.name} /> })}
          onSelect={selectOption}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
