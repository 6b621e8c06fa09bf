// The tests import these files again into each release's fixture, so their content must not change.
import { buildCsvFile } from '../testing/factories/importFiles';

export const membersImportId = '00000000-0000-4000-8000-000000000110';

/** The role "Zawodnik" needs an answer. */
export const membersFile = buildCsvFile(
  'Member number,Name,Email,Team,Role,Parent name,Parent email',
  '101,Lars Bos,lars@example.org,Heren 1,Zawodnik,,',
  '102,Gijs Vos,gijs@example.org,Heren 1,player,,',
  '103,Mees Kok,,Heren 1,player,Eva Kok,eva@example.org',
);

export const matchesFile = buildCsvFile(
  'Match number,Date,Time,End time,Home team,Away team,Location,Address,Pitch,Referees,Home code,Away code,Referee code,Score,Status,Type',
  '7001,2027-02-28,14:45,16:15,Kievit H1,Zeewind Heren 1,,,,,,2210KA,,1-2,,',
  '7002,2027-04-04,14:45,16:15,Zeewind Heren 1,Zwaluwen H1,Sportpark Zeewind,Zeeweg 1,Pitch 1,Lars Bos,4471PB,,7741QZ,,,',
  '7003,2027-04-11,12:45,14:15,Zeewind Heren 1,Rijnoever H2,,,,,,,,,cancelled,practice',
);

export const pouleFile = buildCsvFile('Home team,Away team,Score', 'Kievit H1,Zeewind Heren 1,1-2');
