import { splitLinks } from './linkParsing';

function getUrls(text: string) {
  return splitLinks(text).flatMap(segment => segment.url ?? []);
}

describe('splitLinks', () => {
  it.each([
    ['See https://example.org/camp?week=1.', 'https://example.org/camp?week=1'],
    ['Sign up (www.example.nl/kamp), today!', 'https://www.example.nl/kamp'],
    ['Is it "https://example.org/a_(b)"?', 'https://example.org/a_(b)'],
    ['https://example.org/0612345678/photos', 'https://example.org/0612345678/photos'],
    ['https://example.org/2027/03/01 2 photos', 'https://example.org/2027/03/01'],
    ['Go to 020hockey.nl', 'https://020hockey.nl'],
    ['See Hockey.de for more', 'https://Hockey.de'],
    ['SEE HOCKEY.NL', 'https://HOCKEY.NL'],
    ['Www.Example.Org', 'https://Www.Example.Org'],
    ['Bel 06 12345678.De kantine is open', 'tel:0612345678'],
    ['Bel 06\u00a01234\u00a05678', 'tel:0612345678'],
    ['Mail bar@example.org, please', 'mailto:bar@example.org'],
    ['0612345678@example.org', 'mailto:0612345678@example.org'],
    ['Call 0612345678.', 'tel:0612345678'],
    ['Heren 2 06-12345678', 'tel:0612345678'],
    ['Call 06 12 34 56 78 2 days before', 'tel:0612345678'],
    ['Clubhouse (020 - 123 45 67)', 'tel:0201234567'],
    ['Ring 07700 900123', 'tel:07700900123'],
    ['+31 6 1234 5678!', 'tel:+31612345678'],
    ['+31 (0)6 12345678', 'tel:+31612345678'],
  ])('finds the link in %s', (text, expectedUrl) => {
    expect(getUrls(text)).toEqual([expectedUrl]);
  });

  it.each([
    'ftp://example.org/file',
    'file:///photos/team.jpg',
    'We won 0-3 on 07-03-2027 10:30',
    'From 07-03-2027 10 teams play',
    'Closed 07-03-2027 - 09-03-2027',
    'De training gaat door.De kantine is open',
    'We won.It was close',
    'Code A0612345678',
    'Pay to NL91 ABNA 0417 1643 00',
    'Pay to NL91 ABNA 0417 1643 00 (07-03-2027)',
    'Order 012345678901234',
    'Member 1234567890',
  ])('finds no link in %s', text => {
    expect(getUrls(text)).toEqual([]);
  });

  it('finds each of several phone numbers', () => {
    expect(getUrls('0612345678 or 020-1234567')).toEqual(['tel:0612345678', 'tel:0201234567']);
  });

  it('keeps every character of the text', () => {
    const text = 'Café open!\n\nBel 06 12345678, of 007 op example.org/é. 🏑';

    const segments = splitLinks(text);

    expect(segments.map(segment => segment.text).join('')).toBe(text);
  });
});
