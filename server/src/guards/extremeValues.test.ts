import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { createSampleClub, type SampleClub } from '@dev/testing/guards/createSampleClub';
import {
  listRequestFields,
  replaceField,
  type RequestField,
} from '@dev/testing/guards/requestFields';
import { describeInvalidResponse } from '@dev/testing/guards/requestOutcomes';
import { createSampleRequest, routeNames, sendRequest } from '@dev/testing/guards/sampleRequests';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { routes } from '@stickside/contract';

const server = setUpTestServer();
const seed = 20270311;
const randomRunCount = 8;
let readOnlyClub: SampleClub;

beforeAll(async () => {
  readOnlyClub = await createSampleClub(server);
});

const extremeTexts = ['a\0b', '\ud800', ' ', `'"\\%_{$1}`, '🏑'.repeat(600)];
const extremeValuesByFormat: Partial<Record<string, unknown[]>> = {
  uuid: ['\0', '00000000-0000-0000-0000-000000000000'],
  date: ['2027-02-30', '0000-01-01', '2000-01-01', '2099-12-31'],
  'date-time': [
    '2027-02-30T10:00:00Z',
    '+275760-09-13T00:00:00Z',
    '2000-01-01T00:00:00+23:59',
    '2099-12-31T23:59:59.9999999-23:59',
  ],
};

const anyValue = fc.oneof(
  fc.jsonValue({ maxDepth: 3 }),
  fc.string({ unit: fc.nat(0xffff).map(codeUnit => String.fromCharCode(codeUnit)) }),
  fc.date({ noInvalidDate: true }).map(date => date.toISOString()),
  fc.constant(JSON.parse(`${'['.repeat(200)}${']'.repeat(200)}`) as unknown),
);

function listExtremeValues({
  type,
  format = '',
  minimum = 0,
  maximum = 0,
  maxLength = 1,
}: RequestField) {
  if (type === 'integer' || type === 'number') return [minimum, maximum, 2 ** 31, 1e308, 5e-324];
  if (type === 'boolean' || type === 'array' || type === 'object') return [[], {}];
  // U+FDFA has Unicode's longest decomposition.
  return extremeValuesByFormat[format] ?? [...extremeTexts, '\ufdfa'.repeat(maxLength)];
}

/** Serializes `value` and replaces lone surrogates, which `encodeURIComponent` rejects. */
function convertToUrlText(value: unknown) {
  return Buffer.from(typeof value === 'string' ? value : JSON.stringify(value)).toString();
}

describe('a valid request with one field changed', () => {
  const routesWithFields = routeNames
    .map(routeName => ({ routeName, fields: listRequestFields(routeName) }))
    .filter(({ fields }) => fields.length > 0);

  it.each(routesWithFields)(
    'gets a success or a 4xx error from $routeName',
    async ({ routeName, fields }) => {
      const club =
        routes[routeName].method === 'GET' ? readOnlyClub : await createSampleClub(server);
      const sample = await createSampleRequest(server, club, routeName);
      const examples = fields.flatMap(field =>
        [null, ...listExtremeValues(field)].map((value): [RequestField['path'], unknown] => [
          field.path,
          value,
        ]),
      );
      const anyPath = fc.constantFrom(...fields.map(({ path }) => path));

      await fc.assert(
        fc.asyncProperty(anyPath, anyValue, async (path, value) => {
          // With a repeated id, a create would be a retry and ignore its other fields.
          const request = sample.body ? replaceField(sample, ['body', 'id'], randomUUID()) : sample;
          const fieldValue = path[0] === 'body' ? value : convertToUrlText(value);

          const response = await sendRequest(
            server,
            routeName,
            replaceField(request, path, fieldValue),
          );

          expect(describeInvalidResponse(response)).toBeUndefined();
        }),
        {
          seed: seed + routeNames.indexOf(routeName),
          examples,
          numRuns: examples.length + randomRunCount,
          endOnFailure: true,
        },
      );
    },
  );
});

describe('a valid upload with a changed name and changed bytes', () => {
  it.each(routeNames.filter(name => 'maxUploadBytes' in routes[name]))(
    'gets a success or a 4xx error from %s',
    async routeName => {
      const sample = await createSampleRequest(server, await createSampleClub(server), routeName);
      const bytes = Buffer.from(sample.file?.content ?? '');
      const anyName = fc.constantFrom('data.csv', 'data.xlsx', ...extremeTexts);

      await fc.assert(
        fc.asyncProperty(
          anyName,
          fc.nat(bytes.length),
          fc.uint8Array(),
          async (name, offset, insertion) => {
            const content = Buffer.concat([
              bytes.subarray(0, offset),
              insertion,
              bytes.subarray(offset),
            ]);

            const response = await sendRequest(server, routeName, {
              ...sample,
              file: { name, content },
            });

            expect(describeInvalidResponse(response)).toBeUndefined();
          },
        ),
        { seed, numRuns: 3 * randomRunCount },
      );
    },
  );
});
