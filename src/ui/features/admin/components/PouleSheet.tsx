import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { pouleBodySchema, rankingRuleSchema, type Poule } from '@stickside/contract';
import { ChoiceField, FormSheet, TextField, useZodForm } from '@ui/shared/forms';

import { useSavePouleMutation } from '../hooks/pouleQueries';

interface PouleSheetProps {
  /** Undefined creates a poule. */
  poule?: Poule;
  onSaved?: (poule: Poule) => void;
  onClose: () => void;
}

export function PouleSheet({ poule, onSaved, onClose }: PouleSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(pouleBodySchema, {
    name: poule?.name ?? '',
    rankingRule: poule?.rankingRule ?? 'wins',
  });
  const saveMutation = useSavePouleMutation(poule?.id, onSaved);
  return (
    <FormSheet
      title={t(poule ? 'standings.editPoule' : 'standings.addPoule')}
      form={form}
      onSubmit={saveMutation.mutateAsync}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('common.name')}
        placeholder={t('standings.pouleNameExample')}
      />
      <ChoiceField
        control={form.control}
        name="rankingRule"
        label={t('standings.rankingRule')}
        hint={t('standings.rankingRuleHint')}
        choices={rankingRuleSchema.options.map(value => ({
          value,
          label: t(`standings.rankingRules.${value}`),
        }))}
      />
    </FormSheet>
  );
}
