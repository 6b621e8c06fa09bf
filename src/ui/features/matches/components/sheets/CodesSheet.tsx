import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { codeLinesSchema, getMatchFormValues } from '@domain/matches/matchForm';
import { FormSheet, useZodForm } from '@ui/shared/forms';

import { useUpdateMatch } from '../../hooks/matchQueries';
import type { MatchSheetProps } from '../../hooks/useMatchActions';
import { CodesField } from '../CodesField';

const codesFormSchema = z.object({
  codes: codeLinesSchema,
  refereeCodes: codeLinesSchema.optional(),
});

export function CodesSheet({ match, onClose }: MatchSheetProps): ReactNode {
  const { t } = useTranslation();
  const updateMatch = useUpdateMatch(match);
  const { codes, refereeCodes } = getMatchFormValues(match);
  const form = useZodForm(codesFormSchema, { codes, refereeCodes });
  return (
    <FormSheet
      form={form}
      title={t('matches.actions.codes')}
      onSubmit={(_values, changes) => updateMatch(changes)}
      onClose={onClose}
    >
      {match.canEditSide && (
        <CodesField control={form.control} name="codes" label={t('matches.codes')} />
      )}
      {match.canSetRefereeCodes && (
        <CodesField control={form.control} name="refereeCodes" label={t('matches.refereeCodes')} />
      )}
    </FormSheet>
  );
}
