import { demoLogins } from '@dev/demoLogins';

import type { Scene, SceneContext } from '../Scene';
import { openClubTab } from '../sceneSteps';

async function openTraining(context: SceneContext, teamName: RegExp): Promise<void> {
  await openClubTab(context, 'trainings');
  await context.phone.press(context.t('club.nextWeek'));
  await context.phone.press(teamName);
  await context.phone.waitForText(context.t('activityDetail.navigate'));
}

async function openNewTraining(context: SceneContext): Promise<void> {
  const { phone, t } = context;
  await openClubTab(context, 'trainings');
  await phone.press(t('trainings.add'));
  await phone.press(/^Team: /);
  await phone.waitForText('Heren 2');
}

async function openEditForm(context: SceneContext): Promise<void> {
  const { phone, t } = context;
  await openTraining(context, /JO10-2/);
  await phone.press(t('common.moreActions'));
  await phone.press(t('activityDetail.training.edit'));
  await phone.waitForText(/\(Pitch \d\)/);
}

export const scenes: Scene[] = [
  {
    name: 'trainings-detail',
    user: demoLogins.parent.name,
    open: context => openTraining(context, /JO10-2/),
  },
  {
    name: 'trainings-cancelled',
    user: demoLogins.trainer.name,
    open: context => openTraining(context, /Heren 2/),
  },
  { name: 'trainings-guest', user: 'guest', open: context => openTraining(context, /JO10-2/) },
  { name: 'trainings-team-picker', user: demoLogins.admin.name, open: openNewTraining },
  {
    name: 'trainings-new-series',
    user: demoLogins.trainer.name,
    async open(context) {
      const { phone, t } = context;
      await openNewTraining(context);
      await phone.press(/Heren 2/, 'radio');
      await phone.press(t('trainings.repeatWeekly'), 'switch');
      await phone.waitForText(/Pieter Mulder/);
    },
  },
  { name: 'trainings-edit', user: demoLogins.admin.name, open: openEditForm },
  {
    name: 'trainings-series-confirmation',
    user: demoLogins.admin.name,
    async open(context) {
      const { phone, t } = context;
      await openEditForm(context);
      await phone.press(t('trainings.scopes.following'), 'radio');
      await phone.press(t('common.save'));
      await phone.waitForText(new RegExp(t('trainings.series.message')));
    },
  },
  {
    name: 'trainings-trainer-picker',
    user: demoLogins.trainer.name,
    async open(context) {
      const { phone } = context;
      await openNewTraining(context);
      await phone.press(/Heren 2/, 'radio');
      await phone.press(/^Trainers: .*Pieter Mulder/);
      await phone.getControl(/Anouk/, 'checkbox').first().waitFor();
    },
  },
];
