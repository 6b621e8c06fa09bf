import { defineTexts } from '../defineTexts';

export const trainingTexts = defineTexts({
  en: {
    add: 'Add a training',
    new: 'New training',
    edit: 'Edit training',
    trainers: 'Trainers',
    chooseTrainers: 'Choose trainers',
    noTrainers: 'No trainer yet',
    privateForGuest: 'In this team? Sign in to see the trainers and attendance.',
    privateForMember: 'Attendance is only shown to the team.',
    repeatWeekly: 'Repeat every week',
    lastDay: 'Last day',
    seriesLength_one: 'That makes {{count}} training.',
    seriesLength_other: 'That makes {{count}} trainings.',
    scopeLabel: 'Which trainings?',
    scopes: { single: 'Only this one', following: 'This and the following' },
    followingCount_one: '{{count}} more training follows in this weekly series.',
    followingCount_other: '{{count}} more trainings follow in this weekly series.',
    series: {
      title_one: 'Change this and the next training?',
      title_other: 'Change this and the next {{count}} trainings?',
      confirm: 'Change trainings',
      message: 'They get this weekday, time, location and trainers.',
      exceptions_one: 'The training of {{days}} was changed separately and keeps its changes.',
      exceptions_other:
        '{{count}} trainings were changed separately and keep their changes: {{days}}',
      notification:
        "If an upcoming training's day, time or location changes, the team and the players' parents get one notification. On a new day, only answers given for that day count.",
    },
  },
  nl: {
    add: 'Training toevoegen',
    new: 'Nieuwe training',
    edit: 'Training bewerken',
    trainers: 'Trainers',
    chooseTrainers: 'Trainers kiezen',
    noTrainers: 'Nog geen trainer',
    privateForGuest: 'Hoor je bij dit team? Log in voor de trainers en de aanwezigheid.',
    privateForMember: 'De aanwezigheid is alleen zichtbaar voor het team.',
    repeatWeekly: 'Elke week herhalen',
    lastDay: 'Laatste dag',
    seriesLength_one: 'Dat is {{count}} training.',
    seriesLength_other: 'Dat zijn {{count}} trainingen.',
    scopeLabel: 'Welke trainingen?',
    scopes: { single: 'Alleen deze', following: 'Deze en de volgende' },
    followingCount_one: 'Er volgt nog {{count}} training in deze wekelijkse reeks.',
    followingCount_other: 'Er volgen nog {{count}} trainingen in deze wekelijkse reeks.',
    series: {
      title_one: 'Deze en de volgende training wijzigen?',
      title_other: 'Deze en de volgende {{count}} trainingen wijzigen?',
      confirm: 'Trainingen wijzigen',
      message: 'Ze krijgen deze weekdag, tijd, locatie en trainers.',
      exceptions_one:
        'De training van {{days, lowercase}} is apart gewijzigd en houdt die wijzigingen.',
      exceptions_other:
        '{{count}} trainingen zijn apart gewijzigd en houden die wijzigingen: {{days, lowercase}}',
      notification:
        'Wijzigt de dag, tijd of locatie van een komende training, dan krijgen het team en de ouders van de spelers één melding. Op een nieuwe dag tellen alleen de antwoorden voor die dag.',
    },
  },
});
