import { defineTexts } from '../defineTexts';

export const pickerTexts = defineTexts({
  en: {
    addLocation: 'Add a new location',
    address: 'Address',
    addressHint: 'Navigate leads to this address.',
    choose: 'Choose',
    chooseLocations: 'Choose locations',
    chooseTeam: 'Choose a team',
    newLocation: 'New location',
    noMatches: 'Nothing found for “{{searchText}}”. Try another spelling.',
    noOptions: 'There is nothing to choose from yet.',
    noTeam: 'No team',
    search: 'Search',
    selectedCount: '{{count}} selected',
  },
  nl: {
    addLocation: 'Nieuwe locatie toevoegen',
    address: 'Adres',
    addressHint: 'De route leidt naar dit adres.',
    choose: 'Kiezen',
    chooseLocations: 'Kies locaties',
    chooseTeam: 'Kies een team',
    newLocation: 'Nieuwe locatie',
    noMatches: 'Niets gevonden voor ‘{{searchText}}’. Probeer een andere spelling.',
    noOptions: 'Er is nog niets om uit te kiezen.',
    noTeam: 'Geen team',
    search: 'Zoeken',
    selectedCount: '{{count}} gekozen',
  },
});
