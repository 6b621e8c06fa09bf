import { createStore } from 'zustand';

import { ApiError, type ApiErrorCode } from './ApiError';
import { createRowOnce, type CreateAttempts } from './createRowOnce';

function setUpCreation() {
  const attemptStore = createStore<CreateAttempts>()(() => []);
  const requests = {
    createRow: jest.fn().mockResolvedValue('created'),
    updateRow: jest.fn().mockResolvedValue('updated'),
  };

  function saveTitle(title: string) {
    return createRowOnce({ ...requests, attemptStore, requestKey: title });
  }

  async function failToSaveTitle(title: string, request: jest.Mock, code: ApiErrorCode) {
    request.mockRejectedValueOnce(new ApiError(code, code));
    await expect(saveTitle(title)).rejects.toMatchObject({ code });
  }

  return { ...requests, saveTitle, failToSaveTitle };
}

describe('createRowOnce', () => {
  it('sends no update after a first attempt', async () => {
    const { saveTitle } = setUpCreation();

    expect(await saveTitle('Dinner')).toBe('created');
  });

  it('sends no update after a retry with the same values', async () => {
    const { createRow, saveTitle, failToSaveTitle } = setUpCreation();
    await failToSaveTitle('Dinner', createRow, 'timeout');

    expect(await saveTitle('Dinner')).toBe('created');
  });

  it.each(['timeout', 'networkFailure', 'internal', 'unavailable'] as const)(
    'updates the row with values edited after %s',
    async code => {
      const { createRow, saveTitle, failToSaveTitle } = setUpCreation();
      await failToSaveTitle('Dinner', createRow, code);

      expect(await saveTitle('Lunch')).toBe('updated');
    },
  );

  it.each(['invalidInput', 'offline'] as const)(
    'sends no update after %s, which saved nothing',
    async code => {
      const { createRow, saveTitle, failToSaveTitle } = setUpCreation();
      await failToSaveTitle('Dinner', createRow, code);

      expect(await saveTitle('Lunch')).toBe('created');
    },
  );

  it('restores the first values after an update without a response', async () => {
    const { createRow, updateRow, saveTitle, failToSaveTitle } = setUpCreation();
    await failToSaveTitle('Dinner', createRow, 'timeout');
    await failToSaveTitle('Lunch', updateRow, 'timeout');

    expect(await saveTitle('Dinner')).toBe('updated');
  });
});

describe('createRowOnce without updateRow', () => {
  it.each([
    ['reuses the id for an equal requestKey after a timeout', 'timeout', 'Beer', true],
    ['uses a new id for another requestKey', 'timeout', 'Lemonade', false],
    ['uses a new id after a non-retryable error', 'forbidden', 'Beer', false],
    ['uses a new id after a success', undefined, 'Beer', false],
  ] as const)('%s', async (_name, errorCode, requestKey, isRetry) => {
    const attemptStore = createStore<CreateAttempts>()(() => []);
    const createRow = jest.fn().mockResolvedValue('created');
    const options = { attemptStore, createRow };
    if (errorCode) createRow.mockRejectedValueOnce(new ApiError(errorCode, errorCode));
    await Promise.allSettled([createRowOnce({ ...options, requestKey: 'Beer' })]);

    await createRowOnce({ ...options, requestKey });

    const [firstId, secondId] = createRow.mock.calls.flat();
    expect(secondId === firstId).toBe(isRetry);
  });
});
