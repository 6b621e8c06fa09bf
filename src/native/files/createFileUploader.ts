import type { FileUploader } from '@domain/services/fileServices';

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
export function createFileUploader(createRequest: () => XMLHttpRequest): FileUploader {
  return {
    uploadFile: ({ method, url, headers, file, fields, signal, onProgress }) =>
      new Promise((resolve, reject) => {
        const rejectAsAborted = (): void => reject(new Error(`${method} ${url} was aborted`));
        const rejectAsFailed = (): void =>
          reject(new Error(`${method} ${url} failed without a response`));
        if (signal.aborted) {
          rejectAsAborted();
          return;
        }

        const request = createRequest();
        const abortRequest = (): void => request.abort();
        signal.addEventListener('abort', abortRequest);
        request.onloadend = () => signal.removeEventListener('abort', abortRequest);
        request.onload = () => resolve({ status: request.status, bodyText: request.responseText });
        request.onerror = rejectAsFailed;
        request.ontimeout = rejectAsFailed;
        request.onabort = rejectAsAborted;
        request.upload.onprogress = ({ loaded, total }) => {
          if (total > 0) onProgress(Math.min(loaded / total, 1));
        };

        const form = new FormData();
        for (const [name, value] of fields) form.append(name, value);
        form.append('file', { uri: file.uri, name: file.name, type: file.mimeType });
        request.open(method, url);
        for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
        request.send(form);
      }),
  };
}
