import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, DateTimeField, FormScreen, ToggleField } from '@ui/shared/forms';
import { joinDetails } from '@ui/shared/i18n';
import { LocationsField } from '@ui/shared/pickers';
import { useCurrentMember } from '@ui/shared/runtime';

import { useMatchForm, type MatchFormOptions } from '../../hooks/useMatchForm';
import { CodesField } from '../CodesField';
import { FixtureFields } from './FixtureFields';

export function MatchForm(options: MatchFormOptions): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useCurrentMember();
  const { teams, ...formProps } = useMatchForm(options);
  const { control } = formProps.form;
  const [pairing, isTimeUnknown] = useWatch({ control, name: ['pairing', 'isTimeUnknown'] });
  const createTitleKey = isAdmin ? 'matches.form.newMatch' : 'matches.form.newPracticeMatch';
  return (
    <FormScreen
      {...formProps}
      title={t(options.match ? 'activityDetail.match.edit' : createTitleKey)}
    >
      {isAdmin && (
        <ChoiceField
          control={control}
          name="isPractice"
          label={t('matches.form.type')}
          choices={[
            { value: false, label: t('matches.leagueMatch') },
            { value: true, label: t('activities.practiceMatch') },
          ]}
        />
      )}
      <FixtureFields form={formProps.form} teams={teams} allowsOtherClubs={isAdmin} />
      <DateTimeField
        control={control}
        name="startsAt"
        label={t('matches.form.start')}
        parts={isTimeUnknown ? ['date'] : undefined}
      />
      <ToggleField control={control} name="isTimeUnknown" label={t('activities.timeUnknown')} />
      <LocationsField control={control} name="locationIds" label={t('matches.form.locations')} />
      {pairing !== 'otherClubs' && (
        <CodesField
          control={control}
          name="codes"
          label={joinDetails(
            t('matches.codes'),
            pairing === 'internal' && options.match?.team?.name,
          )}
        />
      )}
      {isAdmin && (
        <CodesField control={control} name="refereeCodes" label={t('matches.refereeCodes')} />
      )}
    </FormScreen>
  );
}
