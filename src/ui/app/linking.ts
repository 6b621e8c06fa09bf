import type { LinkingOptions } from '@react-navigation/native';

import type { RootParamList } from '@ui/shared/navigation';

/** The paths that `useOpenPath` resolves. A notification's path starts with its target's `type`. */
export const linking: LinkingOptions<RootParamList> = {
  // The app has no URL scheme, so the container does not subscribe to the system's URLs.
  enabled: false,
  prefixes: [],
  config: {
    screens: {
      Tabs: { screens: { Home: 'agenda' } },
      MatchDetail: 'match/:id',
      TrainingDetail: 'training/:id',
      EventDetail: 'event/:id',
      NewsDetail: 'news/:id',
      PlayerProfile: 'member/:id',
      Duties: 'duties/:teamId',
      Pot: 'pot/:teamId',
      Conversation: 'conversation/:teamId',
      ReportedMessages: 'reportedMessages',
    },
  },
};
