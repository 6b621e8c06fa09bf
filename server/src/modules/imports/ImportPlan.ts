import type { ImportChangedField, ImportResult, ImportSample } from '@stickside/contract';

/** What the import does to one member, match or table row. */
export interface ImportOutcome extends ImportSample {
  isNew: boolean;
}

type PlanDetails = Pick<
  ImportResult,
  | 'newTeamNames'
  | 'newLocationNames'
  | 'deactivatedMemberNames'
  | 'erasedPhoneNames'
  | 'removedTeamNames'
  | 'missingRoles'
  | 'endedRoles'
  | 'accessGrants'
  | 'addedAddresses'
  | 'retainedEdits'
>;

/** The difference between a file and the stored rows. Nothing is written before `save`. */
export interface ImportPlan extends Partial<PlanDetails> {
  outcomes: ImportOutcome[];
  save: () => Promise<void>;
}

export function listChangedFields(
  isChangedByField: Partial<Record<ImportChangedField, boolean>>,
): ImportChangedField[] {
  return (Object.keys(isChangedByField) as ImportChangedField[]).filter(
    field => isChangedByField[field],
  );
}
