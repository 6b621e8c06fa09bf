import type { MemberProfile, MemberSummary, TeamDetail, TeamReference } from '@stickside/contract';

/** The screens under More, Admin. A form without its row or `id` creates one. */
export type AdminParamList = {
  Admin: undefined;
  ClubSettings: undefined;
  AdminTeams: undefined;
  /** `team` fills the header while the members load. */
  AdminTeam: { team: TeamReference };
  TeamForm: { team?: TeamDetail };
  AdminMembers: undefined;
  AdminMember: { member: MemberSummary };
  MemberForm: { member?: MemberProfile };
  AdminLocations: undefined;
  LocationForm: { id?: string; parentId?: string };
  AdminMatches: undefined;
  CancelActivities: undefined;
};
