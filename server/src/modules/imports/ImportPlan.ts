import {
  maxImportListLength,
  type ImportChangedField,
  type ImportResult,
  type ImportSample,
} from '@stickside/contract';

import type { ImportTable } from './table/buildTable';

/** What the import does to one member, match or table row. */
export interface ImportOutcome extends ImportSample {
  isNew: boolean;
}

type PlanDetails = Pick<
  ImportResult,
  | 'newTeamNames'
  | 'newLocationNames'
  | 'deactivatedMemberNames'
  | 'removedTeamNames'
  | 'missingRoles'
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

function truncateList<Item>(items: Item[] = []): Item[] {
  return items.slice(0, maxImportListLength);
}

export function buildImportResult<Field extends string>(
  { errors, ignoredColumns }: ImportTable<Field>,
  plan: ImportPlan,
): ImportResult {
  const created = plan.outcomes.filter(outcome => outcome.isNew);
  const updated = plan.outcomes.filter(
    outcome => !outcome.isNew && outcome.changedFields.length > 0,
  );
  return {
    createdCount: created.length,
    updatedCount: updated.length,
    unchangedCount: plan.outcomes.length - created.length - updated.length,
    createdSamples: truncateList(created).map(outcome => ({ ...outcome, changedFields: [] })),
    updatedSamples: truncateList(updated),
    ignoredColumns: truncateList(ignoredColumns),
    newTeamCount: plan.newTeamNames?.length ?? 0,
    newTeamNames: truncateList(plan.newTeamNames),
    newLocationCount: plan.newLocationNames?.length ?? 0,
    newLocationNames: truncateList(plan.newLocationNames),
    deactivatedMemberNames: truncateList(plan.deactivatedMemberNames),
    removedTeamNames: truncateList(plan.removedTeamNames),
    missingRoleCount: plan.missingRoles?.length ?? 0,
    missingRoles: truncateList(plan.missingRoles),
    errorCount: errors.length,
    errors: truncateList(errors.toSorted((first, second) => first.rowNumber - second.rowNumber)),
  };
}
