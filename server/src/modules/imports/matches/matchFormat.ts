import { fixtureHeaders } from '../fixtureColumns';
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
  ],
  endTime: ['End time', 'Eindtijd', 'End', 'Einde'],
  homeClub: ['Home club', 'Thuisclub'],
  awayClub: ['Away club', 'Uitclub', 'Opponent club', 'Tegenstander club'],
  location: ['Location', 'Locatie', 'Venue', 'Ground', 'Accommodatie', 'Sportpark'],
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

export const matchFormat: TableFormat<MatchField> = {
  headersByField,
  listRequiredFields: () => ['date', 'homeTeam', 'awayTeam'],
  getValueRules: () => ({
    date: valueRules.date,
    time: valueRules.time,
    endTime: valueRules.time,
    score: valueRules.score,
    matchNumber: valueRules.identifier,
    location: valueRules.properName,
  }),
};
