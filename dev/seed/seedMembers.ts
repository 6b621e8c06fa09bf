import type { Insertable } from 'kysely';

import type { Members } from '@server/db/tables';
import { normalizeSearchText, type TeamRole } from '@stickside/contract';

import { demoLogins } from '../demoLogins';
import type { Random } from './createRandom';
import type { DemoClub } from './DemoClub';
import { demoTeams, type DemoTeam } from './demoTeams';

interface Membership {
  name: string;
  teamName: string;
  role: TeamRole;
  parentName?: string;
}

const femaleFirstNames = (
  'Anouk Eva Femke Isa Julia Lieke Lotte Marieke Maud Mila Noor Roos Saar Tess Zoë Amira Chloé ' +
  'Elif Inès Mei Nadia Olivia Priya Floor Hanna Liselotte'
).split(' ');

const maleFirstNames = (
  'Bram Floris Gijs Jasper Joost Lars Luuk Mees Milan Pepijn Sem Stijn Teun Thijs Wouter Arjun ' +
  'Björn Diego Kofi Liam Mehdi Noah Youssef Hidde Jan-Willem'
).split(' ');

const lastNames = (
  "Bakker,de Boer,van den Berg,Bos,Dekker,van Dijk,de Graaf,Hendriks,van 't Hof,de Jong,Kok," +
  'van Leeuwen,Meijer,Peters,Smit,Vos,de Vries,Willems,van der Heijden-Oosterhuis,Boateng,Chen,' +
  "Demir,Jovanović,Kowalski,Müller,O'Brien,el Idrissi,Ramdin,da Silva"
).split(',');

const { parent, player, trainer, manager, coordinator, admin, sharedAddress } = demoLogins;

const namedMemberships: Membership[] = [
  { name: parent.name, teamName: 'Dames 2', role: 'player' },
  { name: parent.name, teamName: 'MO14-1', role: 'manager' },
  { name: 'Fleur Visser', teamName: 'MO14-1', role: 'player', parentName: parent.name },
  { name: 'Tijn Visser', teamName: 'JO10-2', role: 'player', parentName: parent.name },
  { name: 'Noor Bakker', teamName: 'MO14-1', role: 'captain', parentName: 'Anouk Bakker' },
  { name: 'Yara Öztürk', teamName: 'MO14-1', role: 'player', parentName: sharedAddress.name },
  { name: 'Isa Smit', teamName: 'MO14-1', role: 'player', parentName: 'Marieke Smit' },
  { name: 'Zoë Hendriks', teamName: 'MO14-1', role: 'player', parentName: coordinator.name },
  { name: coordinator.name, teamName: 'Veteranen A', role: 'player' },
  { name: player.name, teamName: 'Heren 2', role: 'player' },
  { name: trainer.name, teamName: 'Heren 2', role: 'trainer' },
  { name: trainer.name, teamName: 'MO14-1', role: 'coach' },
  { name: manager.name, teamName: 'Heren 2', role: 'manager' },
  { name: manager.name, teamName: 'MO14-2', role: 'coach' },
  { name: admin.name, teamName: 'Veteranen A', role: 'captain' },
];

function listRequiredRoles({ name, isYouth }: DemoTeam): TeamRole[] {
  const playerCount = name.includes('O10') ? 6 : 10;
  return [isYouth ? 'coach' : 'trainer', 'captain', ...Array<TeamRole>(playerCount).fill('player')];
}

function generateMemberships(random: Random): Membership[] {
  const usedNames = new Set(namedMemberships.flatMap(({ name, parentName }) => [name, parentName]));
  function generateName(isFemale: boolean, lastName: string): string {
    const name = `${random.pickItem(isFemale ? femaleFirstNames : maleFirstNames)} ${lastName}`;
    if (usedNames.has(name)) return generateName(isFemale, lastName);
    usedNames.add(name);
    return name;
  }
  const isRoleAssigned = (team: DemoTeam, role: TeamRole): boolean =>
    role !== 'player' &&
    namedMemberships.some(row => row.teamName === team.name && row.role === role);

  return demoTeams.flatMap(team =>
    listRequiredRoles(team)
      .filter(role => !isRoleAssigned(team, role))
      .map((role, index) => {
        const lastName = random.pickItem(lastNames);
        const hasParent = team.isYouth && role === 'player' && index % 3 === 0;
        return {
          name: generateName(team.isFemale, lastName),
          teamName: team.name,
          role,
          parentName: hasParent ? generateName(index % 2 === 0, lastName) : undefined,
        };
      }),
  );
}

export function getDemoEmail(name: string): string {
  return `${normalizeSearchText(name)}@example.org`;
}

function buildMember(demo: DemoClub, name: string, isChild: boolean): Insertable<Members> {
  const member = { id: demo.getId(name), clubId: demo.clubId, name };
  if (isChild) {
    return {
      ...member,
      contactHidden: true,
      email: name === 'Yara Öztürk' ? sharedAddress.email : null,
    };
  }
  const login = Object.values(demoLogins).find(candidate => candidate.name === name);
  return {
    ...member,
    email: login?.email ?? getDemoEmail(name),
    phone: `+31 6 1234 ${1000 + demo.random.pickInteger(9000)}`,
    isAdmin: login === admin,
    isRefereeCoordinator: login === coordinator,
    language: 'en',
  };
}

export async function seedMembers(demo: DemoClub): Promise<void> {
  const { db, clubId, getId } = demo;
  const memberships = [...namedMemberships, ...generateMemberships(demo.random)];
  const children = memberships.flatMap(({ name, parentName }) =>
    parentName ? { name, parentName } : [],
  );
  const names = new Set([
    ...memberships.map(row => row.name),
    ...children.map(row => row.parentName),
  ]);
  const members = [...names].map(name =>
    buildMember(
      demo,
      name,
      children.some(child => child.name === name),
    ),
  );
  const roles = memberships.map(({ name, teamName, role }) => ({
    clubId,
    teamId: getId(teamName),
    memberId: getId(name),
    role,
  }));
  const links = children.map(({ name, parentName }) => ({
    clubId,
    parentId: getId(parentName),
    childId: getId(name),
  }));
  await db.insertInto('members').values(members).execute();
  await db.insertInto('teamRoles').values(roles).execute();
  await db.insertInto('parentLinks').values(links).execute();
}

/** Orders by name, because ids are random and the demo data must be deterministic. */
export async function listTeamMemberIds(
  { db, getId }: DemoClub,
  teamName: string,
  roles: readonly TeamRole[],
): Promise<string[]> {
  const members = await db
    .selectFrom('teamRoles')
    .innerJoin('members', 'members.id', 'memberId')
    .select('id')
    .where('teamId', '=', getId(teamName))
    .where('role', 'in', roles)
    .orderBy('name')
    .execute();
  return members.map(member => member.id);
}
