import moment from 'moment';

import type { NewsSummary, Sponsor } from '@stickside/contract';

const itemsPerBanner = 5;

export type NewsRow = { key: string } & (
  | { type: 'featured'; item: NewsSummary }
  | { type: 'compact'; item: NewsSummary; isFirst: boolean; isLast: boolean }
  | { type: 'sponsor'; sponsor: Sponsor }
);

/**
 * Returns the rows of the news list: the newest item large, and a banner after every five items.
 * The first sponsor changes with `today`, so that the sponsors rotate daily.
 */
export function buildNewsRows(items: NewsSummary[], sponsors: Sponsor[], today: string): NewsRow[] {
  const dayNumber = moment.utc(today).diff(0, 'days');
  return items.flatMap((item, index): NewsRow[] => {
    if (index === 0) return [{ type: 'featured', key: item.id, item }];
    const groupIndex = Math.floor(index / itemsPerBanner);
    const indexInGroup = index % itemsPerBanner;
    const sponsor =
      indexInGroup === itemsPerBanner - 1
        ? sponsors[(dayNumber + groupIndex) % sponsors.length]
        : undefined;
    const row: NewsRow = {
      type: 'compact',
      key: item.id,
      item,
      isFirst: index === 1 || (indexInGroup === 0 && sponsors.length > 0),
      isLast: index === items.length - 1 || sponsor !== undefined,
    };
    return sponsor ? [row, { type: 'sponsor', key: `sponsor/${groupIndex}`, sponsor }] : [row];
  });
}
