import type { PushBody, PushRegistration } from '@sales-chat/core';
import type { Unsubscribe } from '@/utils/signal';

export type AlertPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalAlert {
  conversationId: string;
  kind: 'alert' | 'undelivered';
  title: string;
  body: string;
  /** For an alert that is put back: no sound and no banner. */
  silent: boolean;
}

export interface PushGateway {
  /** Null where the server's relay cannot reach this device. */
  platform: PushRegistration['platform'] | null;
  permission: () => Promise<AlertPermission>;
  /** Asks for permission if it was never asked. Null when it is denied, or the device has no token. */
  register: () => Promise<string | null>;
  /** Ends this device's token, which stops pushes even if the server cannot be told. */
  unregister: () => Promise<void>;
  onTokenChange: (listener: (token: string) => void) => Unsubscribe;
  /** A push from the relay reached the running app. */
  onReceive: (listener: (push: PushBody) => void) => Unsubscribe;
  /** An alert was tapped, the one that launched the app included. */
  onOpen: (listener: (conversationId: string) => void) => Unsubscribe;
  /** Replaces the conversation's earlier alert. */
  present: (alert: LocalAlert) => Promise<void>;
  /** The conversations that have an alert in the tray. */
  presented: () => Promise<string[]>;
  clear: (conversationId: string) => Promise<void>;
  setBadge: (count: number) => Promise<void>;
}
