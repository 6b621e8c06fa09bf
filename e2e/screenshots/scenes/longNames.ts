import { demoLogins } from '@dev/demoLogins';
import { getMatchId } from '@dev/seed/seedMatches';

import type { Scene, SceneContext } from '../Scene';
import { openTeamTab, rewriteResponse } from '../sceneSteps';

const longNames = [
  [/Zwaluwen MO14-\d/, 'MHC De Reigers MO14-1'],
  [/Kievit MO14-\d/, 'Oranje-Rood Eindhoven H12'],
  [/Westerduin MO14-\d/, 'Oranje-Rood Eindhoven H13'],
  [/De Meeuwen MO14-\d/, 'Hampstead & Westminster Ladies 3'],
] as const;

/** Renames the first team of each opponent, so that the names in a table stay unique. */
function replaceOpponentNames<Body>(body: Body): Body {
  const json = longNames.reduce(
    (text, [pattern, longName]) => text.replace(pattern, longName),
    JSON.stringify(body),
  );
  return JSON.parse(json) as Body;
}

async function openMatch({ phone, demo, t }: SceneContext): Promise<void> {
  // The week's details would replace the rewritten match.
  const json = { code: 'notFound', message: 'notFound' };
  await phone.page.route('**/home/details*', route => route.fulfill({ status: 404, json }));
  await rewriteResponse(phone, 'getMatch', match => ({
    ...match,
    fixture: {
      home: { teamId: null, name: 'Amsterdamsche Hockey & Bandy Club Dames 3' },
      away: match.fixture.home.teamId ? match.fixture.home : match.fixture.away,
    },
  }));
  await phone.getControl(t('common.tabs.Home'), 'tab').waitFor();
  await phone.openNotification({ type: 'match', id: getMatchId(demo, 'MO14-1', 0) });
  await phone.waitForText(t('activityDetail.navigate'));
}

const user = demoLogins.parent.name;

export const scenes: Scene[] = [
  {
    name: 'long-names-home',
    user,
    async open({ phone }) {
      await rewriteResponse(phone, 'getHome', home => ({
        ...home,
        results: replaceOpponentNames(home.results ?? []),
        items: replaceOpponentNames(
          home.items.filter(item => item.fixture?.home.name.includes('MO14')),
        ),
      }));
      await phone.page.reload();
      await phone.waitForText(/Reigers/);
    },
  },
  {
    name: 'long-names-results',
    user,
    async open(context) {
      await rewriteResponse(context.phone, 'getTeamResults', replaceOpponentNames);
      await openTeamTab(context, 'MO14-1', 'results');
      await context.phone.waitForText(/Oranje-Rood/);
    },
  },
  {
    name: 'long-names-standings',
    user,
    async open(context) {
      await rewriteResponse(context.phone, 'getTeamStandings', replaceOpponentNames);
      await openTeamTab(context, 'MO14-1', 'standings');
      await context.phone.press(context.t('standings.details'), 'switch');
    },
  },
  { name: 'long-names-match', user, open: openMatch },
  {
    name: 'long-names-match-scrolled',
    user,
    async open(context) {
      await openMatch(context);
      await context.phone.getText(context.t('activityDetail.navigate')).hover();
      await context.phone.page.mouse.wheel(0, 300);
      await context.phone.page.getByRole('heading', { name: /Amsterdamsche/ }).waitFor();
    },
  },
];
