import { buildImportQuestion, buildQuestionResult } from '@dev/fakeServer/fixtures/imports';

import {
  countRemainingQuestions,
  getUnsentAnswers,
  setAnswer,
  setGroupAnswer,
} from './answerDraft';

const questions = ['a', 'b', 'c'].map(id =>
  buildImportQuestion('samePerson', ['new', { kind: 'same', value: `member-${id}` }], { id }),
);
const group = { id: 'samePerson', type: 'samePerson' as const, questions, unlistedCount: 0 };

describe('setGroupAnswer', () => {
  it("keeps a question's own choice", () => {
    const draft = setGroupAnswer(setAnswer({}, 'a', 'new'), group, 'same');

    expect(getUnsentAnswers(draft, buildQuestionResult(questions), {})).toEqual({
      a: 'new',
      b: 'member-b',
      c: 'member-c',
    });
  });

  it('keeps a suggested field', () => {
    const columnQuestions = [{ id: 'a', suggestedValue: 'time' }, { id: 'b' }].map(overrides =>
      buildImportQuestion('column', [{ kind: 'field', value: 'time' }, 'ignore'], overrides),
    );

    const draft = setGroupAnswer({}, { ...group, questions: columnQuestions }, 'ignore');

    expect(getUnsentAnswers(draft, buildQuestionResult(columnQuestions), {})).toEqual({
      a: 'time',
      b: 'ignore',
    });
  });

  it('leaves a question with two options of the kind unanswered', () => {
    const options = ['x', 'y'].map(value => ({ kind: 'same' as const, value }));
    const allQuestions = [...questions, buildImportQuestion('samePerson', options)];

    const draft = setGroupAnswer({}, { ...group, questions: allQuestions }, 'same');

    expect(countRemainingQuestions(draft, buildQuestionResult(allQuestions))).toBe(1);
  });

  it('replaces answers that were sent by question id, also when it uses the group id', () => {
    const answeredQuestions = questions
      .slice(0, 1)
      .map(question => ({ ...question, answer: 'new', answerSource: 'question' as const }));

    const draft = setGroupAnswer(
      {},
      { ...group, questions: answeredQuestions, unlistedCount: 5 },
      'same',
    );

    expect(getUnsentAnswers(draft, buildQuestionResult(answeredQuestions), { a: 'new' })).toEqual({
      a: 'member-a',
      samePerson: 'same',
    });
  });
});

describe('countRemainingQuestions', () => {
  it('includes the unlisted questions', () => {
    const result = buildQuestionResult(questions, { unlistedCount: 200 });

    expect(countRemainingQuestions(setAnswer({}, 'a', 'new'), result)).toBe(202);
  });
});
