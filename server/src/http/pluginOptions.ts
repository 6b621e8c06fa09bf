import type { FastifyCompressOptions } from '@fastify/compress';
import type { FastifyHelmetOptions } from '@fastify/helmet';

/** Every response carries these headers, so they are few. A page with scripts sets its own policy. */
export const helmetOptions: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      'default-src': "'none'",
      'style-src': "'unsafe-inline'",
      'frame-ancestors': "'none'",
    },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

/** A response below `syncThreshold` is compressed in one call, which costs less than a stream. */
export const compressionOptions: FastifyCompressOptions = {
  encodings: ['gzip'],
  syncThreshold: 128 * 1024,
  globalDecompression: false,
};
