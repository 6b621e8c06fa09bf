import { buildNewsItems, buildSponsor } from '@dev/fakeServer/fixtures/news';

import { buildNewsRows, type NewsRow } from './newsRows';

const today = '2027-03-11';
const sponsors = ['A', 'B', 'C'].map(name => buildSponsor(name));

/** F is the featured item, brackets are a card's edges, and $ is a banner. */
function formatLayout(rows: NewsRow[]) {
  return rows
    .map(row => {
      if (row.type !== 'compact') return row.type === 'featured' ? 'F' : '$';
      return `${row.isFirst ? '[' : ''}i${row.isLast ? ']' : ''}`;
    })
    .join('');
}

function getSponsorNames(rows: NewsRow[]) {
  return rows.flatMap(row => (row.type === 'sponsor' ? row.sponsor.name : []));
}

describe('buildNewsRows', () => {
  it.each([
    [0, ''],
    [4, 'F[iii]'],
    [5, 'F[iiii]$'],
    [11, 'F[iiii]$[iiiii]$[i]'],
  ])('lays out %i items as "%s"', (itemCount, expectedLayout) => {
    const rows = buildNewsRows(buildNewsItems(itemCount), sponsors, today);

    expect(formatLayout(rows)).toBe(expectedLayout);
  });

  it('makes one card when the club has no sponsors', () => {
    expect(formatLayout(buildNewsRows(buildNewsItems(7), [], today))).toBe('F[iiiiii]');
  });

  it('shows every sponsor before it repeats one', () => {
    const names = getSponsorNames(buildNewsRows(buildNewsItems(20), sponsors, today));

    expect(names.slice(0, 3).sort()).toEqual(['A', 'B', 'C']);
    expect(names[3]).toBe(names[0]);
  });

  it('starts with another sponsor each day', () => {
    const names = ['2027-03-27', '2027-03-28', '2027-03-29'].flatMap(day =>
      getSponsorNames(buildNewsRows(buildNewsItems(5), sponsors, day)),
    );

    expect(names.sort()).toEqual(['A', 'B', 'C']);
  });
});
