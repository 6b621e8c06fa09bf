import { createInstance, type i18n } from 'i18next';

import { formatDecimal } from '@domain/numberFormats';
import { languageSchema, type Language } from '@stickside/contract';

import { absenceTexts } from './texts/absences';
import { activityTexts } from './texts/activities';
import { activityDetailTexts } from './texts/activityDetail';
import { activityFormTexts } from './texts/activityForm';
import { adminTexts } from './texts/admin';
import { appUpdateTexts } from './texts/appUpdate';
import { attendanceTexts } from './texts/attendance';
import { auditLogTexts } from './texts/auditLog';
import { calendarTexts } from './texts/calendar';
import { changePreviewTexts } from './texts/changePreview';
import { clubTexts } from './texts/club';
import { commonTexts } from './texts/common';
import { dutyTexts } from './texts/duties';
import { dutyResponseTexts } from './texts/dutyResponse';
import { emailCodeTexts } from './texts/emailCode';
import { errorTexts } from './texts/errors';
import { eventTexts } from './texts/events';
import { fileTexts } from './texts/files';
import { foodTexts } from './texts/food';
import { homeTexts } from './texts/home';
import { hoursTexts } from './texts/hours';
import { importFieldTexts } from './texts/importFields';
import { importQuestionTexts } from './texts/importQuestions';
import { importTexts } from './texts/imports';
import { inboxTexts } from './texts/inbox';
import { invitationTexts } from './texts/invitations';
import { matchTexts } from './texts/matches';
import { messageTexts } from './texts/messages';
import { moreTexts } from './texts/more';
import { newsTexts } from './texts/news';
import { notificationTexts } from './texts/notifications';
import { performanceTexts } from './texts/performance';
import { pickerTexts } from './texts/pickers';
import { potTexts } from './texts/pot';
import { profileTexts } from './texts/profile';
import { refereeTexts } from './texts/referees';
import { seasonAttendanceTexts } from './texts/seasonAttendance';
import { signInTexts } from './texts/signIn';
import { sponsorTexts } from './texts/sponsors';
import { squadTexts } from './texts/squad';
import { standingsTexts } from './texts/standings';
import { taskTexts } from './texts/tasks';
import { teamTexts } from './texts/teams';
import { trainingTexts } from './texts/trainings';
import { validationTexts } from './texts/validation';
import { welcomeTexts } from './texts/welcome';

const textsByTopic = {
  absences: absenceTexts,
  activities: activityTexts,
  activityDetail: activityDetailTexts,
  activityForm: activityFormTexts,
  admin: adminTexts,
  appUpdate: appUpdateTexts,
  attendance: attendanceTexts,
  auditLog: auditLogTexts,
  calendar: calendarTexts,
  changePreview: changePreviewTexts,
  club: clubTexts,
  common: commonTexts,
  duties: dutyTexts,
  dutyResponse: dutyResponseTexts,
  emailCode: emailCodeTexts,
  errors: errorTexts,
  events: eventTexts,
  files: fileTexts,
  food: foodTexts,
  home: homeTexts,
  hours: hoursTexts,
  importFields: importFieldTexts,
  importQuestions: importQuestionTexts,
  inbox: inboxTexts,
  imports: importTexts,
  invitations: invitationTexts,
  matches: matchTexts,
  messages: messageTexts,
  more: moreTexts,
  news: newsTexts,
  notifications: notificationTexts,
  performance: performanceTexts,
  pickers: pickerTexts,
  pot: potTexts,
  profile: profileTexts,
  referees: refereeTexts,
  seasonAttendance: seasonAttendanceTexts,
  signIn: signInTexts,
  sponsors: sponsorTexts,
  squad: squadTexts,
  standings: standingsTexts,
  tasks: taskTexts,
  teams: teamTexts,
  trainings: trainingTexts,
  validation: validationTexts,
  welcome: welcomeTexts,
};

type Translation = { [Topic in keyof typeof textsByTopic]: (typeof textsByTopic)[Topic]['en'] };

function selectLanguage(language: Language): { translation: Translation } {
  const entries = Object.entries(textsByTopic).map(([topic, texts]) => [topic, texts[language]]);
  return { translation: Object.fromEntries(entries) as Translation };
}

export const resources = { en: selectLanguage('en'), nl: selectLanguage('nl') };

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // The resources are bundled, so this completes synchronously.
  void instance.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // React Native does not parse HTML, so an escaped value would render as entities.
    interpolation: { escapeValue: false },
  });
  // Dates are formatted with a capital, which Dutch drops within a sentence: `{{date, lowercase}}`.
  instance.services.formatter?.add('lowercase', (text: string) => text.toLowerCase());
  instance.services.formatter?.add('decimal', (text: string, currentLanguage) =>
    formatDecimal(Number(text), languageSchema.parse(currentLanguage)),
  );
  return instance;
}
