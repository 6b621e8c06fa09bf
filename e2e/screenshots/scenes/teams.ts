import { randomUUID } from 'node:crypto';

import { demoLogins } from '@dev/demoLogins';

import { buildCsvFile } from '../../support/Phone';
import { continueAsGuest } from '../../support/startSession';
import type { Scene, SceneContext } from '../Scene';
import { openTeamTab } from '../sceneSteps';

const parent = demoLogins.parent.name;

async function openStandingsForm(context: SceneContext): Promise<void> {
  const { phone, t } = context;
  await openTeamTab(context, 'MO14-1', 'standings');
  await phone.press(t('standings.update'));
  await phone.waitForText(t('standings.addRow'));
}

async function openPoules({ phone, t }: SceneContext): Promise<void> {
  await phone.openTab(t('common.tabs.More'));
  await phone.press(t('more.admin'));
  await phone.getText(t('admin.menu.poules')).click();
  await phone.waitForText('Dames 1');
}

export const scenes: Scene[] = [
  {
    name: 'teams-guest-picker',
    async open({ phone, t }) {
      await continueAsGuest(phone, t, 'HC Duinrand');
      await phone.press('Dames 1', 'checkbox');
      await phone.press('Heren 2', 'checkbox');
    },
  },
  {
    name: 'teams-guest-clubs',
    async open({ phone, server, demo, t }) {
      const { body: club } = await server.request('getClub', { params: { id: demo.clubId } });
      const otherClub = {
        ...club,
        id: randomUUID(),
        name: 'HV Kievit',
        address: 'Polderlaan 4, Kievit',
        logoUrl: null,
      };
      await phone.page.route('**/clubs', route =>
        route.fulfill({ json: { items: [club, otherClub] } }),
      );
      await phone.press(t('welcome.continueAsGuest'));
      await phone.waitForText('HV Kievit');
    },
  },
  {
    name: 'teams-list',
    user: parent,
    async open({ phone, t }) {
      await phone.openTab(t('common.tabs.Teams'));
      await phone.waitForText(t('teams.sections.favourite'));
    },
  },
  {
    name: 'teams-list-bell',
    user: parent,
    async open({ phone, t }) {
      await phone.openTab(t('common.tabs.Teams'));
      await phone.press(t('notifications.teams.switchLabel', { name: 'Dames 1' }), 'switch');
      await phone.waitForText(t('notifications.teams.enabled', { name: 'Dames 1' }));
    },
  },
  {
    name: 'teams-search',
    user: parent,
    async open({ phone, t }) {
      await phone.openTab(t('common.tabs.Teams'));
      await phone.enterText(t('teams.memberSearch.label'), 'da');
      await phone.waitForText('Daan de Wit');
    },
  },
  {
    name: 'teams-schedule-trainings',
    user: parent,
    async open(context) {
      const { phone, t } = context;
      await openTeamTab(context, 'MO14-1', 'schedule');
      await phone.press(t('teams.follow', { name: 'MO14-1' }), 'checkbox');
      await phone.press(t('teams.trainings'), 'switch');
      await phone.waitForText(t('teams.pastWeek'));
    },
  },
  ...(['schedule', 'results', 'standings'] as const).map(tabName => ({
    name: `teams-${tabName}`,
    user: parent,
    async open(context: SceneContext) {
      await openTeamTab(context, 'MO14-1', tabName);
      await context.phone.waitForText('Duinrand MO14-1');
    },
  })),
  {
    name: 'teams-settings',
    user: parent,
    async open(context) {
      const { phone, t } = context;
      await openTeamTab(context, 'MO14-1', 'schedule');
      await phone.press(t('common.moreActions'));
      await phone.press(t('teams.settings'));
      await phone.waitForText(t('teams.reminderScopes.all'));
    },
  },
  {
    name: 'teams-standings-details',
    user: parent,
    async open(context) {
      await openTeamTab(context, 'MO14-1', 'standings');
      await context.phone.press(context.t('standings.details'), 'switch');
    },
  },
  {
    name: 'teams-standings-no-poule',
    user: parent,
    async open(context) {
      await openTeamTab(context, 'JO10-2', 'standings');
      await context.phone.waitForText(context.t('standings.noPoule'));
    },
  },
  { name: 'teams-standings-form', user: parent, open: openStandingsForm },
  {
    name: 'teams-standings-row',
    user: parent,
    async open(context) {
      await openStandingsForm(context);
      await context.phone.press(/Duinrand MO14-1/);
      await context.phone.waitForText(context.t('standings.editRow'));
    },
  },
  {
    name: 'teams-standings-import',
    user: parent,
    async open(context) {
      const { phone, t } = context;
      await openStandingsForm(context);
      await phone.press(t('standings.import'));
      await phone.pickFile(
        t('imports.chooseFile'),
        buildCsvFile('uitslagen.csv', [
          'Thuisteam;Uitteam;Uitslag',
          'Duinrand MO14-1;Zeewind MO14-1;3-1',
          'Zeewind MO14-1;Duinrand MO14-2;2-2',
        ]),
      );
      await phone.getControl(t('imports.chooseOtherFile')).waitFor();
    },
  },
  { name: 'teams-poules', user: demoLogins.admin.name, open: openPoules },
  {
    name: 'teams-poules-add',
    user: demoLogins.admin.name,
    async open(context) {
      await openPoules(context);
      await context.phone.press(context.t('standings.addPoule'));
      await context.phone.waitForText(context.t('standings.rankingRule'));
    },
  },
  {
    name: 'teams-favourites',
    user: parent,
    async open({ phone, t }) {
      await phone.openTab(t('common.tabs.More'));
      await phone.getText(t('more.favouriteTeams')).click();
      await phone.waitForText(t('teams.sections.favourite'));
    },
  },
  {
    name: 'teams-guest-team',
    user: 'guest',
    async open(context) {
      await openTeamTab(context, 'Dames 1', 'schedule');
      await context.phone.waitForText('Duinrand D1');
    },
  },
  {
    name: 'teams-players',
    user: parent,
    async open(context) {
      await openTeamTab(context, 'MO14-1', 'players');
      await context.phone.waitForText('Fleur Visser');
    },
  },
  {
    name: 'teams-players-form',
    user: parent,
    async open(context) {
      await openTeamTab(context, 'MO14-1', 'players');
      await context.phone.press(context.t('squad.editPlayers'));
      await context.phone.waitForText(context.t('squad.editPlayersHint'));
    },
  },
  {
    name: 'teams-player-profile',
    user: demoLogins.player.name,
    async open(context) {
      await openTeamTab(context, 'Heren 2', 'players');
      await context.phone.press(/Daan de Wit/);
      await context.phone.waitForText(context.t('profile.call'));
    },
  },
  {
    name: 'teams-player-hidden',
    user: parent,
    async open(context) {
      await openTeamTab(context, 'MO14-1', 'players');
      await context.phone.press(/Fleur Visser/);
      await context.phone.waitForText(context.t('profile.contactHidden'));
    },
  },
];
