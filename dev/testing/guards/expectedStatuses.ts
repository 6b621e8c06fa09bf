import type { RouteName } from '@stickside/contract';

export const actorNames = [
  'guest',
  'otherTeamPlayer',
  'player',
  'staff',
  'admin',
  'otherClubAdmin',
] as const;
export type ActorName = (typeof actorNames)[number];
type Statuses = Record<ActorName, number>;

/** Also represents 204, for a route without a response body. */
export const successStatus = 200;

/** `statuses` is in the order of `actorNames`. */
function defineStatuses(...statuses: number[]): Statuses {
  return Object.fromEntries(actorNames.map((name, index) => [name, statuses[index]])) as Statuses;
}

const anyone = defineStatuses(200, 200, 200, 200, 200, 200);
const guestsAndClub = defineStatuses(200, 200, 200, 200, 200, 404);
const anyMember = defineStatuses(401, 200, 200, 200, 200, 200);
const clubMembers = defineStatuses(401, 200, 200, 200, 200, 404);
const team = defineStatuses(401, 403, 200, 200, 403, 404);
const owner = defineStatuses(401, 403, 200, 403, 403, 404);
const ownerAndAdmin = defineStatuses(401, 403, 200, 403, 200, 404);
const staff = defineStatuses(401, 403, 403, 200, 403, 404);
const staffAndAdmin = defineStatuses(401, 403, 403, 200, 200, 404);
const anyAdmin = defineStatuses(401, 403, 403, 403, 200, 200);
const clubAdmin = defineStatuses(401, 403, 403, 403, 200, 404);

