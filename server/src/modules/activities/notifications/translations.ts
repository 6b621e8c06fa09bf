import type { Language } from '@stickside/contract';

const english = {
  locale: 'en-GB',
  listFormat: new Intl.ListFormat('en-GB'),
  timeUnknown: 'time to be announced',
  answerAgain: 'Please answer again for the new day.',
  answerForDay: 'Please answer for this day.',
  answersCountAgain: 'Earlier answers for this day count. Check that yours is still right.',
  sidesSwapped: 'Home and away swapped',
  parentsInvited: 'Parents are invited too',
  parentsUninvited: 'Parents are no longer invited',
  created: 'New',
  cancelled: 'Cancelled',
  restored: 'Back on',
  deleted: 'Removed',
  moved: 'Moved',
  newTime: 'New time',
  newLocation: 'New location',
  newTimeAndLocation: 'New time and location',
  newMeetingTime: 'New meeting time',
  refereeUnavailable: 'Referee no longer available',
  substituteUnavailable: 'Substitute no longer available',
  taskReopened: 'Task open again',
  reminder: 'Please answer',
  scheduleUpdated: 'Schedule updated',
  matchScheduleUpdated: 'Match schedule updated',
  dutyPrefixes: {
    assigned: '',
    unconfirmed: 'Please accept or decline – ',
    released: 'No longer needed – ',
  },
  formatPreviousValue: (value: string): string => `Was ${value}`,
  formatMeetingTime: (time: string): string => `Meet at ${time}`,
  formatSeriesStart: (start: string): string => `Every week from ${start}`,
  formatCancelledCount: (count: number): string => `${count} activities cancelled`,
  formatRefereeDuty: (names: string): string => `Referee duty for ${names}`,
  formatSubstituteDuty: (names: string): string => `Called up to play: ${names}`,
  formatTaskDuty: (name: string, task: string): string => `Task for ${name}: ${task}`,
  formatDeclinedTask: (name: string, task: string): string => `${name} declined: ${task}`,
};

export type Translation = typeof english;
export type DutyChange = keyof Translation['dutyPrefixes'];

const dutch: Translation = {
  locale: 'nl-NL',
  listFormat: new Intl.ListFormat('nl-NL'),
  timeUnknown: 'tijd volgt nog',
  answerAgain: 'Geef je aanwezigheid opnieuw door voor de nieuwe dag.',
  answerForDay: 'Geef je aanwezigheid door voor deze dag.',
  answersCountAgain: 'Eerdere antwoorden voor deze dag tellen. Kijk of dat van jou nog klopt.',
  sidesSwapped: 'Thuis en uit omgedraaid',
  parentsInvited: 'Ouders zijn ook uitgenodigd',
  parentsUninvited: 'Ouders zijn niet meer uitgenodigd',
  created: 'Nieuw',
  cancelled: 'Afgelast',
  restored: 'Gaat toch door',
  deleted: 'Verwijderd',
  moved: 'Verplaatst',
  newTime: 'Nieuwe tijd',
  newLocation: 'Nieuwe locatie',
  newTimeAndLocation: 'Nieuwe tijd en locatie',
  newMeetingTime: 'Nieuwe verzameltijd',
  refereeUnavailable: 'Scheidsrechter niet meer beschikbaar',
  substituteUnavailable: 'Invaller niet meer beschikbaar',
  taskReopened: 'Taak weer open',
  reminder: 'Geef je aanwezigheid door',
  scheduleUpdated: 'Programma bijgewerkt',
  matchScheduleUpdated: 'Wedstrijdprogramma bijgewerkt',
  dutyPrefixes: { assigned: '', unconfirmed: 'Laat weten of je kunt – ', released: 'Vervalt – ' },
  formatPreviousValue: value => `Was ${value}`,
  formatMeetingTime: time => `Verzamelen om ${time}`,
  formatSeriesStart: start => `Elke week vanaf ${start}`,
  formatCancelledCount: count => `${count} activiteiten afgelast`,
  formatRefereeDuty: names => `Fluitbeurt voor ${names}`,
  formatSubstituteDuty: names => `Invalbeurt voor ${names}`,
  formatTaskDuty: (name, task) => `Taak voor ${name}: ${task}`,
  formatDeclinedTask: (name, task) => `${name} kan niet: ${task}`,
};

/** Calls `translate` with the translation of each language. */
export function mapLanguages<Result>(
  translate: (translation: Translation) => Result,
): Record<Language, Result> {
  return { nl: translate(dutch), en: translate(english) };
}
