import type { RouteName } from '@stickside/contract';

/** The routes whose responses are readable offline. When space runs out, the first ones stay. */
export const persistedRouteNames: readonly RouteName[] = [
  'getHome',
  'getMatch',
  'getTraining',
  'getEvent',
  'listTeams',
  'getClubInfo',
  'listNews',
  'getPot',
  'listPots',
  'listConversations',
  'getTeamSchedule',
  'getTeamPlayers',
  'getTeamStandings',
  'getTeamResults',
  'getMember',
  'listMatches',
  'listResults',
  'listTrainings',
  'getNewsItem',
  'listMessages',
  'listPotEntries',
  'listContracts',
  'getContract',
  'listNationalNews',
];
