import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import type createSharp from 'sharp';

import { ApplicationError } from '../../errors';

const encoderPath = fileURLToPath(new URL('imageEncoder.js', import.meta.url));
const encoderTimeoutMs = 60_000;
const maxOutputBytes = 32 * 1024 * 1024;
/** With a fixed threshold, glibc returns each large buffer to the system when it is freed. */
const encoderVariables = { MALLOC_MMAP_THRESHOLD_: '131072' };

export function throwUnreadableImage({ message }: { message: string }): never {
  throw new ApplicationError('imageUnreadable', `file cannot be decoded: ${message}`);
}

export async function loadSharp(): Promise<typeof createSharp> {
  const { default: sharp } = await import('sharp');
  // Each image is converted once, so libvips' operation cache would only hold memory.
  sharp.cache(false);
  return sharp;
}

function buildEncodingOptions(maxEdgePixels: number) {
  return {
    // The default, `failOn: 'warning'`, rejects the slightly nonconforming JPEGs of some phones.
    input: { autoOrient: true, failOn: 'error' },
    resize: {
      width: maxEdgePixels,
      height: maxEdgePixels,
      fit: 'inside',
      withoutEnlargement: true,
    },
    webp: { quality: 82, effort: 2 },
  } as const;
}

/** Returns an auto-oriented WebP image that keeps transparency, without EXIF or other metadata. */
export async function encodeImage(original: Buffer, maxEdgePixels: number): Promise<Buffer> {
  const sharp = await loadSharp();
  const { input, resize, webp } = buildEncodingOptions(maxEdgePixels);
  return sharp(original, input).resize(resize).webp(webp).toBuffer().catch(throwUnreadableImage);
}

/**
 * Does the work of `encodeImage` in a process whose exit returns its memory. glibc keeps freed
 * memory for each thread, which in the server adds up to several times that of one large image.
 */
export async function encodeImageInChildProcess(
  original: Buffer,
  maxEdgePixels: number,
  timeoutMs = encoderTimeoutMs,
): Promise<Buffer> {
  const execution = promisify(execFile)(
    process.execPath,
    [encoderPath, JSON.stringify(buildEncodingOptions(maxEdgePixels))],
    {
      encoding: 'buffer',
      maxBuffer: maxOutputBytes,
      timeout: timeoutMs,
      env: encoderVariables,
    },
  );
  // A child that exits before it has read its input rejects `execution`.
  execution.child.stdin?.on('error', () => undefined).end(original);
  const { stdout, stderr } = await execution.catch((error: unknown) => {
    if (!execution.child.killed) throw error;
    return throwUnreadableImage({ message: `its conversion exceeded timeoutMs=${timeoutMs}` });
  });
  return stdout.length > 0 ? stdout : throwUnreadableImage({ message: stderr.toString() });
}
