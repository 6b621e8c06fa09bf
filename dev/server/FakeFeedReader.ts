import type { FeedItem, FeedReader } from '@server/dependencies';

export class FakeFeedReader implements FeedReader {
  /** What the next read resolves with, or rejects with when it is an error. */
  result: FeedItem[] | Promise<FeedItem[]> | Error = [];
  readCount = 0;

  readFeed(): Promise<FeedItem[]> {
    this.readCount += 1;
    return this.result instanceof Error
      ? Promise.reject(this.result)
      : Promise.resolve(this.result);
  }
}
