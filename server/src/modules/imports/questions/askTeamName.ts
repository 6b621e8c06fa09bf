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
export function askTeamName<Field extends string>(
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
