import type { RouteName } from '@stickside/contract';

// Each group lists the GET routes whose responses contain, count or derive from one kind of row.
// A mutation passes the groups of the rows that it changes as `invalidates`.

type RouteGroup = readonly RouteName[];

/** Row counts: the admin's overview, and what a deletion would remove. */
export const rowCountRouteNames: RouteGroup = [
  'getAdminOverview',
  'getLocationDeletionImpact',
  'getMemberDeletionImpact',
  'getTeamDeletionImpact',
];

/** The routes whose `items` are activities. */
export const activityListRouteNames: RouteGroup = [
  'getHome',
  'getTeamSchedule',
  'getTeamResults',
  'listDayActivities',
  'listMatches',
  'listResults',
  'listTrainings',
];

/** The routes that count a season's answers. */
export const seasonRouteNames: RouteGroup = ['getSeasonAttendance', 'getMember'];

/** Matches, trainings and events, with their locations, answers, assignments and tasks. */
export const activityRouteNames: RouteGroup = [
  ...rowCountRouteNames,
  ...activityListRouteNames,
  ...seasonRouteNames,
  'getMatch',
  'getTraining',
  'getEvent',
  'getAttendance',
  'getRefereePlan',
  'listMatchCandidates',
  'listTaskCandidates',
  'listEventTaskCandidates',
  'listTeamTasks',
  // For `team.performance`.
  'getTeamPlayers',
  'getTeamStandings',
  // For `nextMatch`.
  'listTeams',
  // A location's activities decide who sees it.
  'getClubInfo',
  'listLocations',
];

export const absenceRouteNames: RouteGroup = [...activityRouteNames, 'listAbsencePeriods'];

/** The routes with the header of the team page. */
const teamPageRouteNames: RouteGroup = [
  'getTeam',
  'getTeamPlayers',
  'getTeamResults',
  'getTeamSchedule',
  'getTeamStandings',
];

/** A team's settings, shirt numbers and keepers. */
export const squadRouteNames: RouteGroup = [
  ...activityRouteNames,
  ...teamPageRouteNames,
  'getMember',
];

/** Poules and standings. Every tab of the team page has the name of the team's poule. */
export const pouleRouteNames: RouteGroup = [
  // For `positions`.
  'getHome',
  // For `editablePouleId` and `comparison`.
  'getMatch',
  'getPouleStandings',
  ...teamPageRouteNames,
  'listPoules',
  'listTeams',
];

export const messageRouteNames: RouteGroup = [
  ...rowCountRouteNames,
  'listBlockedMembers',
  'listConversations',
  'listMessages',
  'listReportedMessages',
];

export const potRouteNames: RouteGroup = [
  ...rowCountRouteNames,
  'getPot',
  'listPotBalances',
  'listPotEntries',
  'listPots',
];

export const contractRouteNames: RouteGroup = [
  ...rowCountRouteNames,
  'getContract',
  'listContracts',
];

export const newsRouteNames: RouteGroup = ['getAdminOverview', 'getNewsItem', 'listNews'];

/** The inbox, and its unread count on Home. */
export const inboxRouteNames: RouteGroup = ['getHome', 'listNotifications'];

export const invitationRouteNames: RouteGroup = [
  'getAdminOverview',
  'getMember',
  'listAdminMembers',
  'listAuditEntries',
];

export const sponsorRouteNames: RouteGroup = ['getClubInfo', 'listNews', 'listSponsors'];

/** A team's name, its archived state and its roles. */
export const teamRouteNames: RouteGroup = [
  ...activityRouteNames,
  ...messageRouteNames,
  ...potRouteNames,
  ...pouleRouteNames,
  'getMember',
  'listAdminMembers',
  'listAuditEntries',
  'listMembers',
];

/** A member's profile, status, roles and parent links, and the permissions that follow from them. */
export const memberRouteNames: RouteGroup = [
  ...teamRouteNames,
  ...contractRouteNames,
  ...newsRouteNames,
];
