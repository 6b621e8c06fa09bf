import type { FastifyCompressOptions } from '@fastify/compress';

/** JSON responses are small and repetitive, so the fastest level and no stream suit them. */
export const compressionOptions: FastifyCompressOptions = {
  encodings: ['gzip'],
  zlibOptions: { level: 1 },
  syncThreshold: 128 * 1024,
  globalDecompression: false,
};
