import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { AbsencesScreen } from '@ui/features/absences/screens/AbsencesScreen';
import { AdminLocationsScreen } from '@ui/features/admin/screens/AdminLocationsScreen';
import { AdminMatchesScreen } from '@ui/features/admin/screens/AdminMatchesScreen';
import { AdminMemberScreen } from '@ui/features/admin/screens/AdminMemberScreen';
import { AdminMembersScreen } from '@ui/features/admin/screens/AdminMembersScreen';
import { AdminScreen } from '@ui/features/admin/screens/AdminScreen';
import { AdminTeamScreen } from '@ui/features/admin/screens/AdminTeamScreen';
import { AdminTeamsScreen } from '@ui/features/admin/screens/AdminTeamsScreen';
import { AuditLogScreen } from '@ui/features/admin/screens/AuditLogScreen';
import { CancelActivitiesScreen } from '@ui/features/admin/screens/CancelActivitiesScreen';
import { ClubSettingsScreen } from '@ui/features/admin/screens/ClubSettingsScreen';
import { LocationFormScreen } from '@ui/features/admin/screens/LocationFormScreen';
import { MemberFormScreen } from '@ui/features/admin/screens/MemberFormScreen';
import { PoulesScreen } from '@ui/features/admin/screens/PoulesScreen';
import { TeamFormScreen } from '@ui/features/admin/screens/TeamFormScreen';
import { AppUpdateScreen } from '@ui/features/appUpdate/screens/AppUpdateScreen';
import { AttachmentViewerScreen } from '@ui/features/attachments/screens/AttachmentViewerScreen';
import { CalendarFeedScreen } from '@ui/features/calendar/screens/CalendarFeedScreen';
import { DutiesScreen } from '@ui/features/duties/screens/DutiesScreen';
import { ClubEventAnswersScreen } from '@ui/features/events/screens/ClubEventAnswersScreen';
import { EventDetailScreen } from '@ui/features/events/screens/EventDetailScreen';
import { EventFormScreen } from '@ui/features/events/screens/EventFormScreen';
import { FoodScreen } from '@ui/features/food/screens/FoodScreen';
import { ContractFormScreen } from '@ui/features/hours/screens/ContractFormScreen';
import { ContractScreen } from '@ui/features/hours/screens/ContractScreen';
import { ContractsScreen } from '@ui/features/hours/screens/ContractsScreen';
import { ImportScreen } from '@ui/features/imports/screens/ImportScreen';
import { InboxScreen } from '@ui/features/inbox/screens/InboxScreen';
import { MatchDetailScreen } from '@ui/features/matches/screens/MatchDetailScreen';
import { MatchFormScreen } from '@ui/features/matches/screens/MatchFormScreen';
import { RefereePlannerScreen } from '@ui/features/matches/screens/RefereePlannerScreen';
import { ConversationScreen } from '@ui/features/messages/screens/ConversationScreen';
import { ConversationsScreen } from '@ui/features/messages/screens/ConversationsScreen';
import { ReportedMessagesScreen } from '@ui/features/messages/screens/ReportedMessagesScreen';
import { NationalNewsScreen } from '@ui/features/news/screens/NationalNewsScreen';
import { NewsDetailScreen } from '@ui/features/news/screens/NewsDetailScreen';
import { NewsFormScreen } from '@ui/features/news/screens/NewsFormScreen';
import { NotificationSettingsScreen } from '@ui/features/notifications/screens/NotificationSettingsScreen';
import { PotHistoryScreen } from '@ui/features/pot/screens/PotHistoryScreen';
import { PotScreen } from '@ui/features/pot/screens/PotScreen';
import { PlayerProfileScreen } from '@ui/features/profile/screens/PlayerProfileScreen';
import { ProfileScreen } from '@ui/features/profile/screens/ProfileScreen';
import { SessionsScreen } from '@ui/features/profile/screens/SessionsScreen';
import { SeasonAttendanceScreen } from '@ui/features/seasonAttendance/screens/SeasonAttendanceScreen';
import { SignInCodeScreen } from '@ui/features/signIn/screens/SignInCodeScreen';
import { SignInEmailScreen } from '@ui/features/signIn/screens/SignInEmailScreen';
import { SponsorFormScreen } from '@ui/features/sponsors/screens/SponsorFormScreen';
import { SponsorsScreen } from '@ui/features/sponsors/screens/SponsorsScreen';
import { StandingsFormScreen } from '@ui/features/standings/screens/StandingsFormScreen';
import { FavouritesScreen } from '@ui/features/teams/screens/FavouritesScreen';
import { PlayersFormScreen } from '@ui/features/teams/screens/PlayersFormScreen';
import { TeamScreen } from '@ui/features/teams/screens/TeamScreen';
import { TrainingDetailScreen } from '@ui/features/trainings/screens/TrainingDetailScreen';
import { TrainingFormScreen } from '@ui/features/trainings/screens/TrainingFormScreen';
import { ClubPickerScreen } from '@ui/features/welcome/screens/ClubPickerScreen';
import { WelcomeScreen } from '@ui/features/welcome/screens/WelcomeScreen';
import { LayerHost } from '@ui/shared/layout';
import {
  listScreenNames,
  type RootParamList,
  type ScreenName,
  type ScreenProps,
} from '@ui/shared/navigation';

