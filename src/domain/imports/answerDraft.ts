import type {
  ImportAnswers,
  ImportOption,
  ImportQuestion,
  ImportResult,
  ImportSheet,
} from '@stickside/contract';

import {
  findOptionOfKind,
  individualKinds,
  listGroupKinds,
  listQuestionGroups,
  type OptionKind,
  type QuestionGroup,
} from './questions';

/** The choices since the latest preview, by question id. A group's id stands for its unlisted questions. */
export type AnswerDraft = Record<string, { value: string; source: 'question' | 'group' }>;

/** The draft has precedence over the server's answer, and that over its suggestion. */
export function getSelectedOption(
  draft: AnswerDraft,
  question: ImportQuestion,
): ImportOption | undefined {
  const value = draft[question.id]?.value ?? question.answer ?? question.suggestedValue;
  return question.options.find(option => option.value === value);
}

export function isSheetUsed(
  draft: AnswerDraft,
  { questions }: ImportResult,
  { questionId, isUsed }: ImportSheet,
): boolean {
  const question = questions.find(({ id }) => id === questionId);
  const selection = question ? getSelectedOption(draft, question) : draft[questionId];
  return selection ? selection.value === 'import' : isUsed;
}

export function setAnswer(draft: AnswerDraft, questionId: string, value: string): AnswerDraft {
  return { ...draft, [questionId]: { value, source: 'question' } };
}

/** A suggested field or team counts too, so that ignoring the other columns keeps it. */
function hasOwnChoice(draft: AnswerDraft, question: ImportQuestion): boolean {
  const kind = getSelectedOption(draft, question)?.kind;
  return (
    draft[question.id]?.source === 'question' ||
    (kind !== undefined && individualKinds.includes(kind))
  );
}

/** Returns the questions that a group's answer sets: those without a choice of their own, or else all. */
export function listGroupTargets(
  draft: AnswerDraft,
  { questions, unlistedCount }: QuestionGroup,
): ImportQuestion[] {
  const remainingQuestions = questions.filter(question => !hasOwnChoice(draft, question));
  return remainingQuestions.length + unlistedCount > 0 ? remainingQuestions : questions;
}

/**
 * Answers each question by its id. The group's id is used only for unlisted questions, because it
 * would also answer a question that arises later and that the user has not seen.
 */
export function setGroupAnswer(
  draft: AnswerDraft,
  group: QuestionGroup,
  kind: OptionKind,
): AnswerDraft {
  const nextDraft = { ...draft };
  for (const question of listGroupTargets(draft, group)) {
    const option = findOptionOfKind(question, kind);
    if (option) nextDraft[question.id] = { value: option.value, source: 'group' };
  }
  if (group.unlistedCount > 0) nextDraft[group.id] = { value: kind, source: 'group' };
  return nextDraft;
}

/** Returns the kind that is selected in every target of the group's answer. */
export function getGroupAnswer(draft: AnswerDraft, group: QuestionGroup): OptionKind | undefined {
  const targets = listGroupTargets(draft, group);
  return listGroupKinds(group).find(kind =>
    group.unlistedCount > 0
      ? draft[group.id]?.value === kind
      : targets.every(question => getSelectedOption(draft, question)?.kind === kind),
  );
}

export function countRemainingQuestions(draft: AnswerDraft, result: ImportResult): number {
  return listQuestionGroups(result, 'unanswered').reduce(
    (count, { id, questions, unlistedCount }) =>
      count +
      questions.filter(question => !getSelectedOption(draft, question)).length +
      (id in draft ? 0 : unlistedCount),
    0,
  );
}

function listDraftValues(draft: AnswerDraft): [id: string, value: string][] {
  return Object.entries(draft).map(([id, { value }]) => [id, value]);
}

/** Returns the suggestions and choices that `result`, the preview for `sentAnswers`, does not reflect. */
export function getUnsentAnswers(
  draft: AnswerDraft,
  result: ImportResult,
  sentAnswers: ImportAnswers,
): ImportAnswers {
  const values = new Map(listDraftValues(draft));
  for (const question of result.questions) {
    const { id, groupId, answer, answerSource = 'group', suggestedValue } = question;
    const value = values.get(id) ?? answer ?? suggestedValue;
    // Without an answer by id, a question also follows a later change of the group's answer.
    const groupOption =
      answerSource === 'group' ? findOptionOfKind(question, draft[groupId]?.value) : undefined;
    if (value === undefined || value === (groupOption?.value ?? answer)) values.delete(id);
    else values.set(id, value);
  }
  return Object.fromEntries([...values].filter(([id, value]) => sentAnswers[id] !== value));
}

/** Returns the answers about headers, team names, roles and statuses, whose ids are equal in every file. */
export function pickReusableAnswers(
  draft: AnswerDraft,
  { columns, questions }: ImportResult,
  sentAnswers: ImportAnswers,
): ImportAnswers {
  const reusableIds = new Set([
    ...columns.filter(column => column.header).map(column => column.questionId),
    ...questions
      .filter(({ type }) => type === 'teamName' || type === 'role' || type === 'status')
      .map(question => question.id),
  ]);
  const entries = [...Object.entries(sentAnswers), ...listDraftValues(draft)];
  return Object.fromEntries(entries.filter(([id]) => reusableIds.has(id)));
}
