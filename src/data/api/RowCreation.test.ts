import { ApiError, type ApiErrorCode } from './ApiError';
import { RowCreation } from './RowCreation';

function setUpCreation() {
  const creation = new RowCreation();
  const requests = {
    createRow: jest.fn().mockResolvedValue('created'),
    updateRow: jest.fn().mockResolvedValue('updated'),
  };
  const saveTitle = (title: string) => creation.saveValues({ title }, requests);

  async function failToSaveTitle(title: string, request: jest.Mock, code: ApiErrorCode) {
    request.mockRejectedValueOnce(new ApiError(code, code));
    await expect(saveTitle(title)).rejects.toMatchObject({ code });
  }

  return { ...requests, saveTitle, failToSaveTitle };
}

describe('RowCreation', () => {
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
