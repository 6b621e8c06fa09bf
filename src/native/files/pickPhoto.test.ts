import { pickPhoto } from './pickPhoto';

function pickWithResponse(response: object) {
  return pickPhoto(() => Promise.resolve(response));
}

describe('pickPhoto', () => {
  it('resolves the photo with a registered MIME type', async () => {
    const uri = 'file:///a.jpg';
    const assets = [{ uri, fileName: 'a.jpg', type: 'image/jpg', fileSize: 12 }];

    const photo = await pickWithResponse({ assets });

    expect(photo).toEqual({ uri, name: 'a.jpg', mimeType: 'image/jpeg', sizeBytes: 12 });
  });

  it('resolves null on cancel', async () => {
    expect(await pickWithResponse({ didCancel: true })).toBeNull();
  });

  it('rejects when the library resolves an error', async () => {
    await expect(pickWithResponse({ errorCode: 'permission' })).rejects.toThrow('permission');
  });
});
