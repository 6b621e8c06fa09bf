import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import {
  buildImportColumn,
  buildImportQuestion,
  buildImportResult,
  buildQuestionResult,
} from '@dev/fakeServer/fixtures/imports';
import { previewMembers } from '@dev/testing/openImport';
import { advanceTimers, press, type TestApp } from '@dev/testing/TestApp';

const column = buildImportColumn();
const columnQuestion = buildImportQuestion('column', [{ kind: 'field', value: 'time' }, 'ignore'], {
  subject: column.header,
  column,
});
const teamOptions = [
  { kind: 'team' as const, value: 'h1', label: 'Heren 1' },
  { kind: 'team' as const, value: 'h2', label: 'Heren 2' },
];
const teamQuestion = buildImportQuestion('teamName', ['new'], { subject: 'H2 zaal' });
const rememberedTeamResult = buildQuestionResult(
  [{ ...teamQuestion, answer: 'h2', answerSource: 'remembered' }],
  { teamOptions },
);
const footerQuestion = buildImportQuestion('footerRow', ['skip', 'import']);
const rowQuestions = ['row:1', 'row:2'].map(id =>
  buildImportQuestion('unreadableRow', ['skip'], { id }),
);
const person = { name: 'Karin Dekker', email: 'new@example.org', teamNames: [], childNames: [] };
const parent = { ...person, childNames: ['Mila'] };
const knownPerson = { ...person, email: 'old@example.org', teamNames: ['Dames 1'] };
const sameOption = { kind: 'same' as const, value: 'member', person: knownPerson };

function getSentAnswers({ server }: TestApp) {
  return server.getRequests('importMembers').at(-1)?.fields.answers;
}

function buildMatch(localTime: string) {
  return { title: 'H2 – H3', startsAt: getLocalInstant(localTime), isTimeKnown: true };
}