import { AppUpdateGuard } from './AppUpdateGuard';
import { renderInErrorBoundary } from './ScreenErrorBoundary';
import { TabsScreen } from './TabsScreen';

const RootStack = createNativeStackNavigator<RootParamList>();

/**
 * The type requires a component with matching params for each name in `RootParamList`. Metro
 * inlines imports, so a getter evaluates its screen's module when that screen first opens.
 */
const screenGetters: { [Name in ScreenName]: () => ComponentType<ScreenProps<Name>> } = {
  Tabs: () => TabsScreen,
  Welcome: () => WelcomeScreen,
  AppUpdate: () => AppUpdateScreen,
  ClubPicker: () => ClubPickerScreen,
  SignInEmail: () => SignInEmailScreen,
  SignInCode: () => SignInCodeScreen,
  Favourites: () => FavouritesScreen,
  Team: () => TeamScreen,
  Duties: () => DutiesScreen,
  SeasonAttendance: () => SeasonAttendanceScreen,
  PlayersForm: () => PlayersFormScreen,
  StandingsForm: () => StandingsFormScreen,
  PlayerProfile: () => PlayerProfileScreen,
  Profile: () => ProfileScreen,
  Absences: () => AbsencesScreen,
  Sessions: () => SessionsScreen,
  CalendarFeed: () => CalendarFeedScreen,
  MatchDetail: () => MatchDetailScreen,
  MatchForm: () => MatchFormScreen,
  RefereePlanner: () => RefereePlannerScreen,
  TrainingDetail: () => TrainingDetailScreen,
  TrainingForm: () => TrainingFormScreen,
  EventDetail: () => EventDetailScreen,
  EventForm: () => EventFormScreen,
  ClubEventAnswers: () => ClubEventAnswersScreen,
  NewsDetail: () => NewsDetailScreen,
  NewsForm: () => NewsFormScreen,
  NationalNews: () => NationalNewsScreen,
  AttachmentViewer: () => AttachmentViewerScreen,
  Inbox: () => InboxScreen,
  NotificationSettings: () => NotificationSettingsScreen,
  Pot: () => PotScreen,
  PotHistory: () => PotHistoryScreen,
  Contracts: () => ContractsScreen,
  Contract: () => ContractScreen,
  ContractForm: () => ContractFormScreen,
  Conversations: () => ConversationsScreen,
  Conversation: () => ConversationScreen,
  ReportedMessages: () => ReportedMessagesScreen,
  Food: () => FoodScreen,
  Sponsors: () => SponsorsScreen,
  SponsorForm: () => SponsorFormScreen,
  Admin: () => AdminScreen,
  ClubSettings: () => ClubSettingsScreen,
  AdminTeams: () => AdminTeamsScreen,
  AdminTeam: () => AdminTeamScreen,
  Poules: () => PoulesScreen,
  TeamForm: () => TeamFormScreen,
  AuditLog: () => AuditLogScreen,
  AdminMembers: () => AdminMembersScreen,
  AdminMember: () => AdminMemberScreen,
  MemberForm: () => MemberFormScreen,
  AdminLocations: () => AdminLocationsScreen,
  LocationForm: () => LocationFormScreen,
  AdminMatches: () => AdminMatchesScreen,
  CancelActivities: () => CancelActivitiesScreen,
  Import: () => ImportScreen,
};

const optionsByScreenName: Partial<Record<ScreenName, NativeStackNavigationOptions>> = {
  AppUpdate: { animation: 'none', gestureEnabled: false },
  // From iOS 26 a swipe anywhere goes back, which conflicts with the gallery's paging gesture.
  AttachmentViewer: { fullScreenGestureEnabled: false },
};

function renderScreen<Name extends ScreenName>(
  name: Name,
  getComponent: (typeof screenGetters)[Name],
): ReactNode {
  return (
    <RootStack.Screen
      key={name}
      name={name}
      getComponent={getComponent}
      options={optionsByScreenName[name]}
    />
  );
}

export function RootNavigator({ initialRouteName }: { initialRouteName: ScreenName }): ReactNode {
  return (
    <RootStack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{ headerShown: false }}
      layout={props => <AppUpdateGuard {...props} />}
      screenLayout={({ children }) =>
        renderInErrorBoundary({ children: <LayerHost>{children}</LayerHost> })
      }
    >
      {listScreenNames(screenGetters).map(name => renderScreen(name, screenGetters[name]))}
    </RootStack.Navigator>
  );
}
