import type { Feature } from '@ui/shared/navigation';

import { AdminLocationsScreen } from './screens/AdminLocationsScreen';
import { AdminMatchesScreen } from './screens/AdminMatchesScreen';
import { AdminMemberScreen } from './screens/AdminMemberScreen';
import { AdminMembersScreen } from './screens/AdminMembersScreen';
import { AdminScreen } from './screens/AdminScreen';
import { AdminTeamScreen } from './screens/AdminTeamScreen';
import { AdminTeamsScreen } from './screens/AdminTeamsScreen';
import { CancelActivitiesScreen } from './screens/CancelActivitiesScreen';
import { ClubSettingsScreen } from './screens/ClubSettingsScreen';
import { LocationFormScreen } from './screens/LocationFormScreen';
import { MemberFormScreen } from './screens/MemberFormScreen';
import { PoulesScreen } from './screens/PoulesScreen';
import { TeamFormScreen } from './screens/TeamFormScreen';

export const adminFeature: Feature = {
  screens: {
    Admin: () => AdminScreen,
    ClubSettings: () => ClubSettingsScreen,
    AdminTeams: () => AdminTeamsScreen,
    AdminTeam: () => AdminTeamScreen,
    Poules: () => PoulesScreen,
    TeamForm: () => TeamFormScreen,
    AdminMembers: () => AdminMembersScreen,
    AdminMember: () => AdminMemberScreen,
    MemberForm: () => MemberFormScreen,
    AdminLocations: () => AdminLocationsScreen,
    LocationForm: () => LocationFormScreen,
    AdminMatches: () => AdminMatchesScreen,
    CancelActivities: () => CancelActivitiesScreen,
  },
};
