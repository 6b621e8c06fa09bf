import { beforeAll, describe, expect, it } from 'vitest';

import { createClub, createTeam } from '@dev/testing/factories/clubs';
import { createAdmin } from '@dev/testing/factories/members';
import {
  allModules,
  createSampleClub,
  type SampleClub,
} from '@dev/testing/guards/createSampleClub';
import {
  actorNames,
  expectedStatuses,
  successStatus,
  type ActorName,
} from '@dev/testing/guards/expectedStatuses';
import { readTableVersions } from '@dev/testing/guards/requestOutcomes';
import { createSampleRequest, routeNames, sendRequest } from '@dev/testing/guards/sampleRequests';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { routes } from '@stickside/contract';

const server = setUpTestServer();
/** Shared by GET requests and rejected writes, which modify no rows. */
let sharedClub: SampleClub;

beforeAll(async () => {
  sharedClub = await createSampleClub(server);
});

async function createCredentials({ ids, members }: SampleClub, actorName: ActorName) {
  if (actorName === 'guest') return { as: undefined, asGuestOf: { id: ids.club } };
  if (actorName !== 'otherClubAdmin') return { as: members[actorName] };
  const otherClubTeam = await createTeam(await createClub(server, allModules));
  return { as: await createAdmin(otherClubTeam.club) };
}

it('declares one of the four access rules for every route', () => {
  const accessRules = new Set(routeNames.map(routeName => routes[routeName].access));

  expect(accessRules).toEqual(new Set(['public', 'club', 'member', 'admin']));
});

it('has expected statuses for every route', () => {
  expect(Object.keys(expectedStatuses).sort()).toEqual(routeNames.toSorted());
});

describe.each(routeNames)('%s', routeName => {
  const isAllowed = (actorName: ActorName) =>
    expectedStatuses[routeName][actorName] === successStatus;

  it('returns 200 or 204 to each authorized actor', async () => {
    for (const actorName of actorNames.filter(isAllowed)) {
      const club = routes[routeName].method === 'GET' ? sharedClub : await createSampleClub(server);
      const request = await createSampleRequest(server, club, routeName);
      const credentials = await createCredentials(club, actorName);

      const { status, body } = await sendRequest(server, routeName, { ...request, ...credentials });

      expect(status, `${actorName}: ${body.message ?? ''}`).toBeOneOf([200, 204]);
    }
  });

  it('returns the expected error to each unauthorized actor without a write', async () => {
    const deniedActorNames = actorNames.filter(actorName => !isAllowed(actorName));
    const request = await createSampleRequest(server, sharedClub, routeName);
    const credentials = await Promise.all(
      deniedActorNames.map(name => createCredentials(sharedClub, name)),
    );
    const tableVersions = await readTableVersions(server.db);

    for (const [index, actorName] of deniedActorNames.entries()) {
      const { status } = await sendRequest(server, routeName, {
        ...request,
        ...credentials[index],
      });

      expect(status, actorName).toBe(expectedStatuses[routeName][actorName]);
    }
    expect(await readTableVersions(server.db)).toEqual(tableVersions);
  });
});
