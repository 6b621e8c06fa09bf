import {
  groupBy,
  importOptionSchema,
  importQuestionSchema,
  importQuestionTypes,
  maxImportListLength,
  type ImportOption,
  type ImportQuestion,
  type ImportResult,
  type ImportRowError,
} from '@stickside/contract';

import { getOptionValue, type AskedQuestion, type QuestionOption } from './QuestionLog';

const maxRowNumberCount = 10;

function buildOption(option: QuestionOption): ImportOption {
  return importOptionSchema.parse({ ...option, value: getOptionValue(option) });
}

export function buildQuestion({
  id,
  groupId,
  definition,
  positions,
  answer,
}: AskedQuestion): ImportQuestion {
  const [firstPosition] = positions;
  const suggestedOption = definition.options.find(option => option.isSuggested);
  return importQuestionSchema.parse({
    ...definition,
    id,
    groupId,
    rowCount: positions.size,
    rowNumbers: [...positions]
      .filter(position => position.sheetName === firstPosition?.sheetName)
      .slice(0, maxRowNumberCount)
      .map(position => position.rowNumber),
    sheetName: firstPosition?.sheetName,
    options: definition.options.map(buildOption),
    suggestedValue: suggestedOption && getOptionValue(suggestedOption),
    answer: answer && getOptionValue(answer.option),
    answerSource: answer?.source,
  } satisfies ImportQuestion);
}

/** Returns the errors that represent `question`: none when it has an answer. */
export function listQuestionErrors({
  definition,
  positions,
  answer,
}: AskedQuestion): ImportRowError[] {
  const [position] = positions;
  if (answer || !position) return [];
  const { errors, errorCode = 'unansweredQuestion', columnHeader = '', subject } = definition;
  return errors ?? [{ ...position, column: columnHeader, code: errorCode, value: subject }];
}

/** Limits answered and unanswered questions separately, so that each answer reveals a further question. */
function truncateGroup(questions: AskedQuestion[]): AskedQuestion[] {
  const counts = { answered: 0, unanswered: 0 };
  return questions.filter(
    ({ answer }) => ++counts[answer ? 'answered' : 'unanswered'] <= maxImportListLength,
  );
}

export function buildQuestionLists(
  askedQuestions: AskedQuestion[],
): Pick<ImportResult, 'questionGroups' | 'questions' | 'teamOptions'> {
  const questionsByType = groupBy(askedQuestions, question => question.definition.type);
  const groups = importQuestionTypes.flatMap(type =>
    [...groupBy(questionsByType.get(type) ?? [], question => question.groupId)].map(
      ([id, questions]) => ({ id, type, questions }),
    ),
  );
  return {
    questionGroups: groups.map(({ id, type, questions }) => ({
      id,
      type,
      questionCount: questions.length,
      unansweredCount: questions.filter(question => !question.answer).length,
    })),
    questions: groups.flatMap(group => truncateGroup(group.questions)).map(buildQuestion),
    teamOptions: (questionsByType.get('teamName')?.[0]?.definition.teamOptions ?? []).map(
      buildOption,
    ),
  };
}
