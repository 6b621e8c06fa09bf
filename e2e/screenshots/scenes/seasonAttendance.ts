import { demoLogins } from '@dev/demoLogins';

import type { Scene, SceneContext } from '../Scene';
import { openTeamTab, rewriteResponse } from '../sceneSteps';

const user = demoLogins.trainer.name;

async function openSeason(context: SceneContext, teamName = 'MO14-1'): Promise<void> {
  const { phone, t } = context;
  await openTeamTab(context, teamName, 'schedule');
  await phone.press(t('seasonAttendance.title'));
  await phone.waitForText(/^\d+%$/);
}

export const scenes: Scene[] = [
  { name: 'season-trainings', user, open: openSeason },
  {
    name: 'season-scrolled',
    user,
    async open(context) {
      await openSeason(context);
      // `Phone.getText` skips the date columns, which are `aria-hidden`. The last one is the oldest.
      const dayLabels = context.phone.page.getByText(/^\d+$/).filter({ visible: true });
      await dayLabels.last().scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'season-matches',
    user,
    async open(context) {
      await openSeason(context);
      await context.phone.openTab(context.t('seasonAttendance.itemTypes.match'));
      await context.phone.waitForText(/\d (matches|wedstrijden)$/);
    },
  },
  {
    name: 'season-player',
    user: demoLogins.player.name,
    open: context => openSeason(context, 'Heren 2'),
  },
  {
    name: 'season-no-players',
    user: demoLogins.admin.name,
    async open(context) {
      const { phone, t } = context;
      await rewriteResponse(phone, 'getSeasonAttendance', body => ({ ...body, items: [] }));
      await openTeamTab(context, 'Veteranen A', 'schedule');
      await phone.press(t('seasonAttendance.title'));
      await phone.waitForText(t('teams.noPlayers'));
    },
  },
  {
    name: 'season-profile',
    user,
    async open(context) {
      await openTeamTab(context, 'MO14-1', 'players');
      await context.phone.getText('Isa Smit').click();
      await context.phone.waitForText(context.t('seasonAttendance.thisSeason'));
    },
  },
];
