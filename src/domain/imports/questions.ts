import type {
  ImportColumn,
  ImportOption,
  ImportQuestion,
  ImportQuestionType,
  ImportResult,
} from '@stickside/contract';

export type OptionKind = ImportOption['kind'];

export type QuestionStatus = 'answered' | 'unanswered';

export interface QuestionGroup {
  id: string;
  type: ImportQuestionType;
  questions: ImportQuestion[];
  /** The questions that the response omits, beyond its list limit. */
  unlistedCount: number;
}

/** The kinds whose value is specific to one question, so that a group's answer cannot select them. */
export const individualKinds: OptionKind[] = ['row', 'field', 'team', 'role'];

function addTeamOptions(question: ImportQuestion, teamOptions: ImportOption[]): ImportQuestion {
  if (question.type !== 'teamName') return question;
  const ownValues = new Set(question.options.map(option => option.value));
  const otherTeams = teamOptions.filter(option => !ownValues.has(option.value));
  return { ...question, options: [...question.options, ...otherTeams] };
}

function countGroupQuestions(
  { questionCount, unansweredCount }: ImportResult['questionGroups'][number],
  status: QuestionStatus,
): number {
  return status === 'answered' ? questionCount - unansweredCount : unansweredCount;
}

/** Returns the groups with their questions of `status`. Each question has all its valid options. */
export function listQuestionGroups(result: ImportResult, status: QuestionStatus): QuestionGroup[] {
  const isAnswered = status === 'answered';
  return result.questionGroups.flatMap(group => {
    const { id, type } = group;
    const questions = result.questions
      .filter(({ groupId, answer }) => groupId === id && (answer !== undefined) === isAnswered)
      .map(question => addTeamOptions(question, result.teamOptions));
    const totalCount = countGroupQuestions(group, status);
    return totalCount > 0
      ? { id, type, questions, unlistedCount: totalCount - questions.length }
      : [];
  });
}

export function countQuestions({ questionGroups }: ImportResult, status: QuestionStatus): number {
  return questionGroups.reduce((count, group) => count + countGroupQuestions(group, status), 0);
}

/** Returns the option that a group's answer selects: the only one of `kind`. */
export function findOptionOfKind(
  question: ImportQuestion,
  kind: string | undefined,
): ImportOption | undefined {
  const options = question.options.filter(option => option.kind === kind);
  return options.length === 1 ? options[0] : undefined;
}

/** Returns the kinds that can answer several questions of the group at once. */
export function listGroupKinds({ questions }: QuestionGroup): OptionKind[] {
  const kinds = new Set(questions.flatMap(({ options }) => options.map(option => option.kind)));
  return [...kinds].filter(
    kind =>
      !individualKinds.includes(kind) &&
      questions.filter(question => findOptionOfKind(question, kind)).length > 1,
  );
}

/** Returns the server's question about `column`, or else one that has its current field as the answer. */
export function getColumnQuestion(
  { questions, assignableFields }: ImportResult,
  column: ImportColumn,
): ImportQuestion {
  const askedQuestion = questions.find(question => question.id === column.questionId);
  if (askedQuestion) return askedQuestion;
  return {
    id: column.questionId,
    groupId: 'column',
    type: 'column',
    subject: column.header,
    rowCount: 0,
    rowNumbers: [],
    column,
    options: [
      ...assignableFields.map(field => ({ kind: 'field' as const, value: field })),
      { kind: 'ignore', value: 'ignore' },
    ],
    answer: column.field ?? 'ignore',
  };
}
