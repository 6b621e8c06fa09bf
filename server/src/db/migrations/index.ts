import { clubsAndMembers } from './001-clubs-and-members';
import { signIn } from './002-sign-in';
import { poules } from './003-poules';
import { teams } from './004-teams';
import { activities } from './005-activities';
import { attendance } from './006-attendance';
import { tasks } from './007-tasks';
import { standings } from './008-standings';
import { notifications } from './009-notifications';
import { news } from './010-news';
import { pot } from './011-pot';
import { hours } from './012-hours';
import { messages } from './013-messages';
import { notificationRecipients } from './014-notification-recipients';
import { participations } from './015-participations';
import { seriesExceptions } from './016-series-exceptions';
import { voidsAndDeletions } from './017-voids-and-deletions';
import { pastContractHours } from './018-past-contract-hours';
import { rowIdentities } from './019-row-identities';
import { fileReferences } from './020-file-references';
import { importAnswers } from './021-import-answers';
import { auditLog } from './022-audit-log';
import { importHistory } from './023-import-history';
import { privateLocations } from './024-private-locations';
import { anonymousReports } from './025-anonymous-reports';
import { absencePeriods } from './026-absence-periods';
import { memberHistory } from './027-member-history';
import { formerTrainers } from './028-former-trainers';
import { sessionsAndCodes } from './029-sessions-and-codes';
import { savedImports } from './030-saved-imports';
import { inbox } from './031-inbox';
import { answerDeadlines } from './032-answer-deadlines';
import { dutyResponses } from './033-duty-responses';
import { questionsAndClubEvents } from './034-questions-and-club-events';
import { calendarFeeds } from './035-calendar-feeds';
import { automaticReminders } from './036-automatic-reminders';
import { taskVolunteers } from './037-task-volunteers';
import { activityMoves } from './038-activity-moves';
import { squads } from './039-squads';
import { followers } from './040-followers';
import { playerPeriods } from './041-player-periods';
import { invitations } from './042-invitations';
import { potRounds } from './043-pot-rounds';
import { repeatedImports } from './044-repeated-imports';
import { messageRulesAndFeedBackoff } from './045-message-rules-and-feed-backoff';

/** SQL scripts by name, applied in name order. A released script never changes. */
export const migrationScripts: Record<string, string> = {
  '001-clubs-and-members': clubsAndMembers,
  '002-sign-in': signIn,
  '003-poules': poules,
  '004-teams': teams,
  '005-activities': activities,
  '006-attendance': attendance,
  '007-tasks': tasks,
  '008-standings': standings,
  '009-notifications': notifications,
  '010-news': news,
  '011-pot': pot,
  '012-hours': hours,
  '013-messages': messages,
  '014-notification-recipients': notificationRecipients,
  '015-participations': participations,
  '016-series-exceptions': seriesExceptions,
  '017-voids-and-deletions': voidsAndDeletions,
  '018-past-contract-hours': pastContractHours,
  '019-row-identities': rowIdentities,
  '020-file-references': fileReferences,
  '021-import-answers': importAnswers,
  '022-audit-log': auditLog,
  '023-import-history': importHistory,
  '024-private-locations': privateLocations,
  '025-anonymous-reports': anonymousReports,
  '026-absence-periods': absencePeriods,
  '027-member-history': memberHistory,
  '028-former-trainers': formerTrainers,
  '029-sessions-and-codes': sessionsAndCodes,
  '030-saved-imports': savedImports,
  '031-inbox': inbox,
  '032-answer-deadlines': answerDeadlines,
  '033-duty-responses': dutyResponses,
  '034-questions-and-club-events': questionsAndClubEvents,
  '035-calendar-feeds': calendarFeeds,
  '036-automatic-reminders': automaticReminders,
  '037-task-volunteers': taskVolunteers,
  '038-activity-moves': activityMoves,
  '039-squads': squads,
  '040-followers': followers,
  '041-player-periods': playerPeriods,
  '042-invitations': invitations,
  '043-pot-rounds': potRounds,
  '044-repeated-imports': repeatedImports,
  '045-message-rules-and-feed-backoff': messageRulesAndFeedBackoff,
};
