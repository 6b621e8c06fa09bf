export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number | null;
}

/** `attachment` is JPEG, PNG, WebP or PDF; `spreadsheet` is CSV or xlsx. */
export type DocumentKind = 'attachment' | 'spreadsheet';

/** Each method resolves `null` when the user cancels. */
export interface FilePicker {
  pickDocument(kind: DocumentKind): Promise<PickedFile | null>;
  pickPhoto(): Promise<PickedFile | null>;
}

interface UploadRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  file: PickedFile;
  /** The text fields of the multipart request. */
  fields: [name: string, value: string][];
  signal: AbortSignal;
  /** Receives the fraction of the file that has been sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

interface UploadResponse {
  status: number;
  bodyText: string;
}

export interface FileUploader {
  /** Sends `fields` and the multipart field `file`. Rejects only on a network failure or an abort. */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
}
