import { errorReportFixture } from '@dev/fakeServer/fixtures/errorReports';
import { memberFixture } from '@dev/fakeServer/fixtures/session';
import { errorReportSchema } from '@stickside/contract';

import { describeError } from './describeError';

const androidFrame = 'at MatchHeader (address at index.android.bundle:1:4567)';

/** Returns an error whose stack has Hermes's format. */
function createError(message: string, frames = [androidFrame]) {
  const stack = [`TypeError: ${message}`, ...frames].join('\n    ');
  return Object.assign(new TypeError(message), { stack });
}

describe('describeError', () => {
  it.each([
    'Sanne Visser has a sore knee',
    'Invalid address sanne@example.org',
    'Could not open URL tel:+31612345678',
    'Failed to connect to /192.0.2.1:443',
    'Unexpected header value: Bearer test-token',
    `GET /members/${memberFixture.id} failed`,
    'A note\n    at Sanne (index.bundle:6:12345678)',
  ])('omits the message %j', message => {
    expect(describeError(createError(message))).toEqual({
      name: 'TypeError',
      stack: ['at MatchHeader (bundle:1:4567)'],
      componentStack: [],
    });
  });

  it.each([
    ['undefined is not a function', 'undefined is not a function'],
    ["'Sanne' is not a function", 'is not a function'],
    ["Cannot read property 'Sanne' of undefined", 'Cannot read property'],
    ["Property 'structuredClone' doesn't exist", "Property 'structuredClone' doesn't exist"],
    ['Exception in HostFunction: invalid title Sanne', 'Exception in HostFunction'],
    [
      "TurboModuleRegistry.getEnforcing(...): 'RNCNetInfo' could not be found. Verify that",
      "TurboModuleRegistry.getEnforcing(...): 'RNCNetInfo' could not be found",
    ],
  ])('reduces the message %j to %j', (message, expectedMessage) => {
    expect(describeError(createError(message)).message).toBe(expectedMessage);
  });

  it.each([
    'address at /var/containers/Bundle/Application/0A1B-2C3D/Stickside.app/main.jsbundle',
    'http://192.0.2.1:8081/index.bundle//&platform=ios&dev=true',
  ])('omits the file %s from a frame', file => {
    const error = createError('', [`at anonymous (${file}:1:89)`]);

    expect(describeError(error).stack).toEqual(['at anonymous (bundle:1:89)']);
  });

  it('omits the frames that are not in the source map', () => {
    const error = createError('', [
      'at map (native)',
      'at tryCallOne (address at InternalBytecode.js:1:1180)',
    ]);

    expect(describeError(error).stack).toEqual([]);
  });

  it('lists the frames of componentStack', () => {
    const error = Object.assign(createError('', []), { componentStack: `\n    ${androidFrame}` });

    expect(describeError(error).componentStack).toEqual(['at MatchHeader (bundle:1:4567)']);
  });

  it.each([
    ['E_CRYPTO_FAILED', 'E_CRYPTO_FAILED'],
    ['418230', undefined],
  ])('reports the code %s as %s', (code, expectedCode) => {
    expect(describeError(Object.assign(createError(''), { code })).code).toBe(expectedCode);
  });

  it.each([
    ['string', 'Sanne Visser'],
    ['object', memberFixture],
    ['undefined', undefined],
  ])('reports only the type of a thrown %s', (name, value) => {
    expect(describeError(value)).toEqual({ name, stack: [], componentStack: [] });
  });

  it("keeps a large error within the server's limits", () => {
    const frame = `at ${'f'.repeat(80)} (index.bundle:999999999:999999999)`;
    const frames = Array.from({ length: 500 }, () => frame);
    const error = createError(`Property '${'x'.repeat(5_000)}' doesn't exist`, frames);

    const report = errorReportSchema.parse({ ...errorReportFixture, ...describeError(error) });

    expect(report.stack).toHaveLength(30);
  });
});
