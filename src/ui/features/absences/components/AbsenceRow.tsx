import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AbsenceGroup } from '@domain/absences/absenceGroups';
import { listFamily } from '@domain/listFamily';
import { getFirstName, type CurrentMember } from '@stickside/contract';
import { useDeleteAbsenceMutation } from '@ui/shared/absences/absenceQueries';
import { IconButton, IconTile, ListRow } from '@ui/shared/components';
import { useConfirmDelete } from '@ui/shared/feedback';
import { joinDetails, useFormatters } from '@ui/shared/i18n';

interface AbsenceRowProps {
  member: CurrentMember;
  group: AbsenceGroup;
  onPress: () => void;
}

export function AbsenceRow({ member, group, onPress }: AbsenceRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekdayAndDate, formatInlineWeekdayAndDate } = useFormatters();
  const confirmDelete = useConfirmDelete();
  const deleteMutation = useDeleteAbsenceMutation();
  const startLabel = formatWeekdayAndDate(group.startDate);
  const dates =
    group.startDate === group.endDate
      ? startLabel
      : `${startLabel} – ${formatInlineWeekdayAndDate(group.endDate)}`;
  const names = listFamily(member)
    .filter(({ id }) => group.memberIds.includes(id))
    .map(({ name }) => getFirstName(name));

  function deleteGroup(): void {
    confirmDelete({
      title: t('absences.deleteTitle'),
      message: t('absences.deleteMessage'),
      onConfirm: () => group.ids.forEach(id => deleteMutation.mutate({ params: { id } })),
    });
  }

  return (
    <ListRow
      leading={<IconTile icon="bag-suitcase-outline" />}
      title={dates}
      subtitle={joinDetails(names.join(', '), group.reason)}
      onPress={onPress}
      action={
        <IconButton
          icon="trash-can-outline"
          color="textMuted"
          label={t('absences.delete', { dates })}
          onPress={deleteGroup}
        />
      }
    />
  );
}
