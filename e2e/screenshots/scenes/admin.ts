import moment from 'moment-timezone';

import { demoLogins } from '@dev/demoLogins';
import { buildSessionItems } from '@dev/storageItems';
import { createClub } from '@dev/testing/factories/clubs';
import { createAdmin } from '@dev/testing/factories/members';

import { buildCsvFile } from '../../support/Phone';
import type { Scene, SceneContext } from '../Scene';

const membersFile = buildCsvFile('leden.csv', [
  'Naam;Team;Rol;Naam ouder;E-mailadres ouder;Geboortedatum',
  'Mila van der Heijden;MO12-1;speler;Karin van der Heijden;karin@example.org;2-5-2016',
  'Nora Aydın;MO12-2;speler;;;14-9-2016',
  'Ruben Postma;Heren 1;aanvoerder;;;30-1-1999',
]);

async function openAdmin({ phone, t }: SceneContext): Promise<void> {
  await phone.openTab(t('common.tabs.More'));
  await phone.press(t('more.admin'));
  await phone.waitForText(t('admin.menu.people'));
}

/** Presses, in turn, the rows that contain each of `texts`. */
async function pressRows({ phone }: SceneContext, ...texts: string[]): Promise<void> {
  for (const text of texts) await phone.getText(text).first().click();
}

function defineDemoScene(name: string, open: Scene['open']): Scene {
  return {
    name: `admin-${name}`,
    user: demoLogins.admin.name,
    async open(context) {
      await openAdmin(context);
      await open(context);
    },
  };
}

function defineEmptyClubScene(name: string, open: Scene['open']): Scene {
  return {
    name: `admin-empty-${name}`,
    async open(context) {
      const { phone, server } = context;
      const admin = await createAdmin(await createClub(server, { name: 'HC Zeewind' }));
      const { club, member } = (await server.request('getHome', { as: admin })).body;
      await phone.page.evaluate(
        items => Object.assign(localStorage, items),
        buildSessionItems({ club, member }, admin.token),
      );
      await phone.page.reload();
      await openAdmin(context);
      await open(context);
    },
  };
}

async function openTeam(context: SceneContext, name: string): Promise<void> {
  await pressRows(context, context.t('admin.team.list'), name);
  await context.phone.waitForText(context.t('admin.team.removal'));
}

async function openMember(context: SceneContext, name: string): Promise<void> {
  const { phone, t } = context;
  await pressRows(context, t('admin.member.list'));
  await phone.enterText(t('pickers.search'), name);
  await pressRows(context, name);
  await phone.waitForText(t('admin.member.delete'));
}

async function previewFile(
  context: SceneContext,
  kind: 'members' | 'matches',
  file = membersFile,
): Promise<void> {
  const { phone, t } = context;
  await pressRows(context, t(kind === 'members' ? 'admin.member.list' : 'admin.match.list'));
  await phone.press(t(`imports.${kind}.title`));
  await phone.pickFile(t('imports.chooseFile'), file);
  await phone.getControl(t('imports.chooseOtherFile')).waitFor();
}

async function selectSaturdayMatches(context: SceneContext): Promise<void> {
  const { phone, server, t } = context;
  const saturday = moment.utc(server.clock.now()).isoWeekday(13).format('YYYY-MM-DD');
  await pressRows(context, t('admin.cancellation.title'));
  await phone.pickDateTime(new RegExp(`^${t('admin.cancellation.day')}:`), saturday);
  await phone.waitForText(t('admin.cancellation.groups.homeMatches'));
  await phone.press(/./, 'checkbox');
}

