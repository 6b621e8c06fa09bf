import { pickDocument } from './pickDocument';

const uri = 'content://documents/1';

function pickFile(overrides = {}) {
  const file = { uri, name: 'a.pdf', type: 'application/pdf', size: 12, hasRequestedType: true };
  return pickDocument(() => Promise.resolve([{ ...file, ...overrides }]), 'android', 'attachment');
}

function pickWithError(code: string) {
  return pickDocument(jest.fn().mockRejectedValue({ code }), 'ios', 'attachment');
}

describe('pickDocument', () => {
  it('resolves the picked file', async () => {
    const expectedFile = { uri, name: 'a.pdf', mimeType: 'application/pdf', sizeBytes: 12 };

    expect(await pickFile()).toEqual(expectedFile);
  });

  it('supplies a missing name and type', async () => {
    const file = await pickFile({ name: null, type: null, size: null });

    expect(file).toMatchObject({ name: 'document', mimeType: 'application/octet-stream' });
  });

  it('rejects a file of another type', async () => {
    const pickPromise = pickFile({ type: 'video/mp4', hasRequestedType: false });

    await expect(pickPromise).rejects.toThrow('video/mp4');
  });

  it.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('resolves null on %s', async code => {
    expect(await pickWithError(code)).toBeNull();
  });

  it('rethrows any other error', async () => {
    await expect(pickWithError('NULL_PRESENTER')).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});
