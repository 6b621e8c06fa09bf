import { adminFeature } from '@ui/features/admin';
import { attachmentsFeature } from '@ui/features/attachments';
import { calendarFeature } from '@ui/features/calendar';
import { clubFeature } from '@ui/features/club';
import { eventsFeature } from '@ui/features/events';
import { foodFeature } from '@ui/features/food';
import { homeFeature } from '@ui/features/home';
import { hoursFeature } from '@ui/features/hours';
import { importsFeature } from '@ui/features/imports';
import { matchesFeature } from '@ui/features/matches';
import { messagesFeature } from '@ui/features/messages';
import { moreFeature } from '@ui/features/more';
import { newsFeature } from '@ui/features/news';
import { notificationsFeature } from '@ui/features/notifications';
import { potFeature } from '@ui/features/pot';
import { profileFeature } from '@ui/features/profile';
import { signInFeature } from '@ui/features/signIn';
import { sponsorsFeature } from '@ui/features/sponsors';
import { standingsFeature } from '@ui/features/standings';
import { teamsFeature } from '@ui/features/teams';
import { trainingsFeature } from '@ui/features/trainings';
import { welcomeFeature } from '@ui/features/welcome';
import type { Feature } from '@ui/shared/navigation';

/** Tabs appear in the order of their features. */
export const features: Feature[] = [
  homeFeature,
  newsFeature,
  teamsFeature,
  clubFeature,
  moreFeature,
  welcomeFeature,
  signInFeature,
  profileFeature,
  standingsFeature,
  matchesFeature,
  trainingsFeature,
  eventsFeature,
  attachmentsFeature,
  sponsorsFeature,
  notificationsFeature,
  calendarFeature,
  potFeature,
  hoursFeature,
  messagesFeature,
  foodFeature,
  adminFeature,
  importsFeature,
];
