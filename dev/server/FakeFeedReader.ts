import type { FeedItem, FeedReader } from '@server/dependencies';

export class FakeFeedReader implements FeedReader {
  /** What the next read resolves with, or rejects with when it is an error. */
  result: FeedItem[] | Error = [];

  readFeed(): Promise<FeedItem[]> {
    return this.result instanceof Error
      ? Promise.reject(this.result)
      : Promise.resolve(this.result);
  }
}
