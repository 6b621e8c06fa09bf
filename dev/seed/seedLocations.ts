import type { DemoClub } from './DemoClub';
import { opponentClubNames } from './demoTeams';

export const homeLocationAddress = 'Duinweg 12, Duinrand';

const locations = [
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
];

export async function seedLocations({ db, clubId, getId }: DemoClub): Promise<void> {
  const rows = locations.flatMap(({ name, address, subLocationNames }, index) => [
    {
      id: getId(name),
      clubId,
      name,
      address,
      lat: (5215 + index * 3) / 100,
      lng: (438 + index * 2) / 100,
    },
    ...subLocationNames.map(subName => ({
      id: getId(subName),
      clubId,
      name: subName,
      parentId: getId(name),
    })),
  ]);
  await db.insertInto('locations').values(rows).execute();
}
