import type { Feature } from '@ui/shared/navigation';

import { ConversationScreen } from './screens/ConversationScreen';
import { ConversationsScreen } from './screens/ConversationsScreen';
import { ReportedMessagesScreen } from './screens/ReportedMessagesScreen';

export const messagesFeature: Feature = {
  screens: {
    Conversations: () => ConversationsScreen,
    Conversation: () => ConversationScreen,
    ReportedMessages: () => ReportedMessagesScreen,
  },
};
