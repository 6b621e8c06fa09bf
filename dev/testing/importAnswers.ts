import type { ImportAnswers, ImportResult } from '@stickside/contract';

/** Returns the answers to the questions of `preview`, given the value for each question's subject. */
export function buildAnswers(
  preview: ImportResult,
  valuesBySubject: Record<string, string>,
): ImportAnswers {
  return Object.fromEntries(
    Object.entries(valuesBySubject).map(([subject, value]) => {
      const question = preview.questions.find(question => question.subject === subject);
      if (!question) {
        const subjects = preview.questions.map(question => question.subject);
        throw new Error(`No question has subject="${subject}", only ${JSON.stringify(subjects)}`);
      }
      return [question.id, value];
    }),
  );
}
