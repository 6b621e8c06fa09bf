import {
  createTeamOption,
  type ClubTeam,
  type TeamDirectory,
  type TeamOption,
} from '../loadTeamDirectory';
import type { ImportRow } from '../table/ImportRow';
import type { QuestionDefinition } from './QuestionLog';

interface TeamNameQuestion<Field> extends Pick<QuestionDefinition, 'errorCode' | 'variant'> {
  name: string;
  field: Field;
  /** The likely teams. A single one is suggested, and every other team is also a valid answer. */
  candidates: ClubTeam[];
  /** The answers that are not a team, such as `new` or `skip`. */
  otherOptions?: TeamOption[];
}

/** Asks which team `name` means. All spellings of a name share one question. */
function askTeamName<Field extends string>(
  row: ImportRow<Field>,
  directory: TeamDirectory,
  { name, candidates, otherOptions = [], ...definition }: TeamNameQuestion<Field>,
): TeamOption | undefined {
  const isSuggested = candidates.length === 1;
  return row.askQuestion<TeamOption>({
    ...definition,
    type: 'teamName',
    key: directory.createKey(name),
    subject: name,
    options: [
      ...candidates.map(team => ({ ...createTeamOption(team), isSuggested })),
      ...otherOptions,
    ],
    teamOptions: directory.teamOptions,
  });
}

interface TeamNameRequest<Field> extends Omit<TeamNameQuestion<Field>, 'candidates' | 'errorCode'> {
  /** The result for a name that means no known team. Without it, such a name gets a question. */
  defaultOption?: TeamOption;
}

/**
 * Returns what `name` means, or `undefined` while its question is unanswered. A name of exactly one
 * team needs no question. The team can be archived.
 */
export function resolveTeamName<Field extends string>(
  row: ImportRow<Field>,
  directory: TeamDirectory,
  { defaultOption, ...question }: TeamNameRequest<Field>,
): TeamOption | undefined {
  const { name } = question;
  const teams = directory.findTeams(name);
  if (teams.length > 1) {
    return askTeamName(row, directory, {
      ...question,
      candidates: teams,
      errorCode: 'ambiguousTeam',
    });
  }
  if (teams[0]) return createTeamOption(teams[0]);
  const questionKey = { type: 'teamName', key: directory.createKey(name) } as const;
  const answeredTeam = row.findAnswer(questionKey, directory.allTeamOptions)?.team;
  if (defaultOption && !answeredTeam) return defaultOption;
  const candidates = answeredTeam ? [answeredTeam] : directory.findSimilarTeams(name);
  return askTeamName(row, directory, { ...question, candidates, errorCode: 'unknownTeam' });
}
