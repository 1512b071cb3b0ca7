import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Inbox: undefined;
  Dashboard: undefined;
  Team: undefined;
  Channels: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  SignIn: undefined;
  CreateCompany: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Conversation: { conversationId: string };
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
