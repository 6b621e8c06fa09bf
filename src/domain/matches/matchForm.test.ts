import { buildMatchDetail } from '@dev/fakeServer/fixtures/matches';
import { createFixtureId } from '@dev/fakeServer/fixtures/session';
import { getFieldErrors, getValidationCode } from '@stickside/contract';

import {
  getMatchChanges,
  getMatchFormValues,
  matchFormSchema,
  type MatchFormValues,
} from './matchForm';

function parseForm(overrides: Partial<MatchFormValues>, match = buildMatchDetail()) {
  const values = { ...getMatchFormValues(match), ...overrides };
  const { data, error } = matchFormSchema.safeParse(values, { error: getValidationCode });
  return { body: data, fieldErrors: error && getFieldErrors(error) };
}

it("names the opponent after the picked team when two of the club's teams meet", () => {
  const opponentTeamId = createFixtureId();

  const { body } = parseForm({ pairing: 'internal', opponentTeamId, opponentTeamName: 'Dames 3' });

  expect(body).toMatchObject({ opponentTeamId, opponent: 'Dames 3' });
});

it('drops the values of fields that the pairing hides', () => {
  const { body } = parseForm({ opponentTeamId: createFixtureId(), homeTeamName: 'Kievit D1' });

  expect(body).toMatchObject({ opponentTeamId: null, homeTeamName: null });
});

describe("other clubs' match that was stored as an away match", () => {
  const match = buildMatchDetail({
    homeTeamId: null,
    homeTeamName: 'Kievit D1',
    isHome: false,
    fixture: {
      home: { teamId: null, name: 'Zwaluwen D3' },
      away: { teamId: null, name: 'Kievit D1' },
    },
  });

  it('keeps its home and away order', () => {
    const { body } = parseForm({}, match);

    expect(body).toMatchObject({
      homeTeamName: 'Zwaluwen D3',
      opponent: 'Kievit D1',
      isHome: true,
    });
  });

  it.each([
    [{ isPractice: true }, { isPractice: true }],
    [
      { opponent: 'Kievit D2' },
      { homeTeamName: 'Zwaluwen D3', opponent: 'Kievit D2', isHome: true },
    ],
  ])('saves the edit %j as %j', (changes, expectedChanges) => {
    const { body } = parseForm(changes, match);

    expect(getMatchChanges(match, body, changes)).toEqual(expectedChanges);
  });
});

it.each<[Partial<MatchFormValues>, object]>([
  [
    { homeTeamId: null, opponent: ' ' },
    { homeTeamId: 'required', opponent: 'required' },
  ],
  [{ pairing: 'internal' }, { opponentTeamId: 'required' }],
  [{ opponent: 'x'.repeat(101) }, { opponent: 'tooLong:100' }],
  [{ codes: `5936YG\n${'x'.repeat(61)}` }, { codes: 'tooLong:60' }],
  [{ codes: Array.from('ABCDEFGHIJK').join('\n') }, { codes: 'tooMany:10' }],
])('rejects %j with the field errors %j', (overrides, expectedErrors) => {
  expect(parseForm(overrides).fieldErrors).toEqual(expectedErrors);
});
