import type { FastifyReply } from 'fastify';

import type { CsvFile } from '../formatCsv';

/** Sets the headers of a CSV download, and returns its `content`. */
export function prepareCsvDownload(reply: FastifyReply, { fileName, content }: CsvFile): string {
  reply.type('text/csv; charset=utf-8');
  reply.header('content-disposition', `attachment; filename="${fileName}"`);
  return content;
}
