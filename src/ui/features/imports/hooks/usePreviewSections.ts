import { useTranslation } from 'react-i18next';

import {
  maxStandingRowCount,
  type ImportResult,
  type ImportRowError,
  type ImportSample,
} from '@stickside/contract';
import { joinDetails, useFormatters } from '@ui/shared/i18n';
import type { ListSection } from '@ui/shared/layout';
import { useSession } from '@ui/shared/runtime';

interface RowTexts {
  title: string;
  subtitle: string;
  trailing?: string;
}

type PreviewSection = ListSection<RowTexts & { id: string }>;

/** Returns the errors of a dry run, or without errors the rows that it would change. */
export function usePreviewSections(
  result: ImportResult,
  endsMissingRoles: boolean,
): PreviewSection[] {
  const { t } = useTranslation();
  const { club } = useSession();
  const { formatPattern, formatTime } = useFormatters();

  /** Formats `instant` with weekday and month names, so that a swapped day and month is visible. */
  function formatStart(instant: string, isTimeKnown = true): string {
    return joinDetails(
      formatPattern(instant, 'dddd D MMMM YYYY'),
      isTimeKnown ? formatTime(instant) : t('activities.timeUnknown'),
    );
  }

  function describeSample(sample: ImportSample): RowTexts {
    const { title, rowNumber, startsAt, previousStartsAt, position, points } = sample;
    // A standing can be computed from many rows, so `rowNumber` is omitted.
    if (position !== undefined) {
      return { title, subtitle: t('imports.standing', { position, count: points }) };
    }
    const lines = [
      startsAt && formatStart(startsAt, sample.isTimeKnown),
      previousStartsAt &&
        t('imports.previousStart', { start: formatStart(previousStartsAt, sample.wasTimeKnown) }),
      joinDetails(...sample.changedFields.map(field => t(`imports.fields.${field}`))),
    ];
    return {
      title,
      subtitle: lines.filter(Boolean).join('\n'),
      trailing: t('imports.row', { rowNumber }),
    };
  }

  function describeError({ rowNumber, column, code, value }: ImportRowError): RowTexts {
    return {
      title: joinDetails(
        t('imports.row', { rowNumber }),
        [column, value].filter(Boolean).join(': '),
      ),
      subtitle: t(`imports.rowErrors.${code}`, { limit: maxStandingRowCount, clubName: club.name }),
    };
  }

  function buildSection(
    key: 'errors' | 'missingRoles' | 'updated' | 'created',
    totalCount: number,
    rows: RowTexts[],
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

  if (result.errorCount > 0)
    return [buildSection('errors', result.errorCount, result.errors.map(describeError))];
  const missingRoles = result.missingRoles.map(({ memberName, teamName, role }) => ({
    title: memberName,
    subtitle: joinDetails(t(`common.roles.${role}`), teamName),
  }));
  const rolesSection = buildSection('missingRoles', result.missingRoleCount, missingRoles);
  const rowSections = [
    buildSection('updated', result.updatedCount, result.updatedSamples.map(describeSample)),
    buildSection('created', result.createdCount, result.createdSamples.map(describeSample)),
  ];
  return endsMissingRoles ? [rolesSection, ...rowSections] : [...rowSections, rolesSection];
}
