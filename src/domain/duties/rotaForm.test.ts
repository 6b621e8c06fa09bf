import {
  buildFamily,
  buildRotaTask,
  buildSeasonMatch,
  buildTeamTasks,
} from '@dev/fakeServer/fixtures/duties';

import { proposeSlots } from './rotaForm';

const defaultTitles = { driver: 'Driver', snacks: 'Fruit' };
const families = Array.from({ length: 15 }, () => buildFamily('Anouk Bakker', 'Noor Bakker'));

function proposeSlotsAfter(awayMatchTitles: string[][]) {
  const entries = awayMatchTitles.map(titles => ({
    titles,
    match: buildSeasonMatch('2027-03-06', 'away'),
  }));
  const items = entries.flatMap(({ titles, match }) =>
    titles.map(title => buildRotaTask(match, title)),
  );
  const activities = entries.map(({ match }) => match);
  return proposeSlots(buildTeamTasks({ families, activities, items }), defaultTitles);
}

describe('proposeSlots', () => {
  it('proposes one driver for four players, and fruit', () => {
    expect(proposeSlotsAfter([])).toEqual([
      { title: 'Driver', count: 4, matches: 'away' },
      { title: 'Fruit', count: 1, matches: 'all' },
    ]);
  });

  it("uses the title of the team's own driver task", () => {
    expect(proposeSlotsAfter([['Rijden']])[0]).toMatchObject({ title: 'Rijden', count: 4 });
  });

  it('repeats a task of three matches with its median count, and omits a single one', () => {
    const slots = proposeSlotsAfter([
      ['Driver', 'Driver'],
      ['Driver', 'Driver', 'Photos'],
      ['Driver'],
    ]);

    expect(slots).toEqual([
      { title: 'Driver', count: 2, matches: 'away' },
      { title: 'Fruit', count: 1, matches: 'all' },
    ]);
  });
});
