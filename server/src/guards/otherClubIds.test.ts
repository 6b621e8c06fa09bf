import { beforeAll, describe, expect, it } from 'vitest';

import { createSampleClub, type SampleClub } from '@dev/testing/guards/createSampleClub';
import { getFieldValue, listRequestFields, replaceField } from '@dev/testing/guards/requestFields';
import { readTableVersions } from '@dev/testing/guards/requestOutcomes';
import { createSampleRequest, routeNames, sendRequest } from '@dev/testing/guards/sampleRequests';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { routes, type RouteName } from '@stickside/contract';

const server = setUpTestServer();
let ownClub: SampleClub;
let otherClub: SampleClub;

beforeAll(async () => {
  ownClub = await createSampleClub(server);
  otherClub = await createSampleClub(server);
});

const statusOverrides: Partial<Record<RouteName, number>> = {
  // An unknown id is ignored, because a listed entry can have been deleted since.
  markNotificationsRead: 200,
  // These routes ignore the session, so their queries are not scoped to a club.
  getClub: 200,
  getPdfViewer: 200,
  verifyCode: 403,
  downloadHoursExport: 403,
  downloadAttendanceExport: 403,
};

const idFields = routeNames.flatMap(routeName =>
  listRequestFields(routeName)
    .filter(({ format }) => format === 'uuid')
    .map(({ path }) => ({ routeName, path, fieldName: path.join('.') }))
    .filter(({ fieldName }) => routes[routeName].access !== 'club' || fieldName !== 'query.clubId')
    // `registerDevice` drops an unknown team id and stores the device, as its own tests check.
    .filter(({ fieldName }) => !fieldName.startsWith('body.favouriteTeamIds')),
);

describe("another club's id", () => {
  it.each(idFields)(
    'in $fieldName of $routeName modifies no rows',
    async ({ routeName, path, fieldName }) => {
      const isClientGeneratedId = fieldName === 'body.id';
      const isComparedId = fieldName.startsWith('body.expectedAssignments.');
      const otherRequest = await createSampleRequest(server, otherClub, routeName);
      if (isClientGeneratedId) await sendRequest(server, routeName, otherRequest);
      const otherId = getFieldValue(otherRequest, path);
      let request = replaceField(
        await createSampleRequest(server, ownClub, routeName),
        path,
        otherId,
      );
      // A field of the body takes precedence over the query's field of that name.
      if (path[0] === 'query' && request.body)
        request = replaceField(request, path.with(0, 'body'), undefined);
      const tableVersions = await readTableVersions(server.db);

      const { status } = await sendRequest(server, routeName, request);

      expect(otherId, `The sample of ${routeName} must set ${fieldName}`).toBeTypeOf('string');
      expect(status).toBe(
        statusOverrides[routeName] ?? (isClientGeneratedId || isComparedId ? 409 : 404),
      );
      expect(await readTableVersions(server.db)).toEqual(tableVersions);
    },
  );

  it('in teamIds or clubId of getHome returns no data of that club to a member', async () => {
    const { body } = await server.request('getHome', {
      as: ownClub.members.admin,
      asGuestOf: { id: otherClub.ids.club },
      query: { teamIds: otherClub.ids.team },
    });

    expect(body).toMatchObject({
      items: [],
      club: { id: ownClub.ids.club },
      unknownTeamIds: [otherClub.ids.team],
    });
  });
});
