import {
  getPresentPercentage,
  getSeasonState,
  type AttendanceExportInput,
  type SeasonAttendance,
} from '@stickside/contract';

import { formatCsv, type CsvFile } from '../../formatCsv';

const textsByLanguage = {
  nl: {
    fileNames: { training: 'opkomst-trainingen', match: 'opkomst-wedstrijden' },
    name: 'Naam',
    total: 'Totaal',
    percentage: 'Aanwezig (%)',
    states: { present: 'Aanwezig', absent: 'Afwezig', unknown: 'Geen antwoord' },
  },
  en: {
    fileNames: { training: 'attendance-trainings', match: 'attendance-matches' },
    name: 'Name',
    total: 'Total',
    percentage: 'Present (%)',
    states: { present: 'Present', absent: 'Absent', unknown: 'Not answered' },
  },
};

const countedStates = ['present', 'absent', 'unknown'] as const;

/** Returns a row for each player, with their totals and then a column for each activity. */
export async function buildAttendanceCsv(
  teamName: string,
  { items, activities }: SeasonAttendance,
  { itemType, language }: Required<AttendanceExportInput>,
): Promise<CsvFile> {
  const texts = textsByLanguage[language];
  const headers = [
    texts.name,
    ...countedStates.map(state => texts.states[state]),
    texts.total,
    texts.percentage,
    ...activities.map(({ date, opponent }) => (opponent ? `${date} ${opponent}` : date)),
  ];
  const rows = items.map(player => {
    const states = activities.map((_activity, index) => getSeasonState(player.states, index));
    return [
      player.name,
      ...countedStates.map(counted => states.filter(state => state === counted).length),
      player.activityCount,
      getPresentPercentage(player),
      ...states.map(state => state && texts.states[state]),
    ];
  });
  const asciiWords = teamName.normalize('NFD').replace(/\p{M}/gu, '').match(/\w+/g) ?? [];
  return {
    fileName: `${[texts.fileNames[itemType], ...asciiWords].join('-')}.csv`,
    content: await formatCsv([headers, ...rows], language),
  };
}
