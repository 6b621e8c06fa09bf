import type {
  ActivityStatus,
  ActivityType,
  AttendanceState,
  ParticipantGroup,
  TaskState,
} from '@stickside/contract';

/** One of the club's teams in an activity, with what that team keeps for itself. */
export interface ActivitySide {
  teamId: string;
  teamName: string;
  teamShortName: string | null;
  /** An ISO 8601 instant with the database session's offset, as is `remindedAt`. */
  meetAt: string | null;
  note: string | null;
  codes: string[];
  remindedAt: string | null;
}

interface LocationRecord {
  id: string;
  name: string;
  address: string | null;
  lat: number | null;
  lng: number | null;
}

export interface LinkedLocation extends LocationRecord {
  parent: LocationRecord | null;
}

export interface Assignment {
  memberId: string;
  name: string;
  role: 'referee' | 'trainer' | 'substitute';
  teamId: string | null;
}

export interface AssignedTask {
  teamId: string;
  assigneeId: string;
  title: string;
  state: TaskState;
}

export interface Answer {
  memberId: string;
  teamId: string;
  group: ParticipantGroup;
  state: AttendanceState;
  reason: string | null;
}

/** An activity with its related rows, before anything is withheld from the caller. */
export interface ActivityRecord {
  id: string;
  itemType: ActivityType;
  status: ActivityStatus;
  startsAt: Date;
  endsAt: Date;
  localDate: string;
  isTimeKnown: boolean;
  cancelReason: string | null;
  teamId: string | null;
  opponentTeamId: string | null;
  opponent: string | null;
  homeTeamName: string | null;
  isHome: boolean;
  isPractice: boolean;
  scoreHome: number | null;
  scoreAway: number | null;
  title: string | null;
  invitesParents: boolean;
  /** The side of `teamId`, then that of `opponentTeamId`, where they are set. */
  sides: ActivitySide[];
  locations: LinkedLocation[];
  assignments: Assignment[];
  assignedTasks: AssignedTask[];
  /** The answers given for the activity's current day. */
  answers: Answer[];
}
