import { createHash } from 'node:crypto';

import type {
  ImportAnswers,
  ImportOption,
  ImportQuestion,
  ImportQuestionType,
  ImportRowErrorCode,
  ImportRowPosition,
} from '@stickside/contract';

/** A planner can add properties of its own, which the response omits. */
export interface QuestionOption extends Omit<ImportOption, 'value'> {
  /** The option's `value`, which defaults to `kind`. It must be equal in every request. */
  id?: string;
  isSuggested?: boolean;
}

type QuestionDetails = Pick<
  ImportQuestion,
  'type' | 'subject' | 'sheet' | 'column' | 'match' | 'person' | 'teamChange' | 'errors'
>;

export interface QuestionKey {
  type: ImportQuestionType;
  /** Identifies the question within `type`. It must be equal in every request with the same file. */
  key: string;
}

export interface QuestionDefinition<Option extends QuestionOption = QuestionOption>
  extends QuestionKey, QuestionDetails {
  options: readonly Option[];
  /** Further valid options, which the response lists once for all questions. */
  teamOptions?: readonly Option[];
  /** Divides a type into groups that need separate answers. */
  variant?: string;
  /** The `code` and `column` of the error that represents the question while it is unanswered. */
  errorCode?: ImportRowErrorCode;
  columnHeader?: string;
}

interface Answer<Option> {
  option: Option;
  source: NonNullable<ImportQuestion['answerSource']>;
}

export interface AskedQuestion {
  id: string;
  groupId: string;
  definition: QuestionDefinition;
  positions: Set<ImportRowPosition>;
  answer?: Answer<QuestionOption>;
}

export interface AnswerSources {
  submitted: ImportAnswers;
  remembered: ImportAnswers;
}

const rememberedTypes: ImportQuestionType[] = [
  'column',
  'teamName',
  'role',
  'status',
  'deletedMatch',
  'deletedMember',
  'removedParentLink',
];
/** These create a row or give access. They replace a remembered answer, and never apply to a later file. */
const singleUseKinds: QuestionOption['kind'][] = ['new', 'import'];

/** The hash bounds the id's length, and keeps the file's text out of the stored answers. */
export function createQuestionId({ type, key }: QuestionKey): string {
  return `${type}:${createHash('sha256').update(key).digest('base64url').slice(0, 12)}`;
}

export function getOptionValue(option: QuestionOption): string {
  return option.id ?? option.kind;
}

function findGroupAnswer<Option extends QuestionOption>(
  options: readonly Option[],
  value: string | undefined,
): Answer<Option> | undefined {
  const [option, otherOption] = options.filter(
    option => getOptionValue(option) === value || option.kind === value,
  );
  return option && !otherOption ? { option, source: 'group' } : undefined;
}

/** Records the questions of an import, and resolves their answers. */
export class QuestionLog {
  readonly questionsById = new Map<string, AskedQuestion>();
  /** The answers that a saved import stores for the next file, by question id. */
  readonly answersToRemember = new Map<string, { type: ImportQuestionType; value: string }>();

  constructor(readonly sources: AnswerSources) {}

  private findOwnAnswer<Option extends QuestionOption>(
    questionKey: QuestionKey,
    options: readonly Option[],
  ): Answer<Option> | undefined {
    const id = createQuestionId(questionKey);
    const { submitted, remembered } = this.sources;
    const submittedOption = options.find(option => getOptionValue(option) === submitted[id]);
    const rememberedOption = options.find(
      option => getOptionValue(option) === remembered[id] && !singleUseKinds.includes(option.kind),
    );
    const option = submittedOption ?? rememberedOption;
    return option && { option, source: submittedOption ? 'question' : 'remembered' };
  }

  /** Whether the request or an earlier import has an answer with this key, valid or not. */
  hasAnswer(questionKey: QuestionKey): boolean {
    const id = createQuestionId(questionKey);
    return id in this.sources.submitted || id in this.sources.remembered;
  }

  /** Stores `option` with the import, if `rememberedTypes` has its type. */
  rememberAnswer(questionKey: QuestionKey, option: QuestionOption): void {
    const { type } = questionKey;
    if (!rememberedTypes.includes(type)) return;
    this.answersToRemember.set(createQuestionId(questionKey), {
      type,
      value: getOptionValue(option),
    });
  }

  /** Returns the option that was selected by hand or is remembered, without asking. */
  findAnswer<const Option extends QuestionOption>(
    questionKey: QuestionKey,
    options: readonly Option[],
  ): Option | undefined {
    const answer = this.findOwnAnswer(questionKey, options);
    if (answer) this.rememberAnswer(questionKey, answer.option);
    return answer?.option;
  }

  /**
   * Returns the selected option, or `undefined` while the question is unanswered. Calls with the
   * same `type` and `key` are one question, which has the definition of the first call.
   */
  askQuestion<const Option extends QuestionOption>(
    definition: QuestionDefinition<Option>,
    position: ImportRowPosition,
  ): Option | undefined {
    const id = createQuestionId(definition);
    const question = this.questionsById.get(id) ?? this.addQuestion(id, definition);
    question.positions.add(position);
    return question.answer?.option as Option | undefined;
  }

  private addQuestion(id: string, definition: QuestionDefinition): AskedQuestion {
    const { type, variant, options, teamOptions = [] } = definition;
    const groupId = variant ? `${type}.${variant}` : type;
    const answer =
      this.findOwnAnswer(definition, [...options, ...teamOptions]) ??
      findGroupAnswer(options, this.sources.submitted[groupId]);
    if (answer) this.rememberAnswer(definition, answer.option);
    const question = { id, groupId, definition, answer, positions: new Set<ImportRowPosition>() };
    this.questionsById.set(id, question);
    return question;
  }
}
