import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MatchFormBody, MatchFormValues } from '@domain/matches/matchForm';
import type { TeamReference } from '@stickside/contract';
import { ChoiceField, TextField, type ZodForm } from '@ui/shared/forms';
import { TeamField } from '@ui/shared/pickers';

const pairings = ['external', 'internal', 'otherClubs'] as const;

interface FixtureFieldsProps {
  form: ZodForm<MatchFormValues, MatchFormBody>;
  /** The choices for the club's own side. Defaults to all teams. */
  teams: readonly TeamReference[] | undefined;
  allowsOtherClubs: boolean;
}

/** The fields for the two sides and `isHome`. */
export function FixtureFields({ form, teams, allowsOtherClubs }: FixtureFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const pairing = useWatch({ control, name: 'pairing' });
  const hasClubTeam = pairing !== 'otherClubs';
  return (
    <>
      <ChoiceField
        control={control}
        name="pairing"
        label={t('matches.form.pairing')}
        hint={hasClubTeam ? undefined : t('matches.form.otherClubsHint')}
        choices={pairings
          .filter(value => allowsOtherClubs || value !== 'otherClubs')
          .map(value => ({ value, label: t(`matches.form.pairings.${value}`) }))}
      />
      {hasClubTeam ? (
        <TeamField
          control={control}
          name="homeTeamId"
          label={t('matches.form.team')}
          teams={teams}
        />
      ) : (
        <TextField
          control={control}
          name="homeTeamName"
          kind="name"
          label={t('matches.form.homeTeam')}
        />
      )}
      {pairing === 'internal' ? (
        <TeamField
          control={control}
          name="opponentTeamId"
          label={t('matches.form.opponent')}
          onChanged={team => form.setValue('opponentTeamName', team?.name ?? '')}
        />
      ) : (
        <TextField
          control={control}
          name="opponent"
          kind="name"
          label={t(hasClubTeam ? 'matches.form.opponent' : 'matches.form.awayTeam')}
          placeholder={t('matches.form.opponentPlaceholder')}
        />
      )}
      {hasClubTeam && (
        <ChoiceField
          control={control}
          name="isHome"
          label={t('matches.form.venue')}
          choices={[
            { value: true, label: t('matches.form.home') },
            { value: false, label: t('matches.form.away') },
          ]}
        />
      )}
    </>
  );
}
