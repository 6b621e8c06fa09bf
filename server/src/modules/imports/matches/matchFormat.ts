import { fixtureHeaders } from '../fixtures/fixtureColumns';
import { statusRule } from '../fixtures/readResult';
import type { TableFormat } from '../table/TableFormat';
import { valueRules } from '../table/valueRules';

const headersByField = {
  ...fixtureHeaders,
  matchNumber: ['Match number', 'Wedstrijdnummer', 'Wedstrijdnr', 'Match no', 'Match ID'],
  time: [
    'Time',
    'Tijd',
    'Start time',
    'Begintijd',
    'Aanvangstijd',
    'Aanvang',
    'Starttijd',
    'Start',
    'Time of match',
  ],
  endTime: ['End time', 'Eindtijd', 'End', 'Einde'],
  team: ['Team', 'Team', 'Our team', 'Eigen team'],
  opponent: ['Opponent', 'Tegenstander', 'Opponents', 'Opposition'],
  homeOrAway: ['Home/Away', 'Thuis/Uit', 'Home or away', 'Thuis of uit', 'Uit/Thuis', 'H/A', 'T/U'],
  homeClub: ['Home club', 'Thuisclub'],
  awayClub: ['Away club', 'Uitclub', 'Opponent club', 'Tegenstander club'],
  location: [
    'Location',
    'Locatie',
    'Venue',
    'Ground',
    'Accommodatie',
    'Sportpark',
    'Fixture location',
    'Place',
  ],
  address: ['Address', 'Adres'],
  pitch: ['Pitch', 'Veld', 'Field'],
  referees: [
    'Referees',
    'Scheidsrechters',
    'Referee',
    'Scheidsrechter',
    'Umpires',
    'Umpire',
    'Referee 1',
    'Scheidsrechter 1',
    'Umpire 1',
  ],
  secondReferee: ['Referee 2', 'Scheidsrechter 2', 'Umpire 2'],
  code: ['Match code', 'Wedstrijdcode', 'DWF code', 'Code'],
  homeCode: ['Home code', 'DWF code thuisteam', 'Home team code', 'Code thuisteam', 'Code thuis'],
  awayCode: ['Away code', 'DWF code uitteam', 'Away team code', 'Code uitteam', 'Code uit'],
  refereeCode: [
    'Referee code',
    'DWF code arbitrage',
    'Umpire code',
    'Code arbitrage',
    'Code scheidsrechters',
  ],
} as const;

export type MatchField = keyof typeof headersByField;

/** Whether rows give the club's team, its opponent and who plays at home, instead of a home and an away team. */
export function hasOpponentLayout(hasColumn: (field: MatchField) => boolean): boolean {
  return (
    !hasColumn('homeTeam') &&
    (hasColumn('homeOrAway') || (hasColumn('team') && hasColumn('opponent')))
  );
}

export const matchFormat: TableFormat<MatchField> = {
  headersByField,
  listRequiredFields(hasColumn) {
    if (hasOpponentLayout(hasColumn)) return ['date', 'opponent', 'homeOrAway'];
    return ['date', 'homeTeam', hasColumn('opponent') ? 'opponent' : 'awayTeam'];
  },
  getValueRules: hasColumn => ({
    date: valueRules.date,
    time: valueRules.time,
    endTime: valueRules.time,
    score: valueRules.score,
    matchNumber: valueRules.identifier,
    status: statusRule,
    team: valueRules.teamName,
    ...(!hasColumn('homeTeam') && { homeOrAway: valueRules.homeOrAway }),
    location: valueRules.properName,
  }),
};
