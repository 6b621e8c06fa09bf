import type { FilePicker, FileUploader, PickedFile } from '@domain/services/fileServices';

const imageExtensions = '.jpg,.jpeg,.png,.webp';

function pickFile(accept: string): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {
              uri: URL.createObjectURL(file),
              name: file.name,
              mimeType: file.type,
              sizeBytes: file.size,
            }
          : null,
      );
    };
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  pickDocument: kind => pickFile(kind === 'spreadsheet' ? '.csv,.xlsx' : `${imageExtensions},.pdf`),
  pickPhoto: () => pickFile(imageExtensions),
};

export const browserFileUploader: FileUploader = {
  async uploadFile({ method, url, headers, file, fields, signal, onProgress }) {
    const content = await fetch(file.uri);
    const body = new FormData();
    for (const [name, value] of fields) body.append(name, value);
    body.append('file', await content.blob(), file.name);
    // `fetch` reports no progress, and the server is local.
    onProgress(1);
    const response = await fetch(url, { method, headers, body, signal });
    return { status: response.status, bodyText: await response.text() };
  },
};
