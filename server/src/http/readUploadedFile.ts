import { unescape } from 'node:querystring';

import type { FastifyRequest } from 'fastify';

import type { UploadedFile } from '../dependencies';
import { ApplicationError, createFieldError } from '../errors';

const maxFileNameLength = 200;
const multipartOverheadBytes = 16 * 1024;

/** The multipart parser's errors carry no status, and would otherwise answer 500. */
function throwMalformedBody(error: Error): never {
  throw new ApplicationError('invalidInput', `The multipart body is unreadable: ${error.message}`, {
    fieldErrors: { file: 'invalid' },
  });
}

/** Undoes React Native's percent-encoding, and removes control characters and lone surrogates. */
function normalizeFileName(encodedName = ''): string {
  const name = encodedName.replace(/(%[\da-f]{2})+/gi, sequence => unescape(sequence));
  return name.slice(-maxFileNameLength).replace(/\p{C}/gu, '').trim() || 'file';
}

/** Reads the multipart field `file`, and refuses one above `maxBytes`. */
export async function readUploadedFile(
  request: FastifyRequest,
  maxBytes: number,
): Promise<UploadedFile> {
  const limit = maxBytes / (1024 * 1024);
  const tooLargeError = new ApplicationError('fileTooLarge', `file exceeds ${limit} MB`, { limit });
  if (Number(request.headers['content-length']) > maxBytes + multipartOverheadBytes) {
    throw tooLargeError;
  }
  const part = await request
    .file({
      limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 },
      throwFileSizeLimit: false,
    })
    .catch(throwMalformedBody);
  if (!part) throw createFieldError('file', 'required');
  const content = await part.toBuffer().catch(throwMalformedBody);
  if (part.file.truncated) throw tooLargeError;
  return { name: normalizeFileName(part.filename), content };
}
