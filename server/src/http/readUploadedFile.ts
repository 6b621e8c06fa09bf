import { unescape } from 'node:querystring';

import type { FastifyRequest } from 'fastify';

import type { UploadedFile } from './context';
import { createFieldError, HttpError } from './HttpError';

const maxFileNameLength = 200;
const multipartOverheadBytes = 16 * 1024;

/** Reads the multipart field `file`, and refuses one above `maxBytes`. */
export async function readUploadedFile(
  request: FastifyRequest,
  maxBytes: number,
): Promise<UploadedFile> {
  const limit = maxBytes / (1024 * 1024);
  const tooLargeError = new HttpError('fileTooLarge', `file exceeds ${limit} MB`, { limit });
  if (Number(request.headers['content-length']) > maxBytes + multipartOverheadBytes) {
    throw tooLargeError;
  }
  const part = await request.file({
    limits: { fileSize: maxBytes, files: 1 },
    throwFileSizeLimit: false,
  });
  if (!part) throw createFieldError('file', 'required');
  const content = await part.toBuffer();
  if (part.file.truncated) throw tooLargeError;
  // React Native percent-encodes file names.
  const name = unescape(part.filename).replace(/\p{C}/gu, '').slice(-maxFileNameLength);
  return { name, content };
}