describe('a question', () => {
  it.each([
    {
      question: columnQuestion,
      expectedTexts: ['What is “Push back”?', '13:30, 14:10', 'Column D'],
    },
    {
      question: buildImportQuestion('dateOrder', [
        { kind: 'monthFirst', value: 'monthFirst', date: '2027-04-03' },
      ]),
      expectedTexts: ['Saturday 3 April 2027', /^Month first/],
    },
    {
      question: buildImportQuestion(
        'sameMatch',
        [
          'new',
          {
            kind: 'same',
            value: 'match',
            match: { ...buildMatch('2027-03-28T12:45'), answerCount: 9 },
          },
        ],
        { match: buildMatch('2027-01-17T13:30') },
      ),
      expectedTexts: [
        'Sun 17 January · 13:30',
        '28 March stays as it is',
        '28 March has moved',
        /9 answers are asked again/,
      ],
    },
    {
      question: buildImportQuestion('sameParent', ['new', sameOption], { person: parent }),
      expectedTexts: [
        'Parent of Mila new@example.org',
        /^Dames 1 old@example.org .*Gets access to Mila$/,
      ],
    },
    {
      question: buildImportQuestion('reusedMemberNumber', ['new', sameOption], { person }),
      expectedTexts: [/sign-in address may become new@example.org/],
    },
    {
      question: buildImportQuestion('teamChange', ['move', 'add'], {
        teamChange: {
          oldRoles: [{ teamName: 'Heren 2', role: 'player' }],
          newRoles: [{ teamName: 'Heren 1', role: 'player' }],
        },
      }),
      expectedTexts: [/In the file: Player in Heren 1/, 'Leaves Heren 2'],
    },
    {
      question: buildImportQuestion('unreadableRow', ['skip'], {
        errors: [{ rowNumber: 12, column: 'Email', code: 'invalidEmail', value: 'mila@' }],
      }),
      expectedTexts: ['Row 12', /^Email: mila@ Use an e-mail address/],
    },
  ])(
    'of type `$question.type` shows the facts that decide it',
    async ({ question, expectedTexts }) => {
      await previewMembers(buildQuestionResult([question]));

      for (const text of expectedTexts) expect(screen.getByText(text)).toBeVisible();
    },
  );

  it('blocks the import while it has no answer', async () => {
    await previewMembers(buildQuestionResult([footerQuestion]));

    expect(screen.getByText('1 question to go')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  });

  it('sends its `suggestedValue` unless the user changes it', async () => {
    const app = await previewMembers(
      buildQuestionResult([{ ...columnQuestion, suggestedValue: 'time' }]),
    );

    await press('Continue');

    expect(getSentAnswers(app)).toEqual({ [columnQuestion.id]: 'time' });
  });

  it('about a team name accepts each of `teamOptions`', async () => {
    const app = await previewMembers(buildQuestionResult([teamQuestion], { teamOptions }));

    await press(/^Which team is “H2 zaal”/);
    await press('Heren 2', 'radio');
    await press('Continue');

    expect(getSentAnswers(app)).toEqual({ [teamQuestion.id]: 'h2' });
  });

  it("that arises from a colleague's change is asked after `importHasErrors`", async () => {
    const { server } = await previewMembers();
    server.respond('importMembers', buildQuestionResult([footerQuestion]));
    jest
      .spyOn(server.fileUploader, 'uploadFile')
      .mockResolvedValueOnce({ status: 422, bodyText: '{"code":"importHasErrors","message":""}' });

    await press('Import');

    expect(screen.getByRole('alert')).toHaveTextContent(/Nothing was saved/);
    expect(screen.getByText('Is this row a note?')).toBeVisible();
  });
});

describe('one answer for a group', () => {
  function skipAllRows() {
    fireEvent.press(within(screen.getByLabelText(/^One answer for all/)).getByRole('radio'));
  }

  it('is sent by question id, so that it answers no later question', async () => {
    const app = await previewMembers(buildQuestionResult(rowQuestions));

    skipAllRows();
    await press('Continue');

    expect(getSentAnswers(app)).toEqual({ 'row:1': 'skip', 'row:2': 'skip' });
  });

  it('is sent by group id when the group has unlisted questions', async () => {
    const app = await previewMembers(buildQuestionResult(rowQuestions, { unlistedCount: 500 }));

    skipAllRows();
    await press('Continue');

    expect(getSentAnswers(app)).toEqual({ unreadableRow: 'skip' });
  });
});

describe('an answer', () => {
  async function answerFooterQuestion() {
    const app = await previewMembers(buildQuestionResult([footerQuestion]));
    await press('A note', 'radio');
    app.server.respond(
      'importMembers',
      buildQuestionResult([{ ...footerQuestion, answer: 'skip' }]),
    );
    return app;
  }

  it('uploads nothing until Continue is pressed', async () => {
    const { server } = await answerFooterQuestion();

    expect(server.getRequests('importMembers')).toHaveLength(1);
  });

  it('is sent with the import that saves', async () => {
    const { server } = await answerFooterQuestion();
    await press('Continue');

    await press('Import');

    expect(server.getRequests('importMembers')[2]?.fields.answers).toEqual({
      [footerQuestion.id]: 'skip',
    });
  });

  it('stays selected when the dry run fails', async () => {
    const { server } = await answerFooterQuestion();
    server.fail('importMembers', 'unavailable');

    await press('Continue');

    expect(screen.getByRole('alert')).toBeVisible();
    expect(screen.getByRole('radio', { name: 'A note' })).toBeChecked();
  });

  it('stays selected when the dry run is cancelled', async () => {
    const { server } = await answerFooterQuestion();
    server.hang('importMembers');
    await press('Continue');

    await press('Cancel upload');

    expect(screen.getByRole('radio', { name: 'A note' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });

  it('that changes during a dry run is sent with the next one', async () => {
    const app = await answerFooterQuestion();
    const resolvers: (() => void)[] = [];
    app.server.respond('importMembers', async () => {
      await new Promise<void>(resolve => resolvers.push(resolve));
      return buildQuestionResult([{ ...footerQuestion, answer: 'skip' }]);
    });
    await press('Continue');

    await press('Part of the list', 'radio');
    act(() => resolvers[0]?.());
    await advanceTimers(50);
    await press('Continue');

    expect(getSentAnswers(app)).toEqual({ [footerQuestion.id]: 'import' });
  });

  it('is not discarded by Back without a confirmation', async () => {
    const { services } = await answerFooterQuestion();
    services.dialogs.isConfirmed = false;

    await press('Back');

    expect(screen.getByRole('radio', { name: 'A note' })).toBeChecked();
  });

  it('about a header is kept for another file, unlike one about a row', async () => {
    const app = await previewMembers(
      buildQuestionResult([columnQuestion, footerQuestion], { columns: [column] }),
    );
    await press('A note', 'radio');
    await press(/^What is “Push back”/);
    await press('Time', 'radio');

    await press('Choose another file');

    expect(getSentAnswers(app)).toEqual({ [columnQuestion.id]: 'time' });
  });

  it('that is remembered is not asked again', async () => {
    await previewMembers(rememberedTeamResult);

    expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
  });

  it('that is remembered can be changed', async () => {
    const app = await previewMembers(rememberedTeamResult);

    await press(/^Your answers/);
    await press('Which team is “H2 zaal”? Heren 2');
    await press('Heren 1', 'radio');
    await press('Continue');

    expect(getSentAnswers(app)).toEqual({ [teamQuestion.id]: 'h1' });
  });
});

describe('without a question', () => {
  async function ignoreTimeColumn() {
    const app = await previewMembers(
      buildImportResult({ columns: [{ ...column, field: 'time' }], assignableFields: ['time'] }),
    );
    await press(/^Columns/);
    await press('What is “Push back”? Time');
    await press('Ignore', 'radio');
    return app;
  }

  it('a column can be ignored', async () => {
    const app = await ignoreTimeColumn();

    await press('Continue');

    expect(getSentAnswers(app)).toEqual({ [column.questionId]: 'ignore' });
  });

  it('a changed column needs a dry run before the import', async () => {
    await ignoreTimeColumn();

    await press('Back');

    expect(screen.getByText('You changed an answer')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  });

  it('a hidden sheet can be selected', async () => {
    const sheet = {
      questionId: 'sheet:1',
      name: 'Draft',
      rowCount: 9,
      isHidden: true,
      isUsed: false,
    };
    const app = await previewMembers(buildImportResult({ sheets: [sheet] }));

    await press(/^Sheets/);
    await press(/^Draft/, 'checkbox');
    await press('Continue');

    expect(getSentAnswers(app)).toEqual({ 'sheet:1': 'import' });
  });
});
