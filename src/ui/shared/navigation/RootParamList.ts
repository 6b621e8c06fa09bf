import type { NavigatorScreenParams } from '@react-navigation/native';

import type {
  ActivitySummary,
  Club,
  MemberFilter,
  MemberProfile,
  MemberSummary,
  NewsSummary,
  SeasonItemType,
  Sponsor,
  StoredFile,
  TeamDetail,
  TeamReference,
} from '@stickside/contract';

export type ClubTab = 'agenda' | 'results' | 'trainings' | 'info';
export type ClubAgendaFilter = 'all' | 'home' | 'events';

export type TabParamList = {
  Home: undefined;
  News: undefined;
  Teams: undefined;
  Club: { tab?: ClubTab; filter?: ClubAgendaFilter } | undefined;
  More: undefined;
};

/** `summary` fills the header while the detail loads. */
interface ActivityParams {
  id: string;
  summary?: ActivitySummary;
}

/** With `id` the form edits that activity; otherwise it creates one, for `teamId` and on `day` when given. */
interface ActivityFormParams {
  id?: string;
  teamId?: string;
  day?: string;
}

/** A form without its row or `id` creates one. */
export type RootParamList = {
  Welcome: undefined;
  AppUpdate: undefined;
  ClubPicker: undefined;
  SignInEmail: undefined;
  SignInCode: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** With `guestClub`, Continue starts a guest session in that club. */
  Favourites: { guestClub: Club } | undefined;
  Team: { team: TeamReference };
  Duties: { teamId: string };
  PlayersForm: { teamId: string };
  /** With `memberId` it shows only that player. */
  SeasonAttendance: { team: TeamReference; itemType?: SeasonItemType; memberId?: string };
  StandingsForm: { pouleId: string };
  PlayerProfile: { id: string; name?: string };
  Profile: undefined;
  Absences: undefined;
  Sessions: undefined;
  CalendarFeed: undefined;
  MatchDetail: ActivityParams;
  MatchForm: ActivityFormParams;
  RefereePlanner: undefined;
  TrainingDetail: ActivityParams;
  TrainingForm: ActivityFormParams;
  EventDetail: ActivityParams;
  /** A null `teamId` creates a club event. */
  EventForm: Omit<ActivityFormParams, 'teamId'> & { teamId?: string | null };
  ClubEventAnswers: { id: string };
  NewsDetail: { id: string; summary?: NewsSummary };
  NewsForm: { id?: string };
  NationalNews: undefined;
  AttachmentViewer: { files: StoredFile[]; initialFileId: string };
  Inbox: undefined;
  NotificationSettings: undefined;
  /** Without `team` the screen lets the user pick one of their teams. */
  Pot: { team?: TeamReference; teamId?: string } | undefined;
  PotHistory: { team: TeamReference };
  /** `all` is the admins' list. */
  Contracts: { scope: 'own' | 'all' };
  Contract: { id: string };
  ContractForm: { id?: string };
  Conversations: undefined;
  Conversation: { teamId: string };
  ReportedMessages: undefined;
  Food: undefined;
  Sponsors: undefined;
  SponsorForm: { sponsor?: Sponsor };
  Admin: undefined;
  ClubSettings: undefined;
  AdminTeams: undefined;
  /** `team` fills the header while the members load. */
  AdminTeam: { team: TeamReference };
  TeamForm: { team?: TeamDetail };
  AuditLog: undefined;
  AdminMembers: { filter: MemberFilter } | undefined;
  AdminMember: { member: MemberSummary };
  MemberForm: { member?: MemberProfile };
  AdminLocations: undefined;
  LocationForm: { id?: string; parentId?: string };
  AdminMatches: undefined;
  CancelActivities: undefined;
  Poules: undefined;
  Import: { kind: 'members' | 'matches' } | { kind: 'poule'; pouleId: string };
};
