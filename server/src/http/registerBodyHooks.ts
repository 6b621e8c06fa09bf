import type { FastifyInstance } from 'fastify';

import { ApplicationError } from '../errors';

/** Ten times the largest valid body. zod checks each item of an array before the array's length. */
const maxValueCount = 5_000;

function hasTooManyValues(body: unknown): boolean {
  // The loop also visits what it appends, so that deep nesting needs no recursion.
  const values = [body];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    const children: unknown[] = Object.values(value);
    if (values.length + children.length > maxValueCount) return true;
    values.push(...children);
  }
  return false;
}

export function registerBodyHooks(server: FastifyInstance): void {
  // Many clients declare a content type on a request without a body, which Fastify would reject.
  server.addHook('onRequest', ({ headers }, _reply, done) => {
    const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
    if (!hasBody) delete headers['content-type'];
    done();
  });
  server.addHook('preValidation', ({ body }, _reply, done) => {
    if (hasTooManyValues(body)) {
      throw new ApplicationError('tooLarge', `The body exceeds maxValueCount=${maxValueCount}`);
    }
    done();
  });
}
