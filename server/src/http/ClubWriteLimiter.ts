import fastq from 'fastq';

type Write = () => Promise<unknown>;

/** Below the pool's 10 connections. */
const maxConcurrentWritesPerClub = 6;

/** Converts a synchronous throw to a rejection, which releases the write's slot. */
async function executeWrite(write: Write): Promise<unknown> {
  return await write();
}

/**
 * Queues a club's writes in memory. A write that waits for a row lock, such as an import's, holds a
 * connection, so without this limit one club can leave none for other requests.
 */
export class ClubWriteLimiter {
  private readonly queuesByClubId = new Map<string, fastq.queueAsPromised<Write, unknown>>();

  runWrite(clubId: string, write: Write): Promise<unknown> {
    const queue =
      this.queuesByClubId.get(clubId) ?? fastq.promise(executeWrite, maxConcurrentWritesPerClub);
    this.queuesByClubId.set(clubId, queue);
    return queue.push(write);
  }
}
