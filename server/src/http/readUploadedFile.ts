import { unescape } from 'node:querystring';
import { buffer } from 'node:stream/consumers';

import type { MultipartValue } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';

import type { StreamedFile, UploadedFile } from '../dependencies';
import { ApplicationError, createFieldError } from '../errors';

const maxFileNameLength = 200;
const maxFieldBytes = 1024 * 1024;
const multipartOverheadBytes = 16 * 1024;

/** The multipart parser's errors carry no status, and would otherwise become a 500. */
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

function createFileTooLargeError(maxBytes: number): ApplicationError {
  const limit = maxBytes / (1024 * 1024);
  return new ApplicationError('fileTooLarge', `file exceeds ${limit} MB`, { limit });
}

function parseJsonField({ fieldname, value, valueTruncated }: MultipartValue): unknown {
  if (valueTruncated)
    throw new ApplicationError('tooLarge', `${fieldname} exceeds maxFieldBytes=${maxFieldBytes}`);
  try {
    // The multipart parser has already parsed a field of the type application/json.
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    throw createFieldError(fieldname, 'invalid');
  }
}

/** Reads the multipart field `file` of at most `maxBytes`, and the JSON of `fieldNames`, in any order. */
export async function readUploadedFile(
  request: FastifyRequest,
  maxBytes: number,
  fieldNames: string[],
): Promise<{ file: UploadedFile; fields: Record<string, unknown> }> {
  const maxBodyBytes = maxBytes + fieldNames.length * maxFieldBytes + multipartOverheadBytes;
  if (Number(request.headers['content-length']) > maxBodyBytes)
    throw createFileTooLargeError(maxBytes);
  const parts = request.parts({
    limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: maxFieldBytes },
  });
  const fields: Record<string, unknown> = {};
  let file: UploadedFile | undefined;
  try {
    for await (const part of parts) {
      if (part.type === 'file') {
        file = { name: normalizeFileName(part.filename), content: await buffer(part.file) };
        if (part.file.truncated) throw createFileTooLargeError(maxBytes);
      } else if (fieldNames.includes(part.fieldname)) fields[part.fieldname] = parseJsonField(part);
    }
  } catch (error) {
    if (error instanceof ApplicationError) throw error;
    throwMalformedBody(error as Error);
  }
  if (!file) throw createFieldError('file', 'required');
  return { file, fields };
}

/** Opens the multipart field `file` of at most `maxBytes`, without buffering it. */
export async function streamUploadedFile(
  request: FastifyRequest,
  maxBytes: number,
): Promise<StreamedFile> {
  if (Number(request.headers['content-length']) > maxBytes + multipartOverheadBytes) {
    throw createFileTooLargeError(maxBytes);
  }
  const part = await request
    .file({
      limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 },
      throwFileSizeLimit: false,
    })
    .catch(throwMalformedBody);
  if (!part) throw createFieldError('file', 'required');
  const { file, filename } = part;

  async function* generateChunks(): AsyncGenerator<Buffer> {
    try {
      yield* file;
    } catch (error) {
      throwMalformedBody(error as Error);
    }
    if (file.truncated) throw createFileTooLargeError(maxBytes);
  }
  return { name: normalizeFileName(filename), chunks: generateChunks() };
}