export const scenes: Scene[] = [
  defineDemoScene('menu', ({ phone, t }) => phone.waitForText(t('admin.menu.contracts'))),
  defineDemoScene('log', async context => {
    await pressRows(context, context.t('auditLog.hint'));
    await context.phone.waitForText(
      context.t('auditLog.actions.emailChanged', { member: demoLogins.player.name }),
    );
  }),
  defineDemoScene('club', async context => {
    await pressRows(context, context.t('admin.club.title'));
    await context.phone.waitForText(context.t('admin.club.modules'));
  }),
  defineDemoScene('modules', context =>
    pressRows(context, context.t('admin.club.title'), context.t('admin.club.foodVideoId')),
  ),
  ...(
    [
      ['teams', 'team', 'Heren 2'],
      ['members', 'member', /^A\w+ /],
      ['locations', 'location', /^Sportpark/],
    ] as const
  ).map(([name, kind, rowText]) =>
    defineDemoScene(name, async context => {
      await pressRows(context, context.t(`admin.${kind}.list`));
      await context.phone.waitForText(rowText);
    }),
  ),
  defineDemoScene('invite-all', async context => {
    const { phone, t } = context;
    await pressRows(context, t('admin.member.list'));
    await phone.press(new RegExp(`^${t('invitations.filters.notOnApp')}`), 'radio');
    await phone.waitForText(t('invitations.onAppShare'));
  }),
  defineDemoScene('invite-one', context => openMember(context, 'Mei van Dijk')),
  defineDemoScene('invite-new-parent', async context => {
    const { phone, t } = context;
    await openMember(context, 'Isa Smit');
    await phone.press(t('admin.parents.add'));
    await phone.press(new RegExp(`^${t('admin.parents.field', { name: 'Isa Smit' })}`));
    await phone.press(t('admin.parents.new'));
    await phone.enterText(t('common.name'), 'Jeroen Smit');
  }),
  defineDemoScene('team', context => openTeam(context, 'Heren 2')),
  defineDemoScene('team-form', async context => {
    await openTeam(context, 'Heren 2');
    await context.phone.press(context.t('admin.team.edit'));
  }),
  defineDemoScene('add-role', async context => {
    await openTeam(context, 'Heren 2');
    await context.phone.press(context.t('admin.roles.addMembers'));
  }),
  defineDemoScene('add-role-picker', async context => {
    await openTeam(context, 'Heren 2');
    await context.phone.press(context.t('admin.roles.addMembers'));
    await context.phone.press(new RegExp(`^${context.t('admin.member.list')}:`));
    await context.phone.press(/./, 'checkbox');
  }),
  defineDemoScene('edit-roles', async context => {
    await openTeam(context, 'Heren 2');
    await pressRows(context, demoLogins.player.name);
  }),
  defineDemoScene('delete-blocked', async context => {
    await openTeam(context, 'Heren 2');
    await context.phone.press(context.t('admin.team.delete'));
    await context.phone.waitForText(context.t('admin.deletion.kinds.potEntries'));
  }),
  defineDemoScene('delete', async context => {
    await openMember(context, 'Tijn Visser');
    await context.phone.press(context.t('admin.member.delete'));
    await context.phone.waitForText(context.t('admin.deletion.withDependents'));
  }),
  defineDemoScene('archive', async context => {
    await openTeam(context, 'MO14-1');
    await pressRows(context, context.t('admin.team.archive'));
    await context.phone.waitForText(context.t('admin.team.archiveTitle', { name: 'MO14-1' }));
  }),
  defineDemoScene('delete-pitch', async context => {
    await pressRows(context, context.t('admin.location.list'), 'Pitch 1');
    await context.phone.press(context.t('admin.location.delete'));
    await context.phone.waitForText(/(notification|melding)\.$/);
  }),
  defineDemoScene('member', context => openMember(context, demoLogins.parent.name)),
  defineDemoScene('member-deactivated', async context => {
    await context.phone.page.route('**/members/*', async route => {
      const member = (await (await route.fetch()).json()) as object;
      await route.fulfill({ json: { ...member, status: 'deactivated' } });
    });
    await openMember(context, demoLogins.player.name);
  }),
  defineDemoScene('member-form', async context => {
    await openMember(context, 'Tijn Visser');
    await context.phone.press(context.t('admin.member.edit'));
  }),
  defineDemoScene('location-form', async context => {
    await pressRows(context, context.t('admin.location.list'), 'Sportpark Duinrand');
    await context.phone.waitForText(context.t('admin.location.edit'));
  }),
  defineDemoScene('matches', async context => {
    await pressRows(context, context.t('admin.match.list'), context.t('admin.match.filters.home'));
    await context.phone.waitForText(/^Duinrand /);
  }),
  defineDemoScene('cancel', selectSaturdayMatches),
  defineDemoScene('cancel-reason', async context => {
    await selectSaturdayMatches(context);
    await context.phone.getControl(/./).last().click();
    await context.phone.waitForText(context.t('admin.cancellation.confirm'));
  }),
  defineDemoScene('import-members', context => previewFile(context, 'members')),
  defineDemoScene('import-matches', context =>
    previewFile(
      context,
      'matches',
      buildCsvFile('programma.csv', [
        'Datum;Tijd;Thuisteam;Uitteam;Locatie',
        '03-04-2032;12:45;Duinrand H2;Zeewind H3;Sportpark Duinrand',
        '04-05-2032;;Zeewind MO14-1;Duinrand MO14-1;Sportpark De Branding',
      ]),
    ),
  ),
  defineEmptyClubScene('menu', ({ phone, t }) => phone.waitForText(t('admin.setup'))),
  ...(['team', 'location', 'match'] as const).map(kind =>
    defineEmptyClubScene(`${kind}-list`, async context => {
      await pressRows(context, context.t(`admin.${kind}.list`));
      await context.phone
        .getControl(context.t(`admin.${kind}.add`))
        .nth(1)
        .waitFor();
    }),
  ),
  defineEmptyClubScene('member-list', async context => {
    await pressRows(context, context.t('admin.member.list'));
    await context.phone.waitForText(context.t('admin.member.admin'));
  }),
  defineEmptyClubScene('import-columns', context =>
    pressRows(context, context.t('admin.steps.members.title')),
  ),
  defineEmptyClubScene('import-progress', async context => {
    const { phone, t } = context;
    await previewFile(context, 'members');
    await phone.page.route('**/imports/members*', () => undefined);
    await phone.press(t('imports.import'));
    await phone.waitForText(t('imports.savingHint'));
  }),
  defineEmptyClubScene('import-done', async context => {
    await previewFile(context, 'members');
    await context.phone.press(context.t('imports.import'));
    await context.phone.waitForText(context.t('imports.done'));
  }),
];
