import { demoLogins } from '@dev/demoLogins';
import {
  buildImportColumn,
  buildImportQuestion,
  buildImportResult,
  buildQuestionResult,
} from '@dev/fakeServer/fixtures/imports';
import { buildWorkbookFile } from '@dev/testing/factories/importFiles';
import type { ImportResult } from '@stickside/contract';

import { buildCsvFile } from '../../support/Phone';
import type { Scene } from '../Scene';

interface ImportSceneOptions {
  kind: 'members' | 'matches';
  file: ReturnType<typeof buildCsvFile>;
  /** Replaces the response, for a state that needs a history which the demo club lacks. */
  result?: ImportResult;
  afterPreview?: Scene['open'];
}

const polishFile = buildCsvFile('zawodnicy.csv', [
  'Zawodnik;Drużyna;Poczta;Rozmiar koszulki',
  'Łukasz Wójcik;Heren 2;lukasz@example.org;L',
  'Paweł Zieliński;Heren 1;pawel@example.org;M',
]);

const workbook = buildWorkbookFile({
  'Heren 1': {
    rows: [
      ['Naam', 'Team'],
      ['Ruben Postma', 'Heren 1'],
    ],
  },
  'Heren 2': {
    rows: [
      ['Naam', 'Team'],
      ['Olaf Terpstra', 'Heren 2'],
    ],
  },
  Concept: { rows: [['Naam'], ['Sjoerd Wiersma']], isHidden: true },
});
const workbookFile = { name: 'teams.xlsx', mimeType: 'application/zip', buffer: workbook.content };

const column = buildImportColumn();
const match = {
  title: 'Duinrand H2 – Kievit H3',
  startsAt: '2027-01-17T12:30:00Z',
  isTimeKnown: true,
  locationName: 'Sporthal De Schelp',
};
const storedMatch = {
  ...match,
  startsAt: '2027-03-28T10:45:00Z',
  locationName: 'Pitch 1',
  answerCount: 9,
};
const matchResult = buildQuestionResult(
  [
    buildImportQuestion('column', [{ kind: 'field', value: 'time' }], {
      subject: column.header,
      column,
      suggestedValue: 'time',
    }),
    buildImportQuestion('teamName', [{ kind: 'team', value: 'h2', label: 'Heren 2' }], {
      subject: 'Heren 02 zaal',
      rowCount: 6,
      suggestedValue: 'h2',
    }),
    buildImportQuestion(
      'sameMatch',
      ['new', { kind: 'same', value: 'stored', match: storedMatch }],
      { subject: match.title, match, suggestedValue: 'new' },
    ),
  ],
  { rowCount: 48, columns: [column] },
);

const parent = {
  name: 'Karin Dekker',
  email: 'karin.dekker@example.org',
  teamNames: [],
  childNames: ['Mila Dekker'],
};
const namesake = { ...parent, email: 'karin@example.org', teamNames: ['Dames 1'], childNames: [] };
const oldRole = { teamName: 'Heren 2', role: 'player' } as const;
const newRole = { teamName: 'Heren 1', role: 'player' } as const;
const peopleResult = buildQuestionResult(
  [
    buildImportQuestion(
      'sameParent',
      ['new', { kind: 'same', value: 'stored', person: namesake }, 'none'],
      { person: parent },
    ),
    ...['Thijs Vos', 'Kofi Mulder'].map(name =>
      buildImportQuestion('teamChange', ['move', 'add'], {
        id: name,
        subject: name,
        teamChange: { oldRoles: [oldRole], newRoles: [newRole] },
      }),
    ),
  ],
  { rowCount: 193 },
);

const changeResult = buildImportResult({
  rowCount: 193,
  columns: [
    buildImportColumn({ header: 'Naam', field: 'name' }),
    buildImportColumn({ header: 'Geboortedatum' }),
  ],
  assignableFields: ['name'],
  unchangedCount: 192,
  updatedCount: 1,
  updatedSamples: [
    {
      rowNumber: 31,
      title: 'Thijs Vos',
      changedFields: ['roles'],
      changes: [
        {
          field: 'roles',
          oldValues: [{ text: 'Heren 2', role: 'player' }],
          newValues: [{ text: 'Heren 1', role: 'player' }],
        },
      ],
    },
  ],
  accessGrantCount: 1,
  accessGrants: [
    {
      parentName: parent.name,
      parentEmail: parent.email,
      isNewMember: true,
      childName: 'Mila Dekker',
    },
  ],
  endedRoleCount: 1,
  endedRoles: [{ memberName: 'Thijs Vos', ...oldRole }],
});

function defineImportScene(
  name: string,
  { kind, file, result, afterPreview }: ImportSceneOptions,
): Scene {
  return {
    name: `import-${name}`,
    user: demoLogins.admin.name,
    async open(context) {
      const { phone, t } = context;
      if (result)
        await phone.page.route(`**/imports/${kind}?*`, route => route.fulfill({ json: result }));
      await phone.openTab(t('common.tabs.More'));
      await phone.press(t('more.admin'));
      await phone
        .getText(t(`admin.${kind === 'members' ? 'member' : 'match'}.list`))
        .first()
        .click();
      await phone.press(t(`imports.${kind}.title`));
      await phone.pickFile(t('imports.chooseFile'), file);
      await phone.getControl(t('imports.chooseOtherFile')).waitFor();
      await afterPreview?.(context);
    },
  };
}

export const scenes: Scene[] = [
  defineImportScene('questions', {
    kind: 'matches',
    file: buildCsvFile('zaal-2027.csv', []),
    result: matchResult,
  }),
  defineImportScene('people', {
    kind: 'members',
    file: buildCsvFile('leden.csv', []),
    result: peopleResult,
  }),
  defineImportScene('changes', {
    kind: 'members',
    file: buildCsvFile('leden.csv', []),
    result: changeResult,
  }),
  defineImportScene('unknown-headers', { kind: 'members', file: polishFile }),
  defineImportScene('columns', {
    kind: 'members',
    file: polishFile,
    async afterPreview({ phone, t }) {
      await phone.getText(t('imports.missingFieldsHint')).click();
      await phone.waitForText('Zawodnik');
    },
  }),
  defineImportScene('sending', {
    kind: 'members',
    file: workbookFile,
    async afterPreview({ phone, t }) {
      await phone.page.route('**/imports/members?*', () => undefined);
      await phone.press(t('common.continue'));
      await phone.getControl(t('files.cancelUpload')).waitFor();
    },
  }),
  defineImportScene('sheets', {
    kind: 'members',
    file: workbookFile,
    async afterPreview({ phone, t }) {
      await phone.getText(t('imports.sheets')).click();
      await phone.waitForText('Concept');
    },
  }),
  defineImportScene('unreadable-rows', {
    kind: 'matches',
    file: buildCsvFile('programma.csv', [
      'Datum;Tijd;Thuisteam;Uitteam',
      '31-04-2032;12:45;Duinrand H2;Zeewind H3',
      '15-05-2032;25:00;Zeewind MO14-1;Duinrand MO14-1',
    ]),
  }),
];
