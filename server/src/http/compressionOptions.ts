import type { FastifyCompressOptions } from '@fastify/compress';

/** A response below `syncThreshold` is compressed in one call, which costs less than a stream. */
export const compressionOptions: FastifyCompressOptions = {
  encodings: ['gzip'],
  syncThreshold: 128 * 1024,
  globalDecompression: false,
};
