import { beforeAll, describe, expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createMember } from '@dev/testing/factories/members';
import {
  allModules,
  createSampleClub,
  sampleMatchCodes,
  type SampleClub,
} from '@dev/testing/guards/createSampleClub';
import { createSampleRequest, routeNames, sendRequest } from '@dev/testing/guards/sampleRequests';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { routes } from '@stickside/contract';

const server = setUpTestServer();
let club: SampleClub;
let hiddenContact: string[];
let namesAndCodes: string[];

beforeAll(async () => {
  club = await createSampleClub(server);
  const { player, teammate } = club.members;
  await server.request('reportMessage', { as: teammate, params: { id: club.ids.message } });
  await server.request('blockMember', { as: teammate, params: { id: player.id } });
  hiddenContact = [player.email, player.phone].map(String);
  namesAndCodes = [
    ...Object.values(club.members).flatMap(({ name }) => name.split(' ')),
    ...Object.values(sampleMatchCodes),
  ];
});

/** Reads every GET route, and returns the names of those whose response has one of `texts`. */
async function findRoutesExposing(texts: string[], as?: { token: string }) {
  const exposingNames = [];
  for (const routeName of routeNames.filter(name => routes[name].method === 'GET')) {
    const { params, query } = await createSampleRequest(server, club, routeName);
    const { bytes, headers } = await sendRequest(server, routeName, {
      as,
      asGuestOf: { id: club.ids.club },
      params,
      // A signature or a token is a credential of the member who received it.
      query: { ...query, signature: 'forged', token: 'forged' },
    });
    const responseText = [...headers, bytes].join();
    if (texts.some(text => responseText.includes(text))) exposingNames.push(routeName);
  }
  return exposingNames;
}

describe('hidden contact details', () => {
  it('are returned to their owner', async () => {
    expect(await findRoutesExposing(hiddenContact, club.members.player)).toContain('getMember');
  });

  it.each(['teammate', 'staff', 'parent', 'admin'] as const)(
    'are in no response to the %s',
    async memberName => {
      expect(await findRoutesExposing(hiddenContact, club.members[memberName])).toEqual([]);
    },
  );
});

describe('names, contact details and match codes', () => {
  it('are in no response to a guest', async () => {
    expect(await findRoutesExposing([...hiddenContact, ...namesAndCodes])).toEqual([]);
  });

  it.each([false, true])(
    "are in no response to another club's member (isAdmin: %s)",
    async isAdmin => {
      const otherClubMember = await createMember(await createClub(server, allModules), { isAdmin });

      expect(
        await findRoutesExposing([...hiddenContact, ...namesAndCodes], otherClubMember),
      ).toEqual([]);
    },
  );
});

describe('a match code', () => {
  it.each([
    ['team', 'teammate', ['getWeekDetails', 'getMatch']],
    ['team', 'otherTeamPlayer', []],
    ['referee', 'admin', ['getWeekDetails', 'getMatch']],
    ['referee', 'staff', []],
  ] as const)(
    'of the %s is returned to the %s by the routes %j',
    async (owner, memberName, expectedNames) => {
      expect(await findRoutesExposing([sampleMatchCodes[owner]], club.members[memberName])).toEqual(
        expectedNames,
      );
    },
  );
});
