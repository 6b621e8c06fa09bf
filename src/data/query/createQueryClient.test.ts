import { createQueryClient } from './createQueryClient';

it('logs a programming error of a mutation', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const queryClient = createQueryClient();
  const error = new TypeError('undefined is not a function');
  const mutation = queryClient
    .getMutationCache()
    .build(queryClient, { mutationFn: () => Promise.reject(error) });

  await expect(mutation.execute(undefined)).rejects.toBe(error);

  expect(consoleError).toHaveBeenCalledWith('A mutation failed', error);
});