/** The status that each actor gets for the route's sample request about a `SampleClub`. */
export const expectedStatuses: Record<RouteName, Statuses> = {
  getHealth: anyone,
  requestCode: anyone,
  verifyCode: anyone,
  getAccountDeletionPage: anyone,
  getPushConfig: anyone,
  listClubs: anyone,
  getClub: anyone,
  getClubInfo: anyone,
  getHome: anyone,
  getWeekDetails: anyone,
  listAbsencePeriods: anyMember,
  createAbsencePeriods: owner,
  updateAbsencePeriods: owner,
  deleteAbsencePeriod: owner,
  listMatches: anyone,
  listResults: anyone,
  listTrainings: anyone,
  listTeams: anyone,
  listLocations: anyone,
  listPoules: anyone,
  listNews: anyone,
  listNationalNews: anyone,
  listSponsors: anyone,
  getPdfViewer: anyone,
  getPdfViewerAsset: anyone,
  downloadHoursExport: anyone,
  downloadAttendanceExport: anyone,
  downloadCalendarFeed: anyone,

  registerDevice: guestsAndClub,
  getMatch: guestsAndClub,
  getTraining: guestsAndClub,
  getTeam: guestsAndClub,
  getTeamSchedule: guestsAndClub,
  getTeamResults: guestsAndClub,
  getTeamStandings: guestsAndClub,
  getNewsItem: guestsAndClub,

  signOut: anyMember,
  getMe: anyMember,
  listSessions: anyMember,
  getCalendarFeed: anyMember,
  createCalendarFeed: anyMember,
  revokeCalendarFeed: anyMember,
  requestEmailChange: anyMember,
  listNotifications: anyMember,
  markNotificationsRead: anyMember,
  getNotificationSettings: anyMember,
  updateNotificationSettings: anyMember,
  listMembers: anyMember,
  getFoodOrdering: anyMember,
  listPots: anyMember,
  listContracts: anyMember,
  listConversations: anyMember,
  listBlockedMembers: anyMember,

  updateMe: clubMembers,
  getTeamPlayers: clubMembers,
  getMember: clubMembers,
  blockMember: clubMembers,
  unblockMember: clubMembers,

  getAttendance: team,
  getSeasonAttendance: team,
  setAttendance: team,
  getEvent: team,
  getPot: team,
  listPotEntries: team,
  createPotEntry: team,
  voidPotEntry: team,
  listMessages: team,
  sendMessage: team,
  markMessagesRead: team,
  deleteMessage: team,

  acceptRefereeing: owner,
  declineRefereeing: owner,
  acceptTask: owner,
  declineTask: owner,
  completeTask: owner,
  volunteerForTask: team,
  listTeamTasks: team,
  createHourEntry: owner,
  updateHourEntry: owner,
  deleteHourEntry: owner,

  updateMember: ownerAndAdmin,
  getContract: ownerAndAdmin,
  listPotBalances: ownerAndAdmin,
  getFile: ownerAndAdmin,

  sendReminder: staff,
  createAttendanceExportLink: staff,
  createEvent: staff,
  updateEvent: staff,
  createLocation: staff,
  deleteEvent: staff,
  cancelEvent: staff,
  restoreEvent: staff,
  createTask: staff,
  listTaskCandidates: staff,
  createEventTask: staff,
  listEventTaskCandidates: staff,
  fillRota: staff,
  updateTask: staff,
  deleteTask: staff,
  setPotPrices: staff,

  updateTeamSettings: staffAndAdmin,
  createMatch: staffAndAdmin,
  updateMatch: staffAndAdmin,
  deleteMatch: staffAndAdmin,
  updateTeamPlayers: staffAndAdmin,
  cancelMatch: staffAndAdmin,
  restoreMatch: staffAndAdmin,
  addReferee: staffAndAdmin,
  removeReferee: staffAndAdmin,
  addRefereeName: staffAndAdmin,
  removeRefereeName: staffAndAdmin,
  addSubstitute: staffAndAdmin,
  removeSubstitute: staffAndAdmin,
  updateAssignments: staffAndAdmin,
  listMatchCandidates: staffAndAdmin,
  createTraining: staffAndAdmin,
  createTrainingSeries: staffAndAdmin,
  updateTraining: staffAndAdmin,
  deleteTraining: staffAndAdmin,
  cancelTraining: staffAndAdmin,
  restoreTraining: staffAndAdmin,
  getPouleStandings: staffAndAdmin,
  replacePouleStandings: staffAndAdmin,
  createStandingRow: staffAndAdmin,
  updateStandingRow: staffAndAdmin,
  deleteStandingRow: staffAndAdmin,
  importPoule: staffAndAdmin,

  getAdminOverview: anyAdmin,
  getRefereePlan: anyAdmin,
  listAuditEntries: anyAdmin,
  listDayActivities: anyAdmin,
  createPoule: anyAdmin,
  importMembers: anyAdmin,
  importMatches: anyAdmin,
  uploadFile: anyAdmin,
  exportHours: anyAdmin,
  createHoursExportLink: anyAdmin,
  listReportedMessages: anyAdmin,

  cancelActivities: clubAdmin,
  getClubSettings: clubAdmin,
  updateClub: clubAdmin,
  getTeamDeletionImpact: clubAdmin,
  previewChange: clubAdmin,
  createTeam: clubAdmin,
  updateTeam: clubAdmin,
  deleteTeam: clubAdmin,
  addTeamRole: clubAdmin,
  removeTeamRole: clubAdmin,
  getMemberDeletionImpact: clubAdmin,
  createMember: clubAdmin,
  deactivateMember: clubAdmin,
  reactivateMember: clubAdmin,
  signOutMember: clubAdmin,
  anonymizeMember: clubAdmin,
  deleteMember: clubAdmin,
  createParentLink: clubAdmin,
  deleteParentLink: clubAdmin,
  getLocationDeletionImpact: clubAdmin,
  updateLocation: clubAdmin,
  deleteLocation: clubAdmin,
  updatePoule: clubAdmin,
  deletePoule: clubAdmin,
  createNewsItem: clubAdmin,
  updateNewsItem: clubAdmin,
  deleteNewsItem: clubAdmin,
  createSponsor: clubAdmin,
  updateSponsor: clubAdmin,
  deleteSponsor: clubAdmin,
  createContract: clubAdmin,
  updateContract: clubAdmin,
  deleteContract: clubAdmin,
  dismissMessageReports: clubAdmin,

  // The code is bound to the player, who requested it.
  confirmEmailChange: defineStatuses(401, 422, 200, 422, 422, 422),
  // The session is the player's.
  revokeSession: defineStatuses(401, 404, 200, 404, 404, 404),
  // Each admin is the only admin of their club.
  deleteMe: defineStatuses(401, 200, 200, 200, 409, 409),
  // The player wrote the message.
  reportMessage: defineStatuses(401, 403, 422, 200, 403, 404),
};
