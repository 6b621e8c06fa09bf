import { ApiError, type ApiErrorCode } from './ApiError';
import { UnconfirmedWrites } from './UnconfirmedWrites';

/** Sends one write for each of `errorCodes`, and returns the outcome of the last. */
async function sendFailingWrites(name: 'deleteTask' | 'declineTask', errorCodes: ApiErrorCode[]) {
  const writes = new UnconfirmedWrites();
  let outcome;
  for (const code of errorCodes) {
    outcome = await writes
      .sendWrite(name, 'requestKey', () => Promise.reject(new ApiError(code, code)))
      .then(
        () => 'success',
        (error: unknown) => (error as ApiError).code,
      );
  }
  return outcome;
}

it.each([
  ['deleteTask', ['timeout', 'notFound'], 'success'],
  ['deleteTask', ['notFound'], 'notFound'],
  ['deleteTask', ['rateLimited', 'notFound'], 'notFound'],
  ['deleteTask', ['timeout', 'forbidden'], 'forbidden'],
  ['declineTask', ['networkFailure', 'forbidden'], 'alreadyApplied'],
] as const)('%s after the errors %j yields %s', async (name, errorCodes, expectedOutcome) => {
  expect(await sendFailingWrites(name, [...errorCodes])).toBe(expectedOutcome);
});
