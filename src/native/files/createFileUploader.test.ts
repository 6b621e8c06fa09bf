import { createFileUploader } from './createFileUploader';

function startUpload(controller = new AbortController()) {
  const request = {
    status: 413,
    responseText: 'too large',
    upload: { onprogress: jest.fn() },
    onload: jest.fn(),
    onerror: jest.fn(),
    onabort: jest.fn(),
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    abort() {
      this.onabort();
    },
  };
  const onProgress = jest.fn();
  const response = createFileUploader(jest.fn().mockReturnValue(request)).uploadFile({
    method: 'POST',
    url: 'https://club.example/files',
    headers: { authorization: 'Bearer token' },
    file: { uri: 'file:///a.pdf', name: 'a.pdf', mimeType: 'application/pdf', sizeBytes: 8 },
    fields: [['answers', '{}']],
    signal: controller.signal,
    onProgress,
  });
  return { request, response, onProgress, controller };
}

describe('createFileUploader', () => {
  it('sends the headers', () => {
    const { request } = startUpload();

    expect(request.setRequestHeader.mock.calls).toEqual([['authorization', 'Bearer token']]);
  });

  it('sends `fields` in the form', () => {
    const { request } = startUpload();

    expect(request.send.mock.calls[0][0].getAll('answers')).toEqual(['{}']);
  });

  it('resolves an error status', async () => {
    const { request, response } = startUpload();

    request.onload();

    expect(await response).toEqual({ status: 413, bodyText: 'too large' });
  });

  it('reports progress when the total is known', () => {
    const { request, onProgress } = startUpload();

    request.upload.onprogress({ loaded: 1, total: -1 });
    request.upload.onprogress({ loaded: 2, total: 8 });

    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });

  it('rejects on a network failure', async () => {
    const { request, response } = startUpload();

    request.onerror();

    await expect(response).rejects.toThrow('failed');
  });

  it('aborts the request when the signal aborts', async () => {
    const { response, controller } = startUpload();

    controller.abort();

    await expect(response).rejects.toThrow('aborted');
  });

  it('sends nothing when the signal is already aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    const { request, response } = startUpload(controller);

    await expect(response).rejects.toThrow('aborted');
    expect(request.send).not.toHaveBeenCalled();
  });
});
