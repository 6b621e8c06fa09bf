import type { DemoClub } from './DemoClub';
import { opponentClubNames } from './demoTeams';

export const homeLocationAddress = 'Duinweg 12, Duinrand';

interface DemoLocation {
  name: string;
  address: string;
  subLocationNames: string[];
  /** The team that owns it. */
  teamName?: string;
  isPublished?: boolean;
}

const locations: DemoLocation[] = [
  {
    name: 'Sportpark Duinrand',
    address: homeLocationAddress,
    subLocationNames: ['Pitch 1', 'Pitch 2', 'Pitch 3', 'Clubhouse', 'Changing room 5'],
  },
  {
    name: 'Strandpaviljoen Noord',
    address: 'Strandslag 1, Duinrand',
    subLocationNames: ['Terrace'],
  },
  ...opponentClubNames.map((clubName, index) => ({
    name: `Sportpark ${clubName}`,
    address: `Sportlaan ${index * 7 + 3}, ${clubName}`,
    subLocationNames: [],
  })),
  {
    name: 'The Visser family',
    address: 'Dorpsstraat 12',
    subLocationNames: [],
    teamName: 'MO14-1',
  },
  {
    name: 'Groepshuis De Zeester',
    address: 'Duinpad 4, Texel',
    subLocationNames: ['House B'],
    teamName: 'Heren 2',
  },
  {
    name: 'Sporthal De Schelp',
    address: 'Schoolstraat 3, Duinrand',
    subLocationNames: [],
    isPublished: false,
  },
];

export async function seedLocations({ db, clubId, getId }: DemoClub): Promise<void> {
  const rows = locations.flatMap((location, index) => {
    const { name, address, subLocationNames, teamName, isPublished = !teamName } = location;
    const owner = { clubId, teamId: teamName && getId(teamName), isPublished };
    const coordinates = { lat: (5215 + index * 3) / 100, lng: (438 + index * 2) / 100 };
    return [
      { ...owner, ...coordinates, id: getId(name), name, address },
      ...subLocationNames.map(subName => ({
        ...owner,
        id: getId(subName),
        name: subName,
        parentId: getId(name),
      })),
    ];
  });
  await db.insertInto('locations').values(rows).execute();
}
