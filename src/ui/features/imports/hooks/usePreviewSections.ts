import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type {
  ActivityStatus,
  ImportResult,
  ImportRowPosition,
  ImportSample,
  ImportValueChange,
} from '@stickside/contract';
import { joinDetails, useFormatters } from '@ui/shared/i18n';
import type { ListSection } from '@ui/shared/layout';

import { formatTeamRole, joinLines } from '../importLabels';

interface PreviewRow extends Partial<ImportRowPosition> {
  title: string;
  subtitle: string;
}

type PreviewSection = ListSection<PreviewRow & { id: string }>;

type SectionKey =
  | 'accessGrants'
  | 'endingRoles'
  | 'missingRoles'
  | 'updated'
  | 'retainedEdits'
  | 'skippedRows'
  | 'addedAddresses'
  | 'created';

/** Returns "Location: Pitch 1 → Pitch 2". */
function formatChange(t: TFunction, { field, oldValues, newValues }: ImportValueChange): string {
  function formatValues(values: ImportValueChange['newValues']): string {
    const texts = values.map(({ text, role }) => {
      if (role) return formatTeamRole(t, { teamName: text, role });
      if (field !== 'status') return text;
      return t(`imports.statuses.${text as ActivityStatus | 'league' | 'practice'}`);
    });
    return texts.join(', ') || t('imports.noValue');
  }
  const versions = oldValues ? [oldValues, newValues] : [newValues];
  return `${t(`imports.fields.${field}`)}: ${versions.map(formatValues).join(' → ')}`;
}

function describeRole(t: TFunction, role: ImportResult['endedRoles'][number]): PreviewRow {
  return { title: role.memberName, subtitle: formatTeamRole(t, role) };
}

function describeAccessGrant(
  t: TFunction,
  { parentName, parentEmail, isNewMember, childName }: ImportResult['accessGrants'][number],
): PreviewRow {
  return {
    title: parentName,
    subtitle: joinLines(
      t('importQuestions.gainsAccess', { childNames: childName }),
      joinDetails(t(isNewMember ? 'imports.newMember' : 'imports.knownMember'), parentEmail),
    ),
  };
}

/** Returns what a dry run would change, with the changes of access first. */
export function usePreviewSections(
  result: ImportResult,
  endsMissingRoles: boolean,
): PreviewSection[] {
  const { t } = useTranslation();
  const { formatPattern, formatTime } = useFormatters();

  /** Formats `instant` with weekday and month names, so that a swapped day and month is visible. */
  function formatStart(instant: string, isTimeKnown = true): string {
    return joinDetails(
      formatPattern(instant, 'dddd D MMMM YYYY'),
      isTimeKnown ? formatTime(instant) : t('activities.timeUnknown'),
    );
  }

  function describeSample(sample: ImportSample): PreviewRow {
    const { title, startsAt, previousStartsAt, position, points, changes = [] } = sample;
    // A standing can be computed from many rows, so `rowNumber` is omitted.
    if (position !== undefined) {
      return { title, subtitle: t('imports.standing', { position, count: points }) };
    }
    const describedFields = [previousStartsAt && 'time', ...changes.map(change => change.field)];
    const otherFields = sample.changedFields.filter(field => !describedFields.includes(field));
    const subtitle = joinLines(
      startsAt && formatStart(startsAt, sample.isTimeKnown),
      previousStartsAt &&
        t('imports.previousStart', { start: formatStart(previousStartsAt, sample.wasTimeKnown) }),
      sample.isCancelled && t('activities.cancelled'),
      ...changes.map(change => formatChange(t, change)),
      joinDetails(...otherFields.map(field => t(`imports.fields.${field}`))),
    );
    return { ...sample, subtitle };
  }

  function buildSection(
    key: SectionKey,
    rows: PreviewRow[],
    totalCount = rows.length,
  ): PreviewSection {
    return {
      key,
      title: t(`imports.${key}`),
      detail:
        rows.length < totalCount
          ? t('imports.firstRows', { shownCount: rows.length, totalCount })
          : String(totalCount),
      items: rows.map((row, index) => ({ ...row, id: String(index) })),
    };
  }

  const accessGrants = result.accessGrants.map(grant => describeAccessGrant(t, grant));
  const endedRoles = result.endedRoles.map(role => describeRole(t, role));
  const missingRoles = result.missingRoles.map(role => describeRole(t, role));
  const retainedEdits = result.retainedEdits.map(({ field, ...row }) => ({
    ...row,
    subtitle: t('imports.retainedEdit', { field: t(`imports.fields.${field}`) }),
  }));
  const skippedRows = result.skippedRows.map(({ text, reason, ...position }) => ({
    ...position,
    title: text,
    subtitle: t(`imports.skipReasons.${reason}`),
  }));
  const addedAddresses = result.addedAddresses.map(({ locationName, address }) => ({
    title: locationName,
    subtitle: address,
  }));
  const rolesSection = buildSection('missingRoles', missingRoles, result.missingRoleCount);
  const sections = [
    buildSection('accessGrants', accessGrants, result.accessGrantCount),
    buildSection('endingRoles', endedRoles, result.endedRoleCount),
    buildSection('updated', result.updatedSamples.map(describeSample), result.updatedCount),
    buildSection('retainedEdits', retainedEdits, result.retainedEditCount),
    buildSection('skippedRows', skippedRows, result.skippedRowCount),
    buildSection('addedAddresses', addedAddresses),
    buildSection('created', result.createdSamples.map(describeSample), result.createdCount),
  ];
  return endsMissingRoles ? [rolesSection, ...sections] : [...sections, rolesSection];
}
