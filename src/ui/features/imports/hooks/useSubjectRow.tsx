import { useTranslation } from 'react-i18next';

import type { ImportQuestion } from '@stickside/contract';
import { Avatar, IconTile, Typography, type ListRowProps } from '@ui/shared/components';
import { useSession } from '@ui/shared/runtime';

import {
  formatErrorCell,
  formatPersonDetails,
  formatSampleValues,
  formatSheetDetails,
  formatTeamRole,
  getErrorMessage,
  joinLines,
} from '../importLabels';
import { useMatchFormatter } from './useMatchFormatter';

/** Returns the row that shows what the file says, unless the question's title and options suffice. */
export function useSubjectRow(question: ImportQuestion): ListRowProps | undefined {
  const { t } = useTranslation();
  const { club } = useSession();
  const formatMatch = useMatchFormatter();
  const { type, subject, sheet, column, match, person, teamChange, errors = [] } = question;
  const rowCountText = t('imports.rowCount', { count: question.rowCount });

  function formatRoles(key: 'oldRoles' | 'newRoles'): string {
    const roles = teamChange?.[key].map(role => formatTeamRole(t, role)).join(', ');
    return t(`importQuestions.${key}`, { roles });
  }

  switch (type) {
    case 'headerRow':
    case 'dateOrder':
    case 'otherSeason':
      return undefined;
    case 'sheet':
      return { icon: 'table', title: sheet ? formatSheetDetails(t, sheet) : subject };
    case 'column':
      return {
        icon: 'table-column',
        title: (
          <Typography weight="medium" numberOfLines={2}>
            {column ? formatSampleValues(t, column) : subject}
          </Typography>
        ),
        subtitle: column && t('importQuestions.column', { letter: column.letter }),
      };
    case 'teamName':
      return { icon: 'account-group-outline', title: rowCountText };
    case 'role':
      return { icon: 'badge-account-outline', title: rowCountText };
    case 'status':
      return { icon: 'stick-and-ball', title: rowCountText };
    case 'footerRow':
      return { icon: 'table-row', title: subject };
    case 'otherClubs':
      return {
        leading: <IconTile icon="stick-and-ball" tone="neutral" />,
        title: subject,
        subtitle: t('importQuestions.otherClubsHint', { clubName: club.name }),
      };
    case 'sameMatch':
    case 'deletedMatch':
      return {
        leading: <IconTile icon="stick-and-ball" />,
        title: subject,
        subtitle: match && formatMatch(match),
      };
    case 'samePerson':
    case 'sameParent':
    case 'reusedMemberNumber':
    case 'deletedMember':
    case 'removedParentLink':
      return (
        person && {
          leading: <Avatar name={person.name} />,
          title: person.name,
          subtitle: formatPersonDetails(t, person),
        }
      );
    case 'teamChange':
      return {
        leading: <Avatar name={subject} />,
        title: subject,
        subtitle: joinLines(formatRoles('oldRoles'), formatRoles('newRoles')),
      };
    case 'unreadableRow':
      return {
        leading: <IconTile icon="alert-circle-outline" tone="danger" />,
        title: subject,
        subtitle: joinLines(
          ...errors.flatMap(error => [
            formatErrorCell(error),
            getErrorMessage(t, error, club.name),
          ]),
        ),
      };
  }
}
