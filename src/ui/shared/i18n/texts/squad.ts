import { defineTexts } from '../defineTexts';

export const squadTexts = defineTexts({
  en: {
    size: '{{presentCount}} of {{requiredPlayerCount}}',
    playerCount: '{{count}} players',
    withoutKeeper: '{{size}}, no keeper',
    complete: '{{size}}, complete',
    noKeeper: 'No keeper',
    keeperPresent: 'Keeper present',
    findPlayers: 'Find players',
    suggested: 'Free, in the same category',
    keeper: 'Keeper',
    shirtNumber: 'Number {{shirtNumber}}',
    requiredPlayerCount: 'Players needed',
    requiredPlayerCountHint:
      'Including the keeper. In the week before a match, staff see when there are too few.',
    notSet: 'Not set',
    editPlayers: 'Numbers and keepers',
    editPlayersHint: 'In the week before a match, staff see when no keeper is playing.',
    numberColumn: 'Shirt number',
    shirtNumberOf: 'Shirt number of {{name}}',
    keepsGoal: '{{name}} keeps goal',
    sameNumber: 'Same number as {{name}}',
  },
  nl: {
    size: '{{presentCount}} van {{requiredPlayerCount}}',
    playerCount: '{{count}} spelers',
    withoutKeeper: '{{size}}, geen\u00a0keeper',
    complete: '{{size}}, compleet',
    noKeeper: 'Geen keeper',
    keeperPresent: 'Keeper aanwezig',
    findPlayers: 'Spelers zoeken',
    suggested: 'Vrij, in dezelfde categorie',
    keeper: 'Keeper',
    shirtNumber: 'Nummer {{shirtNumber}}',
    requiredPlayerCount: 'Spelers nodig',
    requiredPlayerCountHint:
      'Inclusief de keeper. In de week voor een wedstrijd ziet de begeleiding of het er te weinig zijn.',
    notSet: 'Niet ingevuld',
    editPlayers: 'Nummers en keepers',
    editPlayersHint:
      'In de week voor een wedstrijd ziet de begeleiding of er een keeper meespeelt.',
    numberColumn: 'Rugnummer',
    shirtNumberOf: 'Rugnummer van {{name}}',
    keepsGoal: '{{name}} is keeper',
    sameNumber: 'Zelfde nummer als {{name}}',
  },
});
