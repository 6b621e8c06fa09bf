import type {
  adminRoutes,
  auditRoutes,
  clubRoutes,
  importRoutes,
  invitationRoutes,
  locationRoutes,
  memberRoutes,
  pouleRoutes,
  previewRoutes,
  teamRoutes,
} from '@stickside/contract';

import { buildCsvFile } from '../factories/importFiles';
import type { SampleClub, Samples } from './createSampleClub';

type ClubRoutes = typeof adminRoutes &
  typeof auditRoutes &
  typeof clubRoutes &
  typeof importRoutes &
  typeof invitationRoutes &
  typeof locationRoutes &
  typeof memberRoutes &
  typeof pouleRoutes &
  typeof previewRoutes &
  typeof teamRoutes;

const totals = { teamName: 'MO14-1', won: 1, drawn: 0, lost: 0, goalsFor: 2, goalsAgainst: 1 };

export function buildClubSamples({ ids, fileIds, members }: SampleClub): Samples<ClubRoutes> {
  const id = ids.unused;
  const club = { params: { id: ids.club } };
  const team = { params: { id: ids.team } };
  const member = { params: { id: members.player.id } };
  const location = { params: { id: ids.location } };
  const poule = { params: { id: ids.poule } };
  const teamBody = { name: 'MO16-1', category: 'Girls', pouleId: ids.poule };
  const role = { memberId: members.player.id, role: 'player' } as const;
  const parentLink = { parentId: members.parent.id, childId: members.player.id };
  const contactBody = { phone: '+31687654321', photoFileId: fileIds.memberPhoto };
  const locationBody = { name: 'Pitch 2', parentId: ids.parentLocation, lat: 52, lng: 4 };
  return {
    listClubs: {},
    getClub: club,
    getClubInfo: {},
    getClubSettings: club,
    updateClub: { ...club, body: { logoFileId: fileIds.logo } },
    getAdminOverview: {},
    listAuditEntries: { query: { category: 'roles', search: 'a', cursor: '100' } },

    listTeams: {},
    getTeam: team,
    getTeamSchedule: team,
    getTeamResults: team,
    getTeamStandings: team,
    getTeamPlayers: team,
    getTeamDeletionImpact: team,
    previewChange: { body: { change: { type: 'archiveTeam', id: ids.team } } },
    updateTeamPlayers: {
      ...team,
      body: { players: [{ memberId: members.player.id, shirtNumber: 9 }] },
    },
    createTeam: { body: { ...teamBody, id } },
    updateTeam: { ...team, body: teamBody },
    updateTeamSettings: { ...team, body: { reminderScope: 'all' } },
    deleteTeam: { params: { id: ids.opponentTeam } },
    addTeamRole: { ...team, body: role },
    removeTeamRole: { params: { ...team.params, ...role } },

    listMembers: {},
    getMember: member,
    getMemberDeletionImpact: member,
    createMember: { body: { ...contactBody, ...parentLink, id, name: 'Isa Smit' } },
    updateMember: { ...member, body: contactBody },
    deactivateMember: member,
    reactivateMember: member,
    signOutMember: { params: { id: members.teammate.id } },
    anonymizeMember: member,
    deleteMember: { params: { id: members.teammate.id } },
    createParentLink: { body: parentLink },
    deleteParentLink: { params: parentLink },

    listAdminMembers: { query: { filter: 'all' } },
    inviteMembers: { body: { memberIds: [members.teammate.id] } },
    inviteAllMembers: {},

    listLocations: {},
    getLocationDeletionImpact: location,
    createLocation: { body: { ...locationBody, id, teamId: ids.team } },
    updateLocation: { ...location, body: locationBody },
    deleteLocation: location,

    listPoules: {},
    createPoule: { body: { id, name: 'Poule D' } },
    updatePoule: { ...poule, body: { name: 'Poule D' } },
    deletePoule: poule,
    getPouleStandings: poule,
    createStandingRow: { ...poule, body: { ...totals, teamId: ids.team, id } },
    updateStandingRow: { params: { id: ids.standingRow }, body: { ...totals, teamId: ids.team } },
    deleteStandingRow: { params: { id: ids.standingRow } },
    replacePouleStandings: { ...poule, body: { items: [{ ...totals, teamId: ids.team }] } },

    importMembers: { file: buildCsvFile('Name,Team', 'Isa Smit,MO14-1') },
    importMatches: { file: buildCsvFile('Date,Home,Away', '2027-04-10,MO14-1,Zwaluwen MO14-3') },
    importPoule: { ...poule, file: buildCsvFile('Home,Away,Score', 'MO14-1,Zwaluwen MO14-3,2-1') },
  };
}
