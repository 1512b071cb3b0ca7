import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { StatsRange } from '@sales-chat/core';
import { getStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { isErased } from '@/stores/inbox/inbox';
import { isHead } from '@/stores/session/session';
import { showToast } from '@/stores/shared/toast';

export type TabParams = {
  Inbox: undefined;
  Dashboard: undefined;
  Team: undefined;
  Channels: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  CreateCompany: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** With `seq`, it opens at that message. */
  Conversation: { conversationId: string; seq?: number };
  /** With `setHours`, it opens with the usual working week filled in. */
  Company: { setHours?: boolean } | undefined;
  /** One member's, or with no `manager` everyone's. */
  Dismissals: { range: StatsRange; manager?: string };
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its routes from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}

export const navigationRef = createNavigationContainerRef<RootStackParams>();

export function returnToInbox(): void {
  navigationRef.navigate('Tabs', { screen: 'Inbox' }, { pop: true });
}

/** One conversation is open at a time, so that none counts as seen from under another. Back leads to the Inbox. */
export function switchToConversation(conversationId: string): void {
  returnToInbox();
  navigationRef.navigate('Conversation', { conversationId });
}

/** For a conversation that this user can no longer see. */
export function leaveLostConversation(conversationId: string): void {
  const { erased, reassigned } = getStrings(conversationStrings);
  returnToInbox();
  // A head may see every conversation that there is.
  showToast({ title: isErased(conversationId) || isHead() ? erased : reassigned });
}
