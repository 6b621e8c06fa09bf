import { defineTexts } from '../defineTexts';

export const pickerTexts = defineTexts({
  en: {
    addLocation: 'Add a new location',
    address: 'Address',
    addressHint: 'Directions lead to this address.',
    choose: 'Choose',
    chooseLocations: 'Choose locations',
    chooseTeam: 'Choose a team',
    deleteLocationMessage:
      'Events at this location stay, but lose it. The team is told about those that are still to come.',
    editLocation: 'Edit {{name}}',
    newLocation: 'New location',
    noMatches: 'Nothing found for “{{searchText}}”. Try another spelling.',
    noMatchesToCreate:
      'Nothing found for “{{searchText}}”. Try another spelling, or tap “{{label}}”.',
    noOptions: 'There is nothing to choose from yet.',
    noTeam: 'No team',
    noTeams: 'The club has no teams yet. Add one under Admin first.',
    notPublic: 'Not public',
    privateLocationHint: 'Everyone who can see the activity also sees this location.',
    saveLocation: 'Save location',
    search: 'Search',
    selectedCount: '{{count}} selected',
    teamLocationHint: 'Only the team sees this location.',
  },
  nl: {
    addLocation: 'Nieuwe locatie toevoegen',
    address: 'Adres',
    addressHint: 'De navigatie leidt naar dit adres.',
    choose: 'Kiezen',
    chooseLocations: 'Locaties kiezen',
    chooseTeam: 'Team kiezen',
    deleteLocationMessage:
      'Activiteiten op deze locatie blijven staan, zonder de locatie. Het team krijgt een melding over de komende.',
    editLocation: '{{name}} bewerken',
    newLocation: 'Nieuwe locatie',
    noMatches: 'Niets gevonden voor ‘{{searchText}}’. Probeer een andere spelling.',
    noMatchesToCreate:
      'Niets gevonden voor ‘{{searchText}}’. Probeer een andere spelling of tik op ‘{{label}}’.',
    noOptions: 'Er is nog niets om uit te kiezen.',
    noTeam: 'Geen team',
    noTeams: 'De club heeft nog geen teams. Voeg er eerst een toe bij Beheer.',
    notPublic: 'Niet openbaar',
    privateLocationHint: 'Iedereen die de activiteit kan zien, ziet ook deze locatie.',
    saveLocation: 'Locatie opslaan',
    search: 'Zoeken',
    selectedCount: '{{count}} gekozen',
    teamLocationHint: 'Alleen het team ziet deze locatie.',
  },
});
