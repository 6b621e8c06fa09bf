import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getDateInZone } from '@domain/dates';
import { proposeSlots, rotaFormSchema } from '@domain/duties/rotaForm';
import { isAwayMatch } from '@domain/matches/matchVenue';
import { maxTaskTitleLength, type ActivitySummary, type TeamTasks } from '@stickside/contract';
import { EmptyState } from '@ui/shared/components';
import { DayField, FormSheet, useZodForm } from '@ui/shared/forms';
import { QueryContent } from '@ui/shared/layout';
import { useDebouncedValue } from '@ui/shared/pickers/pickerState';
import { useSession, useToday } from '@ui/shared/runtime';

import { useFillRota, useRotaPreviewQuery } from '../hooks/dutyQueries';
import { RotaPreview } from './RotaPreview';
import { RotaSlotList } from './RotaSlotList';

interface RotaSheetProps {
  teamTasks: TeamTasks;
  /** The matches that a rota can fill, ordered by start. */
  matches: ActivitySummary[];
  onClose: () => void;
}

export function RotaSheet({ teamTasks, matches, onClose }: RotaSheetProps): ReactNode {
  const { t } = useTranslation();
  const { club } = useSession();
  const today = useToday();
  const getMatchDate = ({ startsAt }: ActivitySummary): string =>
    getDateInZone(startsAt, club.timeZone);
  const form = useZodForm(rotaFormSchema, {
    endDate: matches.map(getMatchDate).at(-1) ?? today,
    slots: proposeSlots(teamTasks, {
      driver: t('tasks.suggestions.driver'),
      snacks: t('tasks.suggestions.snacks'),
    }),
  });
  const { control } = form;
  const [endDate, slots] = useWatch({ control, name: ['endDate', 'slots'] });
  const { success: isValid, data: values = { endDate, slots } } = rotaFormSchema.safeParse({
    endDate,
    slots,
  });
  const hasSlots = isValid && values.slots.length > 0;
  const valuesKey = JSON.stringify(values);
  const isDebouncing = useDebouncedValue(valuesKey) !== valuesKey;
  const query = useRotaPreviewQuery(teamTasks.team.id, values, hasSlots && !isDebouncing);
  const fillRota = useFillRota(teamTasks.team.id);

  const tasks = query.data?.items ?? [];
  const assignedCount = tasks.filter(({ assigneeId }) => assigneeId !== null).length;
  const hasCurrentPreview =
    hasSlots && query.data !== undefined && !query.isPlaceholderData && !query.isFetching;
  const submitLabel =
    tasks.length > 0 ? t('duties.rota.assignCount', { count: assignedCount }) : t('common.done');
  const selectedMatches = matches.filter(match => getMatchDate(match) <= endDate);
  // Offline, the preview of earlier values would stay for as long as the request waits.
  const isPreviewPaused = query.isPlaceholderData && query.isPaused;
  return (
    <FormSheet
      isFullHeight
      form={form}
      title={t('duties.rota.title')}
      submitLabel={hasCurrentPreview ? submitLabel : t('duties.rota.assign')}
      submitHint={t('duties.rota.hint')}
      isSubmitDisabled={!hasCurrentPreview}
      onSubmit={body => (tasks.length > 0 ? fillRota(body, tasks) : undefined)}
      onClose={onClose}
    >
      <RotaSlotList control={control} />
      <DayField
        control={control}
        name="endDate"
        label={t('duties.rota.endDate')}
        hint={t('duties.rota.matchCount', {
          count: selectedMatches.length,
          awayCount: selectedMatches.filter(isAwayMatch).length,
        })}
      />
      {hasSlots ? (
        <QueryContent query={{ ...query, data: isPreviewPaused ? undefined : query.data }}>
          {({ items }) => <RotaPreview teamTasks={teamTasks} tasks={items} />}
        </QueryContent>
      ) : (
        <EmptyState
          icon="clipboard-account-outline"
          message={
            isValid
              ? t('duties.rota.noSlots')
              : t('duties.rota.invalidTitle', { maxLength: maxTaskTitleLength })
          }
        />
      )}
    </FormSheet>
  );
}
