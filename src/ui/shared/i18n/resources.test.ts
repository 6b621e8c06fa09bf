import { createI18n, resources } from './resources';

function listTexts(node: object, keyPrefix = ''): { key: string; text: string }[] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? { key: keyPrefix + name, text: value }
      : listTexts(value, `${keyPrefix}${name}.`),
  );
}

function getPlaceholdersByKey(translation: object) {
  return Object.fromEntries(
    listTexts(translation).map(({ key, text }) => [key, text.match(/{{\w+/g)?.sort()]),
  );
}

it('uses the same placeholders in both languages', () => {
  expect(getPlaceholdersByKey(resources.nl.translation)).toEqual(
    getPlaceholdersByKey(resources.en.translation),
  );
});

it.each([
  ['oefenwedstrijd', /oefenduel/i],
  ['activiteit', /evenement/i],
  ['begeleiding', /staf\b/i],
  ['uitslag', /eindstand/i],
  ['kan niet', /weiger/i],
  ['noteren', /strepen|streep/i],
  ['gedeactiveerd', /inactief/i],
  ['herstellen', /terugzet/i],
])('uses the Dutch term "%s" and never %s', (_term, synonymPattern) => {
  const dutchTexts = listTexts(resources.nl.translation);

  expect(dutchTexts.filter(({ text }) => synonymPattern.test(text))).toEqual([]);
});

it.each([
  'admin.cancellation.select',
  'admin.children.new',
  'admin.parents.new',
  'common.confirmSelection',
  'common.done',
  'pot.teamRound.addAll',
  'tasks.volunteer',
] as const)('ends the Dutch button %s with an infinitive', key => {
  expect(createI18n('nl').t(key)).toMatch(/(en|gaan)$/);
});

it.each([
  'activities.clubTime',
  'activities.since',
  'activities.until',
  'events.answerBy',
  'events.answersWereDue',
  'home.movedFrom',
  'teams.nextMatch',
  'trainings.series.exceptions',
] as const)('writes a Dutch weekday in lower case within %s', key => {
  const date = 'Za 13 maart';

  const text = createI18n('nl').t(key, { date, start: date, end: date, days: date, count: 1 });

  expect(text).toContain('za 13 maart');
});
