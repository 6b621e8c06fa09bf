import { demoLogins } from '@dev/demoLogins';

import type { Scene } from '../Scene';
import { openClubTab, rewriteResponse } from '../sceneSteps';

export const scenes: Scene[] = [
  {
    name: 'club-agenda',
    user: demoLogins.parent.name,
    async open(context) {
      await openClubTab(context, 'agenda');
      await context.phone.waitForText('Duinrand MO14-1');
    },
  },
  {
    name: 'club-agenda-from-day',
    user: demoLogins.parent.name,
    async open(context) {
      await openClubTab(context, 'agenda');
      await context.phone.pickDateTime(context.t('club.goToDay'), '2027-04-17');
      await context.phone.waitForText('Duinrand MO14-1');
    },
  },
  {
    name: 'club-results',
    user: demoLogins.parent.name,
    async open(context) {
      await openClubTab(context, 'results');
      await context.phone.waitForText(context.t('activities.outcomes.won'));
    },
  },
  {
    name: 'club-trainings',
    user: demoLogins.trainer.name,
    async open(context) {
      await openClubTab(context, 'trainings');
      await context.phone.press(context.t('club.nextWeek'));
      await context.phone.waitForText(context.t('activities.cancelled'));
    },
  },
  {
    name: 'club-trainings-empty',
    user: 'guest',
    async open(context) {
      await openClubTab(context, 'trainings');
      await context.phone.press(/ 14 /, 'radio');
      await context.phone.waitForText(context.t('club.noTrainings'));
    },
  },
  {
    name: 'club-info-empty',
    user: 'guest',
    async open(context) {
      await rewriteResponse(context.phone, 'getClubInfo', info => ({
        ...info,
        club: { ...info.club, address: null },
        locations: [],
        sponsors: [],
      }));
      await openClubTab(context, 'info');
      await context.phone.waitForText(context.t('club.noInfo'));
    },
  },
  {
    name: 'club-info',
    user: 'guest',
    async open(context) {
      await openClubTab(context, 'info');
      await context.phone.waitForText('Sportpark Duinrand');
    },
  },
];
