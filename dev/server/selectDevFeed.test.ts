import { describe, expect, it } from 'vitest';

import { FakeClock } from '../FakeClock';
import { selectDevFeed } from './selectDevFeed';

describe('selectDevFeed', () => {
  it('sets publishedAt of the newest fake item to clock.now()', async () => {
    const clock = new FakeClock();
    const { feedUrl, feedReader } = selectDevFeed(clock);

    const [newestItem] = await feedReader.readFeed(feedUrl);

    expect(newestItem?.publishedAt).toBe(clock.now().toISOString());
  });
});
